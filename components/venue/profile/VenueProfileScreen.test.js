import { act, screen } from "expo-router/testing-library";

import { mockApi, renderWithProviders } from "../../../dev/testing";
import {
  buildManagedVenue,
  fillField,
  getSentBody,
  mockManagedVenues,
  pressControl,
} from "../../../dev/testing/venues";
import VenueGate from "../VenueGate";
import VenueProfileScreen from "./VenueProfileScreen";

const PHOTOS_PATH = "/venues/heron/photos";
const PHOTO = { uri: "file:///a.jpg", file: "photo bytes", byteCount: 1000, width: 40, height: 30 };

async function renderProfile({ photos = [], pickedPhoto = PHOTO } = {}) {
  mockManagedVenues([buildManagedVenue({ photos })]);
  const { adapters } = await renderWithProviders(
    <VenueGate>
      <VenueProfileScreen />
    </VenueGate>,
    { isSignedIn: true },
  );
  adapters.imagePicker.pickPhotos.mockResolvedValue([pickedPhoto]);
}

test("saves the edited details", async () => {
  mockApi.onPatch("/venues/heron").reply(200, buildManagedVenue());
  await renderProfile();

  await fillField("District", " JBR ");
  await pressControl("Bar", "radio");
  await pressControl("Save profile");

  expect(getSentBody("patch")).toMatchObject({ district: "JBR", type: "bar", lat: 25.1857 });
});

test("shows an upload's progress", async () => {
  mockApi.onPost(PHOTOS_PATH).reply(() => new Promise(() => {}));
  await renderProfile();
  await pressControl("Add photos");

  act(() => mockApi.history.post[0].onUploadProgress({ progress: 0.4 }));

  expect(screen.getByRole("progressbar", { value: { now: 40 } })).toBeVisible();
});

test("keeps typed text when an upload finishes", async () => {
  mockApi.onPost(PHOTOS_PATH).reply(201, { url: "/photos/a" });
  await renderProfile();
  await fillField("Name", "Heron & Co");

  await pressControl("Add photos");

  expect(screen.getByRole("button", { name: "Photo 1, cover" })).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Heron & Co");
});

test("retries an upload after a network failure", async () => {
  mockApi.onPost(PHOTOS_PATH).networkErrorOnce();
  mockApi.onPost(PHOTOS_PATH).reply(201, { url: "/photos/a" });
  await renderProfile();

  await pressControl("Add photos");
  await pressControl("Retry upload");

  expect(screen.getByRole("button", { name: "Photo 1, cover" })).toBeVisible();
});

test.each([
  [{ byteCount: 16_000_000 }, /over 15 MB/],
  [{ width: 12_000, height: 9000 }, /over 50 megapixels/],
])("refuses a photo with %j before uploading it", async (fields, expectedMessage) => {
  await renderProfile({ pickedPhoto: { ...PHOTO, ...fields } });

  await pressControl("Add photos");

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(mockApi.history.post).toHaveLength(0);
});

test("offers no ninth photo", async () => {
  await renderProfile({ photos: Array.from({ length: 8 }, (_, index) => `/photos/${index}`) });

  expect(await screen.findByText("8 / 8")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Add photos" })).toBeNull();
});

test("makes a photo the cover", async () => {
  mockApi.onPut("/venues/heron/photo-order").reply(200, buildManagedVenue());
  await renderProfile({ photos: ["/photos/a", "/photos/b", "/photos/c"] });

  await pressControl("Photo 3");
  await pressControl("Make it the cover");

  expect(getSentBody("put").photos).toEqual(["/photos/c", "/photos/a", "/photos/b"]);
});

test("removes a photo", async () => {
  mockApi.onDelete(`${PHOTOS_PATH}/a`).reply(200, buildManagedVenue());
  await renderProfile({ photos: ["/photos/a"] });

  await pressControl("Photo 1, cover");
  await pressControl("Remove");
  await pressControl("Remove photo");

  expect(screen.getByText("0 / 8")).toBeVisible();
});
