import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { mockApi } from "../../dev/testing";
import {
  buildMapListing,
  getCard,
  getSelectedListingId,
  listCardTitles,
  MARINA,
  panMap,
  renderMapScreen,
} from "../../dev/testing/map";

const FAR = buildMapListing("Far Night", 4);
const LISTINGS = [FAR, buildMapListing("Near Night", 0.5), buildMapListing("Middle Night", 2)];

const getCenter = ({ lat, lng }) => ({ lat, lng });

const venue = {
  id: "heron",
  name: "Copper Heron",
  address: "Marasi Drive",
  district: "Business Bay",
  photos: [],
  ...MARINA,
};
const laterEvent = {
  id: "late-keys",
  title: "Late Keys",
  kind: "live_music",
  status: "published",
  startsAt: "2027-01-20T21:00:00+04:00",
  endsAt: "2027-01-21T01:00:00+04:00",
  venue,
  offers: [],
};

test("centres and selects a listing of the slot", async () => {
  const url = `/?venueId=${FAR.venueId}&eventId=${FAR.id}`;
  const { map } = await renderMapScreen({ listings: LISTINGS, url });

  expect(getSelectedListingId(map)).toBe(FAR.id);
  expect(map.props.camera.center).toEqual(getCenter(FAR));
});

test("works a second time after a pan", async () => {
  const { map } = await renderMapScreen({ listings: LISTINGS, url: `/?venueId=${FAR.venueId}` });
  panMap(map, MARINA);

  act(() => router.setParams({ venueId: FAR.venueId }));

  expect(map.props.camera.center).toEqual(getCenter(FAR));
});

test("without a map, lists the linked card first", async () => {
  const url = `/?venueId=${FAR.venueId}`;

  await renderMapScreen({ listings: LISTINGS, url, map: { isConfigured: false } });

  expect(listCardTitles()).toEqual(["Far Night", "Near Night", "Middle Night"]);
});

test("shows a night that is outside the slot", async () => {
  mockApi.onGet("/events/late-keys").reply(200, laterEvent);

  await renderMapScreen({ listings: LISTINGS, url: "/?venueId=heron&eventId=late-keys" });

  expect(getCard("Late Keys")).toHaveTextContent(/Wed 20 Jan, 21:00–01:00/);
});

test("shows the venue itself when it has no coming night", async () => {
  mockApi.onGet("/venues/heron").reply(200, { ...venue, events: [], offers: [] });

  const { map } = await renderMapScreen({ listings: LISTINGS, url: "/?venueId=heron" });

  expect(map.props.marker.coordinate).toMatchObject(MARINA);
  expect(screen.getByRole("button", { name: "View venue" })).toBeVisible();
});

test("shows the reason when the venue is not found", async () => {
  mockApi
    .onGet("/venues/gone")
    .reply(404, { code: "venue_not_found", detail: "This venue isn't listed." });

  await renderMapScreen({ listings: LISTINGS, url: "/?venueId=gone" });

  expect(screen.getByText("This venue isn't listed.")).toBeOnTheScreen();
});
