export function createBrightnessFake() {
  const fake = {
    isRaised: false,
    async raiseBrightness() {
      fake.isRaised = true;
      return async () => {
        fake.isRaised = false;
      };
    },
  };
  return fake;
}
