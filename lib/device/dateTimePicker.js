import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { DUBAI_TIME_ZONE } from "../domain/dubaiTime";

/** Resolves to the chosen Date, or to null when the dialog is dismissed. */
function openAndroidDialog(options) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      timeZoneName: DUBAI_TIME_ZONE,
      is24Hour: true,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined picker, so mode "datetime" asks for the date and then the time. */
export async function openDialog(options) {
  if (options.mode !== "datetime") return openAndroidDialog(options);
  const date = await openAndroidDialog({ ...options, mode: "date" });
  return date && openAndroidDialog({ mode: "time", value: date });
}

export function InlinePicker({ colorScheme, onChange, ...options }) {
  return (
    <DateTimePicker
      {...options}
      display="spinner"
      locale="en-GB"
      timeZoneName={DUBAI_TIME_ZONE}
      themeVariant={colorScheme}
      style={{ alignSelf: "center" }}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

export const dateTimePickerAdapter = Platform.select({
  android: { presentation: "dialog", openDialog },
  ios: { presentation: "inline", InlinePicker },
});
