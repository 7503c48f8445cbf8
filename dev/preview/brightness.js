/** A browser cannot set the brightness, so the state is a data attribute of the document. */
export const brightnessAdapter = {
  async raiseBrightness() {
    document.documentElement.dataset.brightness = "raised";
    return async () => {
      delete document.documentElement.dataset.brightness;
    };
  },
};
