// Writes assets/sounds/*.wav. Run with `node scripts/generateSounds.js`; the output is deterministic.
import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../assets/sounds/', import.meta.url);
const SAMPLE_RATE_HZ = 22050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.9 * 32767;
// Fades prevent clicks at the edges of a tone.
const FADE_DURATION_MS = 5;

const createTone = (frequencyHz, durationMs, endFrequencyHz = frequencyHz) => ({ frequencyHz, endFrequencyHz, durationMs });
const createSilence = (durationMs) => createTone(0, durationMs);

// Phone speakers are weak, and traffic noise is strong, below about 800 Hz. The three ticks differ in both pitch and rhythm.
const SOUNDS = {
  left: [createTone(1050, 110)],
  right: [createTone(2350, 45), createSilence(45), createTone(2350, 45)],
  hazard: [createTone(1570, 45), createSilence(15), createTone(3140, 45), createSilence(15), createTone(1570, 45)],
  end: [createTone(2100, 260, 850)],
  alert: [createTone(2800, 140), createTone(2000, 140), createSilence(40), createTone(2800, 140), createTone(2000, 140)],
  success: [createTone(1319, 90), createTone(1661, 90), createTone(1976, 200)],
};

const getSampleCount = (durationMs) => Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);

const renderTone = ({ frequencyHz, endFrequencyHz, durationMs }) => {
  const sampleCount = getSampleCount(durationMs);
  const fadeSampleCount = getSampleCount(FADE_DURATION_MS);
  let phase = 0;
  return Array.from({ length: sampleCount }, (_, index) => {
    phase += (2 * Math.PI * (frequencyHz + ((endFrequencyHz - frequencyHz) * index) / sampleCount)) / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, index / fadeSampleCount, (sampleCount - 1 - index) / fadeSampleCount);
    // The third harmonic makes the tone louder for the same peak amplitude.
    return Math.round(PEAK_AMPLITUDE * envelope * (Math.sin(phase) + Math.sin(3 * phase) / 3));
  });
};

/** Encodes 16-bit mono PCM. */
const encodeWav = (samples) => {
  const headerSize = 44;
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(headerSize + dataSize);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM format
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => buffer.writeInt16LE(sample, headerSize + index * BYTES_PER_SAMPLE));
  return buffer;
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, tones] of Object.entries(SOUNDS)) {
  writeFileSync(new URL(`${name}.wav`, OUTPUT_DIRECTORY), encodeWav(tones.flatMap(renderTone)));
}
