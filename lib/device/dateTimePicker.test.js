import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";

import { InlinePicker, openDialog } from "./dateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date("2027-01-15T17:00:00Z");

test("on Android the time dialog starts from the picked date, both in Dubai time", async () => {
  const pickedDate = new Date("2027-01-20T17:00:00Z");
  const pickedTime = new Date("2027-01-20T19:30:00Z");
  DateTimePickerAndroid.open.mockImplementation(({ mode, onValueChange }) =>
    onValueChange({}, mode === "date" ? pickedDate : pickedTime),
  );

  const result = await openDialog({ mode: "datetime", value: INITIAL_DATE });

  expect(result).toBe(pickedTime);
  expect(DateTimePickerAndroid.open.mock.calls.flat()).toMatchObject([
    { mode: "date", value: INITIAL_DATE, timeZoneName: "Asia/Dubai" },
    { mode: "time", value: pickedDate, timeZoneName: "Asia/Dubai" },
  ]);
});

test("dismissing the date dialog skips the time dialog", async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await openDialog({ mode: "datetime", value: INITIAL_DATE })).toBeNull();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("the iOS picker reports dates in Dubai time", () => {
  const onChange = jest.fn();
  render(<InlinePicker mode="time" value={INITIAL_DATE} onChange={onChange} />);
  const [pickerProps] = DateTimePicker.mock.lastCall;

  pickerProps.onValueChange({}, INITIAL_DATE);

  expect(pickerProps.timeZoneName).toBe("Asia/Dubai");
  expect(onChange).toHaveBeenCalledWith(INITIAL_DATE);
});
