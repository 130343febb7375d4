import assert from 'node:assert/strict';
import { test } from 'node:test';
import { captureAmberHalves } from './support/amberPixels.js';
import { setUpPreview } from './support/setUpPreview.js';

// The system layout stays portrait. `viewerHalves` names the half of that layout which traffic sees on each side.
const MOUNTS = [
  { name: 'upside down', scenarioId: 'upsideDownMount', axis: 'x', viewerHalves: { left: 'right', right: 'left' } },
  { name: 'with its right edge up', scenarioId: 'sidewaysMount', axis: 'y', viewerHalves: { left: 'top', right: 'bottom' } },
  {
    name: 'with its left edge up',
    scenarioId: 'upsideDownMount',
    isSideways: true,
    axis: 'y',
    viewerHalves: { left: 'bottom', right: 'top' },
  },
];
const POINTS_BY_HALF = { left: { x: 60, y: 422 }, right: { x: 330, y: 422 }, top: { x: 195, y: 120 }, bottom: { x: 195, y: 724 } };

const { openApp } = setUpPreview();

const openMountedRide = async ({ scenarioId, isSideways = false }) => {
  const app = await openApp({ settings: { voiceEnabled: true } });
  await app.controlFake('sensors', 'playScenario', scenarioId);
  await app.controlFake('sensors', 'setSideways', isSideways);
  await app.startRide();
  await app.page.waitForFunction(() => {
    const { transform } = getComputedStyle(document.querySelector('[data-testid="rotated-view"]'));
    return !new DOMMatrix(transform).isIdentity;
  });
  return app;
};

for (const mount of MOUNTS) {
  for (const [side, half] of Object.entries(mount.viewerHalves)) {
    test(`draws a ${side} signal on the viewer's ${side} on a phone mounted ${mount.name}`, async () => {
      const app = await openMountedRide(mount);

      await app.controlFake('speech', 'speak', `turn ${side}`);

      assert.deepEqual(await captureAmberHalves(app.page, mount.axis), [half]);
    });

    test(`signals ${side} for a hold on the viewer's ${side} on a phone mounted ${mount.name}`, async () => {
      const app = await openMountedRide(mount);

      const { signalHistory } = await app.holdFor(600, POINTS_BY_HALF[half]);

      assert.deepEqual(signalHistory, [side]);
    });
  }
}
