import { fireEvent, screen } from "expo-router/testing-library";

import { createLocationFake } from "../../dev/fakes/location";
import { createMapFake } from "../../dev/fakes/map";
import { advanceTime, renderWithProviders } from "../../dev/testing";
import { MARINA, panMap } from "../../dev/testing/map";
import PinPicker from "./PinPicker";

const VALUE = { lat: 25.186, lng: 55.264 };

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

async function openPicker({ map, location } = {}) {
  const onChange = jest.fn();
  const adapters = { map: createMapFake(map), location: createLocationFake(location) };
  await renderWithProviders(<PinPicker value={VALUE} onChange={onChange} />, { adapters });
  await pressButton("Pin on the map, 25.18600, 55.26400");
  return { ...adapters, onChange };
}

test("opens the map on the current value", async () => {
  const { map } = await openPicker();

  expect(map.props.initialCamera.center).toEqual(VALUE);
});

test("sets the rounded centre of the moved map", async () => {
  const { map, onChange } = await openPicker();

  panMap(map, { lat: 25.12345678, lng: 55.18765432 });
  await pressButton("Set pin here");

  expect(onChange).toHaveBeenCalledWith({ lat: 25.123457, lng: 55.187654 });
});

test("closing changes nothing", async () => {
  const { map, onChange } = await openPicker();

  panMap(map, MARINA);
  await pressButton("Close");

  expect(onChange).not.toHaveBeenCalled();
});

test("refuses a centre outside Dubai", async () => {
  const { map } = await openPicker();

  panMap(map, { lat: 24.45, lng: 54.38 });

  expect(screen.getByText("That spot is outside Dubai.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Set pin here" })).toBeDisabled();
});

test("moves the map to the user's position on request", async () => {
  const { map } = await openPicker({ location: { position: MARINA } });

  await pressButton("Use my location");
  await pressButton("Continue");

  expect(map.props.camera.center).toEqual(MARINA);
});

test("without a map, accepts typed coordinates", async () => {
  const { onChange } = await openPicker({ map: { isConfigured: false } });

  fireEvent.changeText(screen.getByLabelText("Latitude and longitude"), "25.08, 55.14");
  await pressButton("Set pin here");

  expect(onChange).toHaveBeenCalledWith(MARINA);
});

test("refuses swapped coordinates beside the field", async () => {
  const { onChange } = await openPicker();
  await pressButton("Type the coordinates");

  fireEvent.changeText(screen.getByLabelText("Latitude and longitude"), "55.14, 25.08");
  await pressButton("Set pin here");

  expect(screen.getByRole("alert")).toHaveTextContent(/The latitude comes first/);
  expect(onChange).not.toHaveBeenCalled();
});
