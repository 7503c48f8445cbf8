import { describeDeletion, listEventCommands } from "./eventCommands";

const ENDS_AT = "2027-01-17T01:00+04:00";

test.each([
  [{ status: "draft", isRemovable: true }, -1, ["publish", "delete"]],
  [{ status: "draft", isRemovable: true }, 0, ["delete"]],
  [{ status: "published", isRemovable: true }, -1, ["cancel", "delete"]],
  [{ status: "published", isRemovable: false }, -1, ["cancel"]],
  [{ status: "published", isRemovable: false }, 0, []],
  [{ status: "cancelled", isRemovable: false }, -1, []],
])("%j at %d ms after its end allows %j", (fields, offsetMs, expectedCommands) => {
  const now = Date.parse(ENDS_AT) + offsetMs;

  expect(listEventCommands({ endsAt: ENDS_AT, ...fields }, now)).toEqual(expectedCommands);
});

test.each([
  [1, 0, "Event deleted"],
  [3, 0, "3 nights deleted"],
  [0, 1, "1 night cancelled"],
  [2, 1, "2 nights deleted, 1 night cancelled"],
])("%d deleted and %d cancelled reads %s", (deletedCount, cancelledCount, expectedText) => {
  expect(describeDeletion({ deletedCount, cancelledCount })).toBe(expectedText);
});
