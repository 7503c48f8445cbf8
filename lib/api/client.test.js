import fc from "fast-check";

import { mockApi } from "../../dev/testing/api";
import { httpClient, resolveApiUrl, setAccessToken } from "./client";
import { getErrorMessage } from "./errors";
import { correctClock, getNow, useClockStore } from "./serverClock";

const SERVER_DATE = "Fri, 15 Jan 2027 17:40:00 GMT";

beforeEach(() => jest.useFakeTimers({ now: Date.parse(SERVER_DATE) + 25_000 }));

test("a request carries the account token", async () => {
  mockApi.onGet("/me").reply(200);
  setAccessToken("account-token");

  await httpClient.get("/me");

  expect(mockApi.history.get[0].headers.Authorization).toBe("Bearer account-token");
});

test("a request keeps its own Authorization header", async () => {
  mockApi.onGet("/door/bookings").reply(200);
  setAccessToken("account-token");

  await httpClient.get("/door/bookings", { headers: { Authorization: "Bearer door-token" } });

  expect(mockApi.history.get[0].headers.Authorization).toBe("Bearer door-token");
});

test("resolves a photo path against the API address", () => {
  expect(resolveApiUrl("/photos/1")).toBe("https://api.example.com/photos/1");
});

test("the Date header corrects a device clock that is 25 seconds fast", async () => {
  mockApi.onGet("/events").reply(200, {}, { date: SERVER_DATE });

  await httpClient.get("/events");

  expect(getNow()).toBe(Date.parse(SERVER_DATE));
});

test("a response from a cache does not correct the clock", async () => {
  mockApi.onGet("/events").reply(200, {}, { date: SERVER_DATE, age: "25" });

  await httpClient.get("/events");

  expect(getNow()).toBe(Date.now());
});

test("the corrected clock is never ahead of the server", () => {
  const exchangeArbitrary = fc.record({
    sentAt: fc.integer({ min: 1e9, max: 2e9 }),
    requestMs: fc.nat(8000),
    responseMs: fc.nat(8000),
  });

  fc.assert(
    fc.property(
      fc.integer({ min: -1e8, max: 1e8 }),
      fc.array(exchangeArbitrary, { minLength: 1 }),
      (trueOffsetMs, exchanges) => {
        useClockStore.setState({ offsetMs: null });
        for (const { sentAt, requestMs, responseMs } of exchanges) {
          const serverTime = Math.floor((sentAt + requestMs + trueOffsetMs) / 1000) * 1000;
          correctClock({ serverTime, sentAt, receivedAt: sentAt + requestMs + responseMs });
        }
        return useClockStore.getState().offsetMs <= trueOffsetMs;
      },
    ),
  );
});

test("a refusal's message is the server's reason", async () => {
  mockApi.onPost("/bookings").reply(409, { code: "conflict", detail: "That table has gone." });

  const error = await httpClient.post("/bookings").catch((rejection) => rejection);

  expect(getErrorMessage(error)).toBe("That table has gone.");
});

test("a timeout's message asks to check the connection", async () => {
  mockApi.onGet("/events").timeout();

  const error = await httpClient.get("/events").catch((rejection) => rejection);

  expect(getErrorMessage(error)).toMatch("Check your connection");
});
