import { once } from "node:events";

import fc from "fast-check";

import { setApiUrl } from "../api/client";
import {
  connectRealtime,
  joinRoom,
  subscribeToFrames,
  useRealtimeStore,
  verifyRealtimeConnection,
} from "./client";
import { computeBackoffMs } from "./connection";

// The presets resolve "ws" to its browser stub, so the Node module is loaded by its path.
const { WebSocket, WebSocketServer } = require("../../node_modules/ws");

const REPLY_TYPES = { auth: "ready", join: "joined", leave: "left", ping: "pong" };
const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

let server;
let cleanups;

/** A stand-in for the API's socket endpoint, on a real port. */
async function startSocketServer() {
  const socketServer = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  Object.assign(socketServer, { frames: [], requestUrls: [], isResponsive: true });
  socketServer.on("connection", (socket, request) => {
    socketServer.requestUrls.push(request.url);
    socket.on("message", (data) => {
      const frame = JSON.parse(data);
      socketServer.frames.push(frame);
      if (socketServer.isResponsive) {
        socket.send(JSON.stringify({ ...frame, type: REPLY_TYPES[frame.type] }));
      }
    });
  });
  await once(socketServer, "listening");
  return socketServer;
}

function waitForFrame(type) {
  return new Promise((resolve) => {
    cleanups.push(subscribeToFrames((frame) => frame.type === type && resolve(frame)));
  });
}

function waitForStatus(expectedStatus) {
  return new Promise((resolve) => {
    cleanups.push(
      useRealtimeStore.subscribe(({ status }) => status === expectedStatus && resolve()),
    );
  });
}

async function connect() {
  cleanups.push(connectRealtime("secret-token"));
  await waitForFrame("ready");
}

async function joinBookingRoom(onSynchronize = jest.fn()) {
  const leaveRoom = joinRoom({ room: "booking", id: "booking-1", onSynchronize });
  cleanups.push(leaveRoom);
  await waitForFrame("joined");
  return leaveRoom;
}

async function dropConnection() {
  server.clients.forEach((socket) => socket.terminate());
  await waitForStatus("reconnecting");
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  global.WebSocket = WebSocket;
  cleanups = [];
  server = await startSocketServer();
  setApiUrl(`http://127.0.0.1:${server.address().port}`);
});

afterEach(async () => {
  cleanups.forEach((cleanup) => cleanup());
  server.clients.forEach((socket) => socket.terminate());
  await new Promise((resolve) => server.close(resolve));
});

test("sends the token in the auth frame and not in the URL", async () => {
  await connect();

  expect(server.frames).toEqual([{ type: "auth", token: "secret-token" }]);
  expect(server.requestUrls).toEqual(["/ws"]);
});

test("passes server frames to listeners", async () => {
  await connect();
  const frame = { type: "booking.status", bookingId: "booking-1", status: "confirmed" };

  server.clients.forEach((socket) => socket.send(JSON.stringify(frame)));

  expect(await waitForFrame("booking.status")).toEqual(frame);
});

test("rejoins its rooms and synchronizes after a dropped connection", async () => {
  const onSynchronize = jest.fn();
  await connect();
  await joinBookingRoom(onSynchronize);
  await dropConnection();

  jest.advanceTimersToNextTimer();
  await waitForFrame("joined");

  expect(onSynchronize).toHaveBeenCalledTimes(2);
});

test("a retry reconnects without waiting for the backoff", async () => {
  await connect();
  await dropConnection();

  verifyRealtimeConnection();
  await waitForFrame("ready");

  expect(server.requestUrls).toHaveLength(2);
});

test("a missing pong marks a half-open socket as reconnecting", async () => {
  await connect();
  server.isResponsive = false;

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(useRealtimeStore.getState().status).toBe("reconnecting");
});

test("an answered heartbeat keeps the connection open", async () => {
  await connect();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await waitForFrame("pong");
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(useRealtimeStore.getState().status).toBe("open");
});

test("does not reconnect with a refused token", async () => {
  await connect();
  server.clients.forEach((socket) => socket.close(4401));
  await waitForStatus("refused");

  jest.advanceTimersByTime(60_000);

  expect(useRealtimeStore.getState().status).toBe("refused");
});

test("stays in a room while another subscriber needs it", async () => {
  await connect();
  const leaveRoom = await joinBookingRoom();
  await joinBookingRoom();

  leaveRoom();
  verifyRealtimeConnection();
  await waitForFrame("pong");

  expect(server.frames.map((frame) => frame.type)).not.toContain("leave");
});

test("the backoff never shrinks and stays within 30 seconds", () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.double({ min: 0, max: 1, noNaN: true }), (count, fraction) => {
      const nextDelayMs = computeBackoffMs(count + 1, fraction);
      return computeBackoffMs(count, fraction) <= nextDelayMs && nextDelayMs <= 30_000;
    }),
  );
});
