// Writes assets/sounds/booking_alert.wav: three rising plucked notes, like an oud's paired strings.
const fs = require("node:fs");
const path = require("node:path");
const { WaveFile } = require("wavefile");

const SAMPLE_RATE = 44_100;
const DURATION_SECONDS = 1.6;
const FADE_OUT_SECONDS = 0.25;
const PEAK_AMPLITUDE = 0.89;
const HARMONIC_COUNT = 8;
const STRING_DETUNE_RATIOS = [0.9985, 1.0015];
// Soft saturation raises the loudness without raising the peak.
const SATURATION_GAIN = 0.9;

// D5, F#5 and D6: a phone speaker reproduces little below 500 Hz.
const NOTES = [
  { startSeconds: 0, frequency: 587.33, decayRate: 6 },
  { startSeconds: 0.15, frequency: 739.99, decayRate: 6 },
  { startSeconds: 0.42, frequency: 1174.66, decayRate: 2.6 },
];

function computeNoteSample({ startSeconds, frequency, decayRate }, seconds) {
  const elapsed = seconds - startSeconds;
  if (elapsed < 0) return 0;

  let sample = 0;
  for (const detuneRatio of STRING_DETUNE_RATIOS) {
    for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic += 1) {
      // Higher harmonics start quieter and decay faster, as on a plucked string.
      const amplitude = Math.exp(-decayRate * harmonic ** 0.7 * elapsed) / harmonic ** 1.3;
      sample += amplitude * Math.sin(2 * Math.PI * frequency * detuneRatio * harmonic * elapsed);
    }
  }
  return sample * Math.min(1, elapsed / 0.004);
}

function synthesizeSamples() {
  const samples = Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const mix = NOTES.reduce((sum, note) => sum + computeNoteSample(note, seconds), 0);
    const fadeGain = Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
    return Math.tanh((mix * SATURATION_GAIN) / 2) * fadeGain;
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Int16Array.from(samples, (sample) => (sample / peak) * PEAK_AMPLITUDE * 32_767);
}

const wav = new WaveFile();
wav.fromScratch(1, SAMPLE_RATE, "16", synthesizeSamples());
fs.writeFileSync(path.join(__dirname, "../assets/sounds/booking_alert.wav"), wav.toBuffer());
