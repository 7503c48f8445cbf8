const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { test } = require("node:test");
const { WaveFile } = require("wavefile");

const { REPOSITORY_ROOT } = require("./expoCli");

const FULL_SCALE = 32_767;

const wav = new WaveFile(
  fs.readFileSync(path.join(REPOSITORY_ROOT, "assets/sounds/booking_alert.wav")),
);
const samples = wav.getSamples();

test("the booking sound is 16-bit linear PCM, which both platforms play", () => {
  assert.deepEqual([wav.fmt.audioFormat, wav.bitDepth], [1, "16"]);
});

test("the booking sound lasts 1 to 2 seconds", () => {
  const durationSeconds = samples.length / wav.fmt.sampleRate;

  assert.ok(durationSeconds >= 1 && durationSeconds <= 2);
});

test("the booking sound peaks near full scale without clipping", () => {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);

  assert.ok(peak > 0.8 * FULL_SCALE && peak < FULL_SCALE);
});
