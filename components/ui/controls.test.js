import { act, fireEvent, screen } from "expo-router/testing-library";
import { useState } from "react";
import { Modal } from "react-native";

import { advanceTime, renderWithProviders } from "../../dev/testing";
import ActionButton from "./ActionButton";
import BottomSheet from "./BottomSheet";
import DateTimeField from "./DateTimeField";
import FormField from "./FormField";
import { showSnackbar } from "./snackbar";
import Stepper from "./Stepper";

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

test("a busy button ignores presses", async () => {
  const onPress = jest.fn();
  await renderWithProviders(<ActionButton label="Save" busy onPress={onPress} />);

  pressButton("Save");

  expect(onPress).not.toHaveBeenCalled();
});

test("a stepper stops at its maximum", async () => {
  await renderWithProviders(<Stepper label="Party size" value={20} min={1} max={20} />);

  expect(screen.getByRole("button", { name: "Increase Party size" })).toBeDisabled();
});

test("a field counts an emoji as one character", async () => {
  await renderWithProviders(<FormField label="Note" value="🎉🎉" maxCount={300} />);

  expect(screen.getByText("2 / 300")).toBeVisible();
});

describe("DateTimeField", () => {
  test("shows and picks Dubai time", async () => {
    const onChange = jest.fn();
    await renderWithProviders(
      <DateTimeField label="Starts" value="2027-01-15T20:30:00Z" onChange={onChange} />,
    );

    pressButton("Starts, Sat 16 Jan, 00:30");
    fireEvent.changeText(screen.getByLabelText("Date and time"), "2027-01-20T21:00");
    pressButton("Done");

    expect(onChange).toHaveBeenCalledWith("2027-01-20T17:00:00.000Z");
  });

  test("drops the seconds of a date from a dialog", async () => {
    const onChange = jest.fn();
    const openDialog = async () => new Date("2027-01-20T17:00:42.500Z");
    const adapters = { dateTimePicker: { presentation: "dialog", openDialog } };
    await renderWithProviders(<DateTimeField label="Starts" value={null} onChange={onChange} />, {
      adapters,
    });

    pressButton("Starts, Choose");
    await advanceTime();

    expect(onChange).toHaveBeenCalledWith("2027-01-20T17:00:00.000Z");
  });
});

describe("BottomSheet", () => {
  function TwoSheets() {
    const [sheetName, setSheetName] = useState("first");
    const closeSheet = () => setSheetName(null);
    return (
      <>
        <BottomSheet visible={sheetName === "second"} title="Second" onClose={closeSheet} />
        <BottomSheet
          visible={sheetName === "first"}
          title={`Sheet ${sheetName}`}
          onClose={closeSheet}
        >
          <ActionButton label="Next" onPress={() => setSheetName("second")} />
        </BottomSheet>
      </>
    );
  }

  test("mounts only after the previous sheet has left", async () => {
    await renderWithProviders(<TwoSheets />);

    pressButton("Next");
    expect(screen.queryByText("Second")).toBeNull();
    await advanceTime(180);

    expect(screen.getByText("Second")).toBeOnTheScreen();
  });

  test("keeps its content while it leaves", async () => {
    await renderWithProviders(<TwoSheets />);

    pressButton("Dismiss");

    expect(screen.getByText("Sheet first")).toBeOnTheScreen();
  });

  test("closes on Android's back button", async () => {
    await renderWithProviders(<TwoSheets />);

    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    await advanceTime(180);

    expect(screen.queryByText("Sheet first")).toBeNull();
  });
});

test("a snackbar leaves after four seconds", async () => {
  await renderWithProviders(null);
  act(() => showSnackbar("Link copied."));
  await advanceTime(3999);
  expect(screen.getByText("Link copied.")).toBeOnTheScreen();

  await advanceTime(1);
  await advanceTime(180);

  expect(screen.queryByText("Link copied.")).toBeNull();
});

test("a tap dismisses a snackbar", async () => {
  await renderWithProviders(null);
  act(() => showSnackbar("Link copied."));

  fireEvent.press(screen.getByText("Link copied."));
  await advanceTime(180);

  expect(screen.queryByText("Link copied.")).toBeNull();
});
