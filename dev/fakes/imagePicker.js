/** A picker that the user cancels, until a test sets the result of pickPhotos. */
export function createImagePickerFake() {
  return { pickPhotos: jest.fn(async () => []) };
}
