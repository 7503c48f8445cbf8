import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, emitFrame, mockApi, renderWithProviders } from "../../dev/testing";
import { buildClosedPlan, buildOption, buildPlan, PLAN_TOKEN } from "../../dev/testing/plans";
import { saveAccount } from "../../lib/session/account";
import PlanScreen from "./PlanScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const PLAN_PATH = `/plans/${PLAN_TOKEN}`;
const PLAN_ENDED = { code: "plan_ended", detail: "Plan ended" };

function renderPlan(plan, options) {
  mockApi.onGet(PLAN_PATH).reply(plan.code ? 404 : 200, plan);
  return renderWithProviders(<PlanScreen token={PLAN_TOKEN} />, { isSignedIn: true, ...options });
}

async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(200);
  await advanceTime();
}

function listBodies(suffix) {
  const requests = mockApi.history.filter(
    ({ method, url }) => method !== "get" && url === PLAN_PATH + suffix,
  );
  return requests.map(({ data }) => data && JSON.parse(data));
}

test("the creator can book again as soon as the plan's booking is cancelled", async () => {
  const booking = { id: "booking-1", partySize: 4, startsAt: "2027-01-15T19:00:00Z" };
  const buildBookedPlan = (status) =>
    buildClosedPlan({ isCreator: true, booking: { ...booking, status } });
  await renderPlan(buildBookedPlan("confirmed"));
  mockApi.onGet(PLAN_PATH).reply(200, buildBookedPlan("cancelled"));

  await emitFrame({ type: "booking.status", bookingId: "booking-1", status: "cancelled" });
  await advanceTime(100);

  expect(screen.getByRole("button", { name: "Book a table" })).toBeVisible();
});

describe("voting", () => {
  test("a tap casts the vote and marks the option", async () => {
    mockApi.onPost(`${PLAN_PATH}/vote`).reply(200, buildPlan({ votedOptionId: "option-1" }));
    await renderPlan(buildPlan());

    await pressElement("radio", /^Dune Frequency/);

    expect(listBodies("/vote")).toEqual([{ optionId: "option-1" }]);
    expect(screen.getByRole("radio", { name: /^Dune Frequency/ })).toBeChecked();
  });

  test("a failed vote is unmarked and can be retried", async () => {
    mockApi.onPost(`${PLAN_PATH}/vote`).networkError();
    await renderPlan(buildPlan());
    await pressElement("radio", /^Dune Frequency/);

    await pressElement("button", "Retry");

    expect(listBodies("/vote")).toHaveLength(2);
    expect(screen.getByRole("radio", { name: /^Dune Frequency/ })).not.toBeChecked();
  });

  test("a frame updates the counts", async () => {
    await renderPlan(buildPlan());
    const counts = [{ optionId: "option-1", voteCount: 7 }];

    await emitFrame({ type: "plan.counts", planId: "plan-1", revision: 4, memberCount: 7, counts });

    expect(screen.getByRole("radio", { name: /^Dune Frequency.*7 votes$/ })).toBeVisible();
  });

  test("a signed-out reader's counts follow the server", async () => {
    await renderPlan(buildPlan({ isMember: false }), { isSignedIn: false });
    const options = [buildOption(1, "Dune Frequency", 7)];
    mockApi.onGet(PLAN_PATH).reply(200, buildPlan({ isMember: false, revision: 4, options }));

    await advanceTime(5100);

    expect(screen.getByRole("radio", { name: /7 votes$/ })).toBeVisible();
  });

  test.each([
    ["Cancelled", { isCancelled: true }],
    ["Ended", { endsAt: "2027-01-15T17:00:00Z" }],
  ])("an option marked %s takes no vote", async (label, eventFields) => {
    await renderPlan(buildPlan({ options: [buildOption(1, "Dune Frequency", 0, eventFields)] }));

    expect(screen.getByRole("radio", { name: new RegExp(label) })).toBeDisabled();
  });

  test("a vote is dropped when sign-in is dismissed", async () => {
    mockApi.onPost(`${PLAN_PATH}/members`).reply(200, buildPlan());
    const { adapters } = await renderPlan(buildPlan({ isMember: false }), { isSignedIn: false });
    await pressElement("radio", /^Dune Frequency/);
    expect(screen).toHavePathname("/sign-in");

    act(() => router.back());
    await act(() => saveAccount(adapters.secureStore, { token: "token", mfaRequired: false }));
    await advanceTime();

    expect(listBodies("/vote")).toEqual([]);
  });
});

