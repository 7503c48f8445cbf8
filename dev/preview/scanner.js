import { StyleSheet, TextInput, View } from "react-native";

// Set this localStorage key to "requestable" or "denied" to see those states.
const PERMISSION_KEY = "preview.cameraPermission";

/** Stands in for the camera: any text pasted into the field is reported as a scanned QR. */
function Viewfinder({ isTorchOn, onScan }) {
  return (
    <View style={[styles.scene, { backgroundColor: isTorchOn ? "#4A392F" : "#281E19" }]}>
      <TextInput
        aria-label="QR text"
        placeholder="Paste a QR’s text"
        placeholderTextColor="#C2B4A8"
        value=""
        onChangeText={onScan}
        style={styles.input}
      />
    </View>
  );
}

export const scannerAdapter = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? "granted",
  async requestPermission() {
    localStorage.removeItem(PERMISSION_KEY);
    return "granted";
  },
  Viewfinder,
};

const styles = StyleSheet.create({
  scene: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  input: {
    width: 160,
    height: 44,
    borderRadius: 14,
    backgroundColor: "#120C0A",
    color: "#F7F0E8",
    fontFamily: "Manrope_600SemiBold",
    fontSize: 13,
    textAlign: "center",
  },
});
