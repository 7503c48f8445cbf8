import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, mockApi, renderWithProviders } from "../../dev/testing";
import { buildOption, buildPlan, PLAN_TOKEN } from "../../dev/testing/plans";
import AddToPlanSheet from "./AddToPlanSheet";
import CandidateListItem from "./CandidateListItem";
import NewPlanScreen from "./NewPlanScreen";

const OWN_PLAN = buildPlan({ isCreator: true });
const OPTIONS_PATH = `/plans/${PLAN_TOKEN}/options`;

async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(10);
}

describe("AddToPlanSheet", () => {
  async function renderSheet(plans, eventId = "event-9") {
    mockApi.onGet("/plans").reply(200, { items: plans, nextCursor: null });
    const event = { id: eventId, title: "Late Keys" };
    await renderWithProviders(<AddToPlanSheet visible event={event} onClose={jest.fn()} />, {
      isSignedIn: true,
    });
  }

  test("adds the event to the chosen plan", async () => {
    mockApi.onPost(OPTIONS_PATH, { eventId: "event-9" }).reply(200, OWN_PLAN);
    await renderSheet([OWN_PLAN]);

    await pressElement("button", /^Maya's birthday/);

    expect(screen.getByText("Added to Maya's birthday.")).toBeOnTheScreen();
  });

  test("lists only the plans that the guest created", async () => {
    await renderSheet([OWN_PLAN, buildPlan({ id: "plan-2", title: "Omar's plan" })]);

    expect(screen.getByText("Maya's birthday")).toBeOnTheScreen();
    expect(screen.queryByText("Omar's plan")).toBeNull();
  });

  test("marks a plan that already has the event", async () => {
    await renderSheet([OWN_PLAN], "event-1");

    expect(screen.getByRole("button", { name: /Already in this plan$/ })).toBeDisabled();
  });

  test("shows the reason of a refusal", async () => {
    mockApi
      .onPost(OPTIONS_PATH)
      .reply(409, { code: "too_many_options", detail: "Remove one first." });
    await renderSheet([OWN_PLAN]);

    await pressElement("button", /^Maya's birthday/);

    expect(screen.getByText("Remove one first.")).toBeOnTheScreen();
  });
});

describe("NewPlanScreen", () => {
  test("asks for a name", async () => {
    await renderWithProviders(<NewPlanScreen />, { isSignedIn: true });

    await pressElement("button", "Create plan");

    expect(screen.getByText("Give your plan a name.")).toBeVisible();
  });

  test("retries a failed request with the same id and opens the plan", async () => {
    mockApi.onPost("/plans").networkErrorOnce().onPost("/plans").reply(201, OWN_PLAN);
    await renderWithProviders(<NewPlanScreen />, { isSignedIn: true });
    fireEvent.changeText(screen.getByLabelText("Plan name"), "Maya's birthday");
    await pressElement("button", "Create plan");

    await pressElement("button", "Retry");

    const [firstBody, secondBody] = mockApi.history.post
      .filter(({ url }) => url === "/plans")
      .map(({ data }) => data);
    expect(secondBody).toBe(firstBody);
    expect(screen).toHavePathname(`/plan/${PLAN_TOKEN}`);
  });
});

describe("CandidateListItem", () => {
  test.each([
    [0, 1],
    [2, 0],
  ])("a tap on an option with %i votes sends %i removals", async (voteCount, expectedCount) => {
    const option = buildOption(1, "Dune Frequency", voteCount);
    const plan = buildPlan({ isCreator: true, options: [option] });
    mockApi.onDelete(`${OPTIONS_PATH}/option-1`).reply(200, OWN_PLAN);
    await renderWithProviders(<CandidateListItem listing={option.event} plan={plan} now={0} />, {
      isSignedIn: true,
    });

    await pressElement("checkbox", /^Dune Frequency/);

    expect(mockApi.history.delete).toHaveLength(expectedCount);
  });
});