describe("membership", () => {
  test("opening the link signed in joins the plan", async () => {
    mockApi.onPost(`${PLAN_PATH}/members`).reply(200, buildPlan());

    await renderPlan(buildPlan({ isMember: false }));

    expect(listBodies("/members")).toHaveLength(1);
  });

  test("a full plan says so", async () => {
    mockApi
      .onPost(`${PLAN_PATH}/members`)
      .reply(409, { code: "plan_full", detail: "This plan is full." });

    await renderPlan(buildPlan({ isMember: false }));

    expect(await screen.findByText("This plan is full.")).toBeVisible();
  });

  test("a member leaves after confirming", async () => {
    mockApi.onDelete(`${PLAN_PATH}/members/me`).reply(204);
    await renderPlan(buildPlan());

    await pressElement("button", "Plan actions");
    await pressElement("button", "Leave this plan");
    await pressElement("button", "Leave the plan");

    expect(screen).toHavePathname("/my-nights");
    expect(listBodies("/members")).toEqual([]);
  });
});

describe("sharing", () => {
  test("Share link hands the link to the share sheet", async () => {
    const { adapters } = await renderPlan(buildPlan());

    await pressElement("button", "Share link");

    expect(adapters.share.sharedMessages).toEqual([expect.stringContaining(buildPlan().shareUrl)]);
  });

  test("Copy link copies the link alone", async () => {
    await renderPlan(buildPlan());

    await pressElement("button", "Copy link");

    expect(setStringAsync).toHaveBeenCalledWith(buildPlan().shareUrl);
  });
});

describe("the creator", () => {
  test("finds the leader preselected as the winner", async () => {
    await renderPlan(buildPlan({ isCreator: true }));

    await pressElement("button", "Pick the winner");

    expect(screen.getByRole("button", { name: "Go with Rosé Hour" })).toBeVisible();
  });

  test("may pick another option as the winner", async () => {
    mockApi.onPost(`${PLAN_PATH}/close`).reply(200, buildClosedPlan({ winnerEventId: "event-1" }));
    await renderPlan(buildPlan({ isCreator: true }));
    await pressElement("button", "Pick the winner");

    await pressElement("radio", /^Dune Frequency, 1 vote/);
    await pressElement("button", "Go with Dune Frequency");

    expect(listBodies("/close")).toEqual([{ winnerEventId: "event-1" }]);
  });

  test("renames the plan", async () => {
    mockApi.onPatch(PLAN_PATH).reply(200, buildPlan({ isCreator: true, title: "Saturday" }));
    await renderPlan(buildPlan({ isCreator: true }));
    await pressElement("button", "Plan actions");
    await pressElement("button", "Rename");

    fireEvent.changeText(screen.getByLabelText("Plan name"), " Saturday ");
    await pressElement("button", "Save name");

    expect(listBodies("")).toEqual([{ title: "Saturday" }]);
    expect(screen.getByRole("heading", { name: "Saturday" })).toBeVisible();
  });

  test("books the winner with a seat for every member", async () => {
    await renderPlan(buildClosedPlan({ isCreator: true }));

    await pressElement("button", "Book a table");

    expect(screen.getSearchParams()).toMatchObject({
      eventId: "event-2",
      partySize: "4",
      planToken: PLAN_TOKEN,
    });
  });

  test("can book again after the venue declines", async () => {
    const booking = {
      id: "booking-1",
      status: "declined",
      startsAt: "2027-01-15T19:00:00Z",
      partySize: 4,
    };

    await renderPlan(buildClosedPlan({ isCreator: true, booking }));

    expect(screen.getByRole("button", { name: "Book a table" })).toBeVisible();
  });
});

describe("an ended plan", () => {
  test("reads Plan ended for an unknown link", async () => {
    await renderPlan(PLAN_ENDED);

    expect(screen.getByRole("heading", { name: "Plan ended" })).toBeVisible();
  });

  test("replaces the options for a signed-out reader when it closes", async () => {
    await renderPlan(buildPlan({ isMember: false }), { isSignedIn: false });
    mockApi.onGet(PLAN_PATH).reply(404, PLAN_ENDED);

    await advanceTime(5100);

    expect(screen.getByRole("heading", { name: "Plan ended" })).toBeVisible();
  });

  test("shows a member the winner but no way to book it", async () => {
    await renderPlan(buildClosedPlan());

    expect(screen.getByRole("button", { name: /^Winner: Rosé Hour/ })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Book a table" })).toBeNull();
  });
});
