import { act, fireEvent, screen } from "expo-router/testing-library";
import { ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { advanceTime, renderWithProviders } from "../../dev/testing";
import BottomSheet from "./BottomSheet";
import FormField from "./FormField";
import { showSnackbar } from "./snackbar";

function setKeyboardHeight(height) {
  useKeyboardState.mockImplementation((select) => select({ height, isVisible: height > 0 }));
}

async function layOutSheet() {
  await renderWithProviders(
    <BottomSheet visible title="Decline">
      <FormField label="Reason" />
    </BottomSheet>,
  );
  fireEvent(screen.UNSAFE_getByType(ScrollView), "layout");
}

test("a sheet that the keyboard shortens scrolls to its field", async () => {
  setKeyboardHeight(336);

  await layOutSheet();

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

test("a sheet opens at its top while the keyboard is closed", async () => {
  setKeyboardHeight(0);

  await layOutSheet();

  expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
});

test("a snackbar shows above the keyboard and the footer on it", async () => {
  setKeyboardHeight(336);
  await renderWithProviders(null);

  act(() => showSnackbar("Table confirmed"));
  await advanceTime();

  expect(screen.getByTestId("snackbar")).toHaveStyle({ bottom: 422 });
});
