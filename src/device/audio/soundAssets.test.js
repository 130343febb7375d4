import { readFileSync } from 'node:fs';

const HEADER_SIZE = 44;
const BYTE_RATE_OFFSET = 28;

const getDurationMs = (name) => {
  const buffer = readFileSync(`assets/sounds/${name}.wav`);
  return (1000 * (buffer.length - HEADER_SIZE)) / buffer.readUInt32LE(BYTE_RATE_OFFSET);
};

test.each(['left', 'right', 'hazard'])('the %s tick fits the lit phase of a 2.5 Hz flash', (name) => {
  expect(getDurationMs(name)).toBeLessThan(200);
});

test.each(['end', 'alert', 'success'])('the %s cue ends before its player is freed', (name) => {
  expect(getDurationMs(name)).toBeLessThan(700);
});
