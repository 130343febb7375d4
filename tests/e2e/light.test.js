import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCenterPoint } from '../../scripts/browser/createTouchScreen.js';
import { captureAmberHalves, captureAmberPixels } from './support/amberPixels.js';
import { LANDSCAPE, PORTRAIT, setUpPreview } from './support/setUpPreview.js';

const END_WIDTH_PX = 10;

const { openRide } = setUpPreview();

const setRightToLeft = async (app) => {
  await app.page.evaluate(() => document.documentElement.setAttribute('dir', 'rtl'));
  const { x } = await getCenterPoint(app.findButton('action_stop'));
  assert.ok(x < app.page.viewportSize().width / 2, `dir=rtl did not mirror the layout: Stop is at x=${x}.`);
};

// A chevron's tip is shorter than its open end.
const getTipSide = (pixels) => {
  const sortedPixels = pixels.toSorted((first, second) => first.x - second.x);
  const getHeightNear = (endX) => {
    const rows = pixels.filter(({ x }) => Math.abs(x - endX) < END_WIDTH_PX).map(({ y }) => y);
    return Math.max(...rows) - Math.min(...rows);
  };
  return getHeightNear(sortedPixels[0].x) < getHeightNear(sortedPixels.at(-1).x) ? 'left' : 'right';
};

for (const side of ['left', 'right']) {
  for (const [layout, viewport] of Object.entries({ portrait: PORTRAIT, landscape: LANDSCAPE })) {
    test(`lights only the ${side} half for a ${side} hold in ${layout}`, async () => {
      const app = await openRide({ viewport });

      await app.holdFor(600, app.getThirdPoint(side));

      assert.deepEqual(await captureAmberHalves(app.page), [side]);
    });

    test(`lights only the ${side} half for a ${side} hold in a right-to-left ${layout} document`, async () => {
      const app = await openRide({ viewport });
      await setRightToLeft(app);

      await app.holdFor(600, app.getThirdPoint(side));

      assert.deepEqual(await captureAmberHalves(app.page), [side]);
    });
  }

  test(`points the ${side} chevron to the ${side}`, async () => {
    const app = await openRide({ viewport: LANDSCAPE });

    await app.holdFor(600, app.getThirdPoint(side));

    assert.equal(getTipSide(await captureAmberPixels(app.page)), side);
  });
}

test('lights both halves at the same time for hazard', async () => {
  const app = await openRide();

  await app.holdFor(600, app.getThirdPoint('hazard'));

  assert.deepEqual(await captureAmberHalves(app.page), ['left', 'right']);
});
