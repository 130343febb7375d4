import assert from 'node:assert/strict';
import { setUpPreview } from './support/setUpPreview.js';
import { requireTiming, testWithTiming } from './support/testWithTiming.js';

const RECORDING_DURATION_MS = 9000;
const FLASHES_PER_SPAN = 6;
// A longer gap could hide a whole lit or dark phase.
const MAX_FRAME_GAP_MS = 300;

const { openRide } = setUpPreview();

// Runs in the page.
const recordFrames = async (layer, durationMs) => {
  const frames = [];
  while (frames.length === 0 || frames.at(-1).timeMs - frames[0].timeMs < durationMs) {
    const timeMs = await new Promise(requestAnimationFrame);
    frames.push({ timeMs, isLit: getComputedStyle(layer).opacity === '1' });
  }
  return frames;
};

// The median over overlapping spans discards the edges that a late frame has displaced.
const measureFlashHz = async (page) => {
  const frames = await page.getByTestId('flash-layer').evaluate(recordFrames, RECORDING_DURATION_MS);
  requireTiming('frameGapMs', Math.max(...frames.slice(1).map(({ timeMs }, index) => timeMs - frames[index].timeMs)), MAX_FRAME_GAP_MS);

  const edges = frames.slice(1).filter(({ isLit }, index) => isLit && !frames[index].isLit);
  const spansMs = edges.slice(FLASHES_PER_SPAN).map(({ timeMs }, index) => timeMs - edges[index].timeMs);
  const medianSpanMs = spansMs.sort((first, second) => first - second)[Math.floor(spansMs.length / 2)];
  return (FLASHES_PER_SPAN * 1000) / medianSpanMs;
};

for (const reducedMotion of ['no-preference', 'reduce']) {
  testWithTiming(`flashes at 1.5 Hz within 2% with prefers-reduced-motion: ${reducedMotion}`, async () => {
    const app = await openRide({ reducedMotion });
    await app.holdFor(600, app.getThirdPoint('left'));

    const flashHz = await measureFlashHz(app.page);

    assert.ok(flashHz >= 1.47 && flashHz <= 1.53, `flashHz=${flashHz} is outside 1.47 to 1.53.`);
  });
}
