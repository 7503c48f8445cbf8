import { launchImageLibraryAsync } from "expo-image-picker";

import { imagePickerAdapter } from "./imagePicker";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

test("asks the library for a representation that the server can read", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await imagePickerAdapter.pickPhotos(3);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: "compatible", selectionLimit: 3 }),
  );
});

test("returns no photos when the user cancels", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePickerAdapter.pickPhotos(8)).toEqual([]);
});

test("returns an upload part for an asset without a file name", async () => {
  const asset = { uri: "file:///a", fileName: null, fileSize: 900, width: 40, height: 30 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const [photo] = await imagePickerAdapter.pickPhotos(8);

  expect(photo.file).toEqual({ uri: "file:///a", name: "photo.jpg", type: "image/jpeg" });
  expect(photo).toMatchObject({ byteCount: 900, width: 40, height: 30 });
});
