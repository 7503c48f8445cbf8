import { View } from "react-native";

/** Deliver a QR with fireEvent(screen.getByTestId("viewfinder"), "scan", text). */
export function createScannerFake({ permission = "granted", answer = "granted" } = {}) {
  let status = permission;
  return {
    getPermission: async () => status,
    requestPermission: async () => (status = answer),
    Viewfinder: (props) => <View testID="viewfinder" {...props} />,
  };
}
