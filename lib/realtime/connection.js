const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;
const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** Exponential backoff with jitter, so that clients do not all return at once after an outage. */
export function computeBackoffMs(failureCount, randomFraction) {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return (ceilingMs * (1 + randomFraction)) / 2;
}

/**
 * One authenticated WebSocket that reconnects until close() is called or the token is refused.
 * onStatusChange receives "connecting", "open", "reconnecting" or "refused".
 */
export class RealtimeConnection {
  socket = null;
  isOpen = false;
  isClosed = false;
  failureCount = 0;
  timerId = null;

  constructor({ url, token, onFrame, onStatusChange }) {
    Object.assign(this, { url, token, onFrame, onStatusChange });
    onStatusChange("connecting");
    this.connect();
  }

  /** Sends frame if the connection is open. Commands that must not be lost use HTTP. */
  send(frame) {
    if (this.isOpen) this.socket.send(JSON.stringify(frame));
  }

  /** Probes an open connection, or reconnects without waiting for the backoff. */
  verifyNow() {
    if (this.isClosed) return;
    if (this.isOpen) {
      this.sendHeartbeat();
    } else if (!this.socket) {
      this.connect();
    }
  }

  close() {
    this.isClosed = true;
    this.discardSocket();
  }

  connect() {
    const socket = new WebSocket(this.url);
    socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token: this.token }));
    socket.onmessage = (event) => this.handleFrame(JSON.parse(event.data));
    socket.onclose = (event) => this.handleClose(event.code);
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  handleFrame(frame) {
    if (frame.type === "ready") {
      this.isOpen = true;
      this.failureCount = 0;
      this.onStatusChange("open");
    }
    if (frame.type === "ready" || frame.type === "pong") {
      this.setTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    }
    this.onFrame(frame);
  }

  handleClose(closeCode) {
    if (closeCode === TOKEN_REFUSED_CLOSE_CODE) {
      this.close();
      this.onStatusChange("refused");
    } else {
      this.scheduleReconnect();
    }
  }

  // A half-open socket emits no close event; only the missing pong reveals it.
  sendHeartbeat() {
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    this.send({ type: "ping" });
  }

  scheduleReconnect() {
    this.discardSocket();
    this.setTimer(() => this.connect(), computeBackoffMs(this.failureCount, Math.random()));
    this.failureCount += 1;
    this.onStatusChange("reconnecting");
  }

  discardSocket() {
    clearTimeout(this.timerId);
    this.isOpen = false;
    if (!this.socket) return;
    Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
    this.socket.close();
    this.socket = null;
  }

  // The connection waits for one thing at a time: ready, the next heartbeat, pong or the backoff.
  setTimer(callback, delayMs) {
    clearTimeout(this.timerId);
    this.timerId = setTimeout(callback, delayMs);
  }
}
