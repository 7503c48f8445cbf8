import { Camera, CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { StyleSheet } from "react-native";

const BARCODE_SETTINGS = { barcodeTypes: ["qr"] };

function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "denied";
}

/** Fills its parent with the back camera and calls onScan(text), repeatedly while a QR is in view. */
function Viewfinder({ isTorchOn, onScan }) {
  useKeepAwake();
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scannerAdapter = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  Viewfinder,
};
