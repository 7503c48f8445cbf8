import { createBrightnessFake } from "../fakes/brightness";
import { createDateTimePickerFake } from "../fakes/dateTimePicker";
import { createImagePickerFake } from "../fakes/imagePicker";
import { createLocationFake } from "../fakes/location";
import { createMapFake } from "../fakes/map";
import { createNotificationsFake } from "../fakes/notifications";
import { createScannerFake } from "../fakes/scanner";
import { createSecureStoreFake } from "../fakes/secureStore";
import { createShareFake } from "../fakes/share";
import { TEST_API_URL } from "./api";

export function createAdapterFakes(overrides) {
  return {
    config: { apiUrl: TEST_API_URL, mapboxAccessToken: "test-token" },
    brightness: createBrightnessFake(),
    dateTimePicker: createDateTimePickerFake(),
    imagePicker: createImagePickerFake(),
    location: createLocationFake(),
    map: createMapFake(),
    notifications: createNotificationsFake(),
    scanner: createScannerFake(),
    secureStore: createSecureStoreFake(),
    share: createShareFake(),
    ...overrides,
  };
}
