import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { Modal } from "react-native";

import { advanceTime, renderApp } from "../../dev/testing";
import {
  buildManagedVenue,
  fillField,
  mockManagedVenues,
  pressControl,
} from "../../dev/testing/venues";

async function openModal(url, buttonName) {
  mockManagedVenues([buildManagedVenue({ photos: ["/photos/1"] })]);
  await renderApp({ url, isSignedIn: true });
  await pressControl(buttonName);
}

async function typeOfferTitle() {
  await openModal("/venue/event/new", "Add offer");
  await fillField("Offer title", "Half price");
}

async function pushScreen() {
  act(() => router.push("/legal/terms"));
  await advanceTime(200);
}

function countVisibleModals() {
  return screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false).length;
}

test("discarding an event's offer closes the sheet before the editor", async () => {
  await typeOfferTitle();
  await pressControl("Close");

  await pressControl("Discard changes");
  expect(countVisibleModals()).toBe(1);
  await advanceTime(100);

  expect(countVisibleModals()).toBe(0);
});

test.each([
  ["photo sheet", "/venue/profile", "Photo 1, cover"],
  ["offer editor", "/venue/event/new", "Add offer"],
  ["pin picker", "/venue/profile", /Pin on the map/],
])("the %s does not cover a screen that is pushed over its form", async (_, url, buttonName) => {
  await openModal(url, buttonName);

  await pushScreen();

  expect(countVisibleModals()).toBe(0);
});

test("the offer editor returns with its text after a screen has covered its form", async () => {
  await typeOfferTitle();
  await pushScreen();

  act(() => router.back());
  await advanceTime();

  expect(screen.getByLabelText("Offer title")).toHaveDisplayValue("Half price");
});
