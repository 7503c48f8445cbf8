import { registerApp } from "../components/root/registerApp";
import { brightnessAdapter } from "./preview/brightness";
import { configAdapter } from "./preview/config";
import { dateTimePickerAdapter } from "./preview/dateTimePicker";
import { imagePickerAdapter } from "./preview/imagePicker";
import { locationAdapter } from "./preview/location";
import { mapAdapter } from "./preview/map";
import { notificationsAdapter } from "./preview/notifications";
import { enableQrCopy } from "./preview/qrCopy";
import { scannerAdapter } from "./preview/scanner";
import { secureStoreAdapter } from "./preview/secureStore";
import { shareAdapter } from "./preview/share";

enableQrCopy();

registerApp({
  brightness: brightnessAdapter,
  config: configAdapter,
  dateTimePicker: dateTimePickerAdapter,
  imagePicker: imagePickerAdapter,
  location: locationAdapter,
  map: mapAdapter,
  notifications: notificationsAdapter,
  scanner: scannerAdapter,
  secureStore: secureStoreAdapter,
  share: shareAdapter,
});
