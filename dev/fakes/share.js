export function createShareFake() {
  const sharedMessages = [];
  return {
    sharedMessages,
    async shareText(message) {
      sharedMessages.push(message);
    },
  };
}
