import fc from "fast-check";

import { buildBooking, buildMessage, buildPage } from "../../dev/testing/bookings";
import { applyReadMark, buildThreadItems, insertMessage } from "./bookingThread";

const booking = buildBooking({ status: "confirmed", note: "Near the band" });
const earlyMessage = buildMessage({ sequence: 1, sentAt: "2027-01-15T21:30:00+04:00" });
const lateMessage = buildMessage({ sequence: 2, sentAt: "2027-01-16T00:05:00+04:00" });

function listKeysOldestFirst(options) {
  const defaults = { booking, messages: [], unsentMessages: [], hasOlderMessages: false };
  return buildThreadItems({ ...defaults, ...options })
    .map(({ key }) => key)
    .reverse();
}

test("orders the note, messages and status changes by time, under each Dubai date", () => {
  expect(listKeysOldestFirst({ messages: [lateMessage, earlyMessage] }).join(" ")).toBe(
    "2027-01-15 note message-1 confirmed 2027-01-16 message-2",
  );
});

test("the decline reason follows the decline", () => {
  const declinedBooking = buildBooking({ status: "declined", declineReason: "Fully booked" });

  expect(listKeysOldestFirst({ booking: declinedBooking }).slice(1)).toEqual([
    "declined",
    "reason",
  ]);
});

test("omits what precedes the loaded messages while older ones exist", () => {
  expect(listKeysOldestFirst({ messages: [lateMessage], hasOlderMessages: true })).toEqual([
    "2027-01-16",
    "message-2",
  ]);
});

test("shows a stored message once although it is also unsent", () => {
  const keys = listKeysOldestFirst({ messages: [lateMessage], unsentMessages: [lateMessage] });

  expect(keys.filter((key) => key === lateMessage.id)).toHaveLength(1);
});

test("messages inserted in any order and any number of times are unique and newest first", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9 })), (sequences) => {
      const data = sequences
        .map((sequence) => buildMessage({ sequence }))
        .reduce(insertMessage, { pages: [buildPage([])] });

      const expected = [...new Set(sequences)].sort((left, right) => right - left);
      expect(data.pages[0].items.map(({ sequence }) => sequence)).toEqual(expected);
    }),
  );
});

test("a read mark applies to the other side's messages up to its sequence", () => {
  const messages = [
    buildMessage({ sequence: 3, side: "guest" }),
    buildMessage({ sequence: 2, side: "guest" }),
    buildMessage({ sequence: 1, side: "venue" }),
  ];
  const mark = { readerSide: "venue", sequence: 2, readAt: "2027-01-15T21:41:00+04:00" };

  const data = applyReadMark({ pages: [buildPage(messages)] }, mark);

  expect(data.pages[0].items.map(({ readAt }) => readAt)).toEqual([null, mark.readAt, null]);
});
