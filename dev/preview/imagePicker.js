function toPickedPhoto(file) {
  return { uri: URL.createObjectURL(file), file, byteCount: file.size };
}

export const imagePickerAdapter = {
  pickPhotos(maxCount) {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: "image/*", multiple: maxCount > 1 });
    return new Promise((resolve) => {
      input.onchange = () => resolve(Array.from(input.files, toPickedPhoto));
      input.oncancel = () => resolve([]);
      input.click();
    });
  },
};
