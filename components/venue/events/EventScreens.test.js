import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { mockApi } from "../../../dev/testing";
import {
  buildManagedEvent,
  buildManagedOffer,
  fillField,
  getSentBody,
  pressControl,
  renderForVenue,
} from "../../../dev/testing/venues";
import DuplicateEventScreen from "./DuplicateEventScreen";
import EditEventScreen from "./EditEventScreen";
import NewEventScreen from "./NewEventScreen";
import VenueEventsScreen from "./VenueEventsScreen";

const EVENTS_PATH = "/venues/heron/events";
const SERIES = { seriesId: "series", followingCount: 3 };

function renderEditor(fields, Editor = EditEventScreen) {
  const event = buildManagedEvent(fields);
  mockApi.onGet(`${EVENTS_PATH}/late-keys`).reply(200, event);
  mockApi.onPatch("/events/late-keys").reply(200, event);
  return renderForVenue(<Editor eventId="late-keys" />);
}

function renderList(fields) {
  mockApi.onGet(EVENTS_PATH).reply(200, { items: [buildManagedEvent(fields)], nextCursor: null });
  return renderForVenue(<VenueEventsScreen />);
}

describe("a new event", () => {
  test("is not sent without a title", async () => {
    await renderForVenue(<NewEventScreen />);

    await pressControl("Publish");

    expect(screen.getByText("Give the night a title.")).toBeVisible();
    expect(mockApi.history.post).toHaveLength(0);
  });

  test("is saved as weekly drafts", async () => {
    mockApi.onPost(EVENTS_PATH).reply(201, buildManagedEvent({ status: "draft" }));
    await renderForVenue(<NewEventScreen />);

    await fillField("Title", "Pink Hour");
    await pressControl(/Repeat weekly/, "switch");
    await pressControl("Increase Weeks");
    await pressControl("Save draft");

    expect(getSentBody("post")).toMatchObject({ status: "draft", weekCount: 5 });
    expect(screen).toHavePathnameWithParams("/venue/events?view=drafts");
  });

  test("is sent again unchanged after a network failure", async () => {
    mockApi.onPost(EVENTS_PATH).networkError();
    await renderForVenue(<NewEventScreen />);
    await fillField("Title", "Pink Hour");

    await pressControl("Publish");
    await pressControl("Publish");

    expect(screen.getByText(/We couldn’t reach Sahra/)).toBeVisible();
    expect(getSentBody("post", 1)).toEqual(getSentBody("post", 0));
  });

  test("shows a refusal beside its field", async () => {
    const fields = { endsAt: "An event can last up to 24 hours." };
    mockApi.onPost(EVENTS_PATH).reply(422, { code: "invalid_input", detail: "Check it.", fields });
    await renderForVenue(<NewEventScreen />);
    await fillField("Title", "Pink Hour");

    await pressControl("Publish");

    expect(screen.getByText(fields.endsAt)).toBeVisible();
    expect(screen.getByText("Check the start and end times.")).toBeVisible();
  });

  test("copies a duplicated event and its offers to the next week", async () => {
    mockApi.onPost(EVENTS_PATH).reply(201, buildManagedEvent());
    await renderEditor({ offers: [buildManagedOffer()] }, DuplicateEventScreen);

    await pressControl("Publish");

    const startsAt = "2027-01-23T17:00:00.000Z";
    expect(getSentBody("post")).toMatchObject({ startsAt, offers: [{ validFrom: startsAt }] });
  });
});

describe("an edit", () => {
  test("of a weekly night sends the changed field with the chosen scope", async () => {
    await renderEditor({ ...SERIES, offers: [buildManagedOffer()] });

    await fillField("Title", "Keys");
    await pressControl("Save changes");
    await pressControl("This and following", "radio");
    await pressControl("Save 4 nights");

    expect(getSentBody("patch")).toEqual({ title: "Keys" });
    expect(mockApi.history.patch[0].params).toEqual({ scope: "following" });
  });

  test("of a booked event's start asks first", async () => {
    await renderEditor({ bookingCount: 2 });

    await pressControl(/^Starts,/);
    await fillField("Date and time", "2027-01-16T22:00");
    await pressControl("Done");
    await pressControl("Save changes");

    expect(screen.getByText("Move this event?")).toBeOnTheScreen();
    expect(mockApi.history.patch).toHaveLength(0);
  });

  test("pauses one of the event's offers", async () => {
    await renderEditor({ offers: [buildManagedOffer()] });

    await pressControl(/2 for 1 cocktails/);
    await pressControl(/Pause this offer/, "switch");
    await pressControl("Update offer");
    await pressControl("Save changes");

    expect(getSentBody("patch").offers).toMatchObject([{ id: "cocktails", active: false }]);
  });

  test("cancels a booked event instead of deleting it", async () => {
    await renderEditor({ bookingCount: 2, isRemovable: false });

    await pressControl("Cancel event");
    expect(screen.getByText(/It has 2 bookings/)).toBeOnTheScreen();
    await pressControl("Cancel event");

    expect(getSentBody("patch")).toEqual({ status: "cancelled" });
  });

  test("is not offered for a cancelled event", async () => {
    await renderEditor({ status: "cancelled" });

    expect(await screen.findByText("This event is cancelled")).toBeVisible();
  });
});

describe("the list", () => {
  test("shows the current booking count on returning to it", async () => {
    await renderList({ bookingCount: 1 });
    act(() => router.push("/venue/bookings"));
    const items = [buildManagedEvent({ bookingCount: 2 })];
    mockApi.onGet(EVENTS_PATH).reply(200, { items, nextCursor: null });

    act(() => router.back());

    expect(await screen.findByText("2 bookings")).toBeOnTheScreen();
  });

  test("publishes a draft", async () => {
    mockApi.onPatch("/events/late-keys").reply(200, buildManagedEvent());
    await renderList({ status: "draft" });

    await pressControl(/^Actions for Late Keys/);
    await pressControl("Publish");
    await screen.findByText("Publish Late Keys?");
    await pressControl("Publish");

    expect(getSentBody("patch")).toEqual({ status: "published" });
  });

  test("reports which nights of a deleted series were cancelled", async () => {
    mockApi.onDelete("/events/late-keys").reply(200, { deletedCount: 3, cancelledCount: 1 });
    await renderList(SERIES);

    await pressControl(/^Actions for Late Keys/);
    await pressControl("Delete");
    await pressControl("This and following", "radio");
    await pressControl("Delete event");

    expect(mockApi.history.delete[0].params).toEqual({ scope: "following" });
    expect(screen.getByText("3 nights deleted, 1 night cancelled")).toBeOnTheScreen();
  });
});
