import { act, fireEvent, screen } from "expo-router/testing-library";

import {
  advanceTime,
  emitFrame,
  mockApi,
  renderWithProviders,
  setAppState,
  TEST_NOW,
} from "../../dev/testing";
import { BOOKING_ID, buildBooking, buildMessage, buildPage } from "../../dev/testing/bookings";
import { clearChatDrafts, useUnsentMessageStore } from "../../lib/session/chatDrafts";
import BookingChat from "./BookingChat";
import ReportChatButton from "./ReportChatButton";

const PATH = `/bookings/${BOOKING_ID}/messages`;

const listBodies = (path) =>
  mockApi.history.post.filter(({ url }) => url === path).map(({ data }) => JSON.parse(data));
const storeMessage = ({ data }) => [201, buildMessage({ ...JSON.parse(data), sequence: 9 })];
const emitMessage = (message) => emitFrame({ type: "message", bookingId: BOOKING_ID, message });

async function renderChat(messages = []) {
  if (messages) mockApi.onGet(PATH).reply(200, buildPage(messages));
  mockApi.onPost(`${PATH}/read`).reply(204);
  const booking = buildBooking({ status: "confirmed" });
  await renderWithProviders(
    <BookingChat booking={booking} side="guest" now={Date.parse(TEST_NOW)} />,
    { isSignedIn: true },
  );
  await advanceTime(1);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(1);
}

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText("Message Copper Heron"), text);
}

async function sendMessage(text) {
  typeMessage(text);
  await pressButton("Send");
}

/** Makes each POST wait, and returns the functions that complete them. */
function deferResponses() {
  const completions = [];
  mockApi
    .onPost(PATH)
    .reply(
      (request) => new Promise((resolve) => completions.push(() => resolve(storeMessage(request)))),
    );
  return completions;
}

test("shows a message before the server answers", async () => {
  deferResponses();
  await renderChat();

  await sendMessage("See you soon");

  expect(screen.getByText("See you soon")).toBeOnTheScreen();
  expect(screen.getByText("Sending")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message Copper Heron")).toHaveDisplayValue("");
});

test("sends a second message only after the first is answered", async () => {
  const completions = deferResponses();
  await renderChat();
  await sendMessage("First");
  await sendMessage("Second");
  expect(listBodies(PATH)).toHaveLength(1);

  completions[0]();
  await advanceTime(1);

  expect(listBodies(PATH).map(({ body }) => body)).toEqual(["First", "Second"]);
});

test("a retry sends the same id and leaves one message", async () => {
  mockApi.onPost(PATH).networkErrorOnce();
  mockApi.onPost(PATH).reply(storeMessage);
  await renderChat();
  await sendMessage("See you soon");

  await pressButton("Retry sending");

  const [firstBody, secondBody] = listBodies(PATH);
  expect(secondBody).toEqual(firstBody);
  expect(screen.getAllByText("See you soon")).toHaveLength(1);
  expect(screen.queryByText("Not sent")).toBeNull();
});

test("a refused message is kept with the reason", async () => {
  mockApi.onPost(PATH).reply(409, { code: "chat_closed", detail: "This chat is closed." });
  await renderChat();

  await sendMessage("See you soon");

  expect(await screen.findByText("Not sent. This chat is closed.")).toBeOnTheScreen();
  expect(screen.getByText("See you soon")).toBeOnTheScreen();
});

test("a message whose response was lost is resolved by its frame", async () => {
  mockApi.onPost(PATH).networkError();
  await renderChat();
  await sendMessage("See you soon");

  await emitMessage(buildMessage(listBodies(PATH)[0]));
  await advanceTime(1);

  expect(screen.getAllByText("See you soon")).toHaveLength(1);
  expect(useUnsentMessageStore.getState().messages).toEqual([]);
});

test("a message interrupted by a restart is restored with Retry", async () => {
  deferResponses();
  await renderChat();
  await sendMessage("See you soon");

  await act(() => useUnsentMessageStore.persist.rehydrate());

  expect(screen.getByRole("button", { name: "Retry sending" })).toBeOnTheScreen();
});

test("clearing the drafts leaves no unsent message on the device", async () => {
  mockApi.onPost(PATH).networkError();
  await renderChat();
  await sendMessage("See you soon");

  await act(clearChatDrafts);
  await act(() => useUnsentMessageStore.persist.rehydrate());

  expect(screen.queryByText("See you soon")).toBeNull();
});

test("a message over 1,000 code points is kept and cannot be sent", async () => {
  await renderChat();

  typeMessage("🎂".repeat(1001));

  expect(screen.getByText("Keep this to 1,000 characters or fewer.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("an incoming message is marked read only once the app is in the foreground", async () => {
  await renderChat();
  await setAppState("background");

  await emitMessage(buildMessage({ sequence: 7 }));
  await screen.findByText("Shall we bring a candle?");
  expect(listBodies(`${PATH}/read`)).toEqual([]);

  await setAppState("active");
  expect(listBodies(`${PATH}/read`)[0]).toEqual({ sequence: 7, side: "guest" });
});

test("a read frame marks the guest's message as read", async () => {
  await renderChat([buildMessage({ side: "guest" })]);

  const mark = { readerSide: "venue", sequence: 1, readAt: TEST_NOW };
  await emitFrame({ type: "message.read", bookingId: BOOKING_ID, ...mark });

  expect(await screen.findByText("21:35 · Read")).toBeOnTheScreen();
});

test("ignores the messages of another booking", async () => {
  await renderChat();

  await emitFrame({ type: "message", bookingId: "booking-2", message: buildMessage() });
  await advanceTime(1);

  expect(screen.queryByText("Shall we bring a candle?")).toBeNull();
});

test("loads older messages", async () => {
  const olderPage = buildPage([buildMessage({ body: "Good evening" })]);
  const newerPage = buildPage([buildMessage({ sequence: 2 })], "older");
  mockApi.onGet(PATH).reply(({ params }) => [200, params.cursor ? olderPage : newerPage]);
  await renderChat(null);

  await pressButton("Show older messages");

  expect(await screen.findByText("Good evening")).toBeOnTheScreen();
});

test("reports the chat with a typed reason", async () => {
  const path = `/bookings/${BOOKING_ID}/reports`;
  mockApi.onPost(path).reply(204);
  await renderWithProviders(<ReportChatButton bookingId={BOOKING_ID} counterpartName="Nadia" />);

  await pressButton("Report this chat");
  fireEvent.changeText(await screen.findByLabelText("Reason (optional)"), "Rude");
  await pressButton("Send report");

  expect(listBodies(path)).toEqual([{ reason: "Rude" }]);
  expect(await screen.findByText("Thanks. We’ve got your report.")).toBeOnTheScreen();
});
