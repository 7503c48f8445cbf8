import { registerApp } from "./components/root/registerApp";
import { brightnessAdapter } from "./lib/device/brightness";
import { configAdapter } from "./lib/device/config";
import { dateTimePickerAdapter } from "./lib/device/dateTimePicker";
import { imagePickerAdapter } from "./lib/device/imagePicker";
import { locationAdapter } from "./lib/device/location";
import { mapAdapter } from "./lib/device/map";
import { notificationsAdapter } from "./lib/device/notifications";
import { scannerAdapter } from "./lib/device/scanner";
import { secureStoreAdapter } from "./lib/device/secureStore";
import { shareAdapter } from "./lib/device/share";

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
