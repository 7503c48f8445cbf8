import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";

import { scannerAdapter } from "./scanner";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}));

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "requestable"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("maps the permission %j to %s", async (permission, expectedStatus) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);

  expect(await scannerAdapter.getPermission()).toBe(expectedStatus);
  expect(await scannerAdapter.requestPermission()).toBe(expectedStatus);
});

test("the viewfinder reports the text of a QR", () => {
  const onScan = jest.fn();
  render(<scannerAdapter.Viewfinder isTorchOn onScan={onScan} />);

  fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "SAHRA:text" });

  expect(onScan).toHaveBeenCalledWith("SAHRA:text");
  expect(screen.root.props).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ["qr"] },
  });
});
