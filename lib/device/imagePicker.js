import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

/**
 * @typedef {object} PickedPhoto
 * @property {string} uri A local address for the preview.
 * @property {object} file The FormData part to upload.
 * @property {number} [byteCount]
 * @property {number} [width]
 * @property {number} [height]
 */

function toPickedPhoto({ uri, fileName, mimeType, fileSize, width, height }) {
  const file = { uri, name: fileName ?? "photo.jpg", type: mimeType ?? "image/jpeg" };
  return { uri, file, byteCount: fileSize, width, height };
}

export const imagePickerAdapter = {
  /** @returns {Promise<PickedPhoto[]>} Empty when the user cancels. */
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // HEIC arrives as JPEG: on iOS through the representation mode, on Android through quality < 1.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      quality: 0.9,
    });
    return result.canceled ? [] : result.assets.map(toPickedPhoto);
  },
};
