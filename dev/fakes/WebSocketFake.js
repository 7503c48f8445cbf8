const REPLY_TYPES = { auth: "ready", join: "joined", leave: "left", ping: "pong" };

/** A WebSocket whose server accepts every token and room. */
export class WebSocketFake {
  static instances = [];

  sentFrames = [];

  constructor(url) {
    this.url = url;
    WebSocketFake.instances.push(this);
    Promise.resolve().then(() => this.onopen?.());
  }

  send(text) {
    const frame = JSON.parse(text);
    this.sentFrames.push(frame);
    const reply = { type: REPLY_TYPES[frame.type], room: frame.room, id: frame.id };
    Promise.resolve().then(() => this.receive(reply));
  }

  receive(frame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  close(code = 1006) {
    this.onclose?.({ code });
  }
}
