const clampFraction = (value) => Math.min(1, Math.max(0, value));

/** Rises smoothly from 0 at `startMs` to 1 at `endMs`. */
export const getProgress = (elapsedMs, { startMs, endMs }) =>
  (1 - Math.cos(Math.PI * clampFraction((elapsedMs - startMs) / (endMs - startMs)))) / 2;

/** 1 during the interval and 0 outside it, with a smooth edge of `edgeMs` inside each end. */
export const getPulse = (elapsedMs, { startMs, endMs }, edgeMs) =>
  getProgress(elapsedMs, { startMs, endMs: startMs + edgeMs }) - getProgress(elapsedMs, { startMs: endMs - edgeMs, endMs });

export const getSine = (elapsedMs, frequencyHz, phaseRad = 0) => Math.sin((2 * Math.PI * frequencyHz * elapsedMs) / 1000 + phaseRad);

/** The heading in degrees after `turns`, each `{ direction, startMs, endMs, angleDeg = 90 }`. */
export const getHeadingDeg = (elapsedMs, turns) =>
  turns.reduce((sum, turn) => sum + (turn.direction === 'left' ? 1 : -1) * (turn.angleDeg ?? 90) * getProgress(elapsedMs, turn), 0);

const TONE_COUNT = 16;
const RANDOM_MODULUS = 2147483647;
const RANDOM_MULTIPLIER = 48271;

/** Returns a function of time with an RMS of 1: a sum of tones between `minHz` and `maxHz`, chosen by the positive integer `seed`. */
export function createNoise(seed, minHz, maxHz) {
  let randomState = (seed * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
  const getRandom = () => (randomState = (randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS) / RANDOM_MODULUS;
  const tones = Array.from({ length: TONE_COUNT }, (_, index) => ({
    frequencyHz: minHz + ((maxHz - minHz) * (index + getRandom())) / TONE_COUNT,
    phaseRad: 2 * Math.PI * getRandom(),
  }));
  return (elapsedMs) =>
    tones.reduce((sum, { frequencyHz, phaseRad }) => sum + getSine(elapsedMs, frequencyHz, phaseRad), 0) * Math.sqrt(2 / TONE_COUNT);
}
