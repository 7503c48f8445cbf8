export const MAX_PHOTO_COUNT = 8;

const MAX_BYTE_COUNT = 15 * 1024 * 1024;
// The largest frame that cameras sold as 50 megapixels produce.
const MAX_PIXEL_COUNT = 8192 * 6144;

/** Returns text for the user when the picked photo exceeds a limit, otherwise null. */
export function getPhotoRefusal({ byteCount, width, height }) {
  if (byteCount > MAX_BYTE_COUNT) return "That photo is over 15 MB. Choose a smaller one.";
  if (width * height > MAX_PIXEL_COUNT) {
    return "That photo is over 50 megapixels. Choose a smaller one.";
  }
  return null;
}

export function movePhoto(photos, fromIndex, toIndex) {
  const reorderedPhotos = photos.filter((_, index) => index !== fromIndex);
  reorderedPhotos.splice(toIndex, 0, photos[fromIndex]);
  return reorderedPhotos;
}

/** Returns the id in a photo path such as "/photos/<id>". */
export function getPhotoId(photoPath) {
  return photoPath.split("/").pop();
}
