import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCenterPoint } from '../../scripts/browser/createTouchScreen.js';
import { LANDSCAPE, PORTRAIT, setUpPreview } from './support/setUpPreview.js';
import { testWithTiming } from './support/testWithTiming.js';

const { openApp, openRide } = setUpPreview();

testWithTiming('does not signal for a 400 ms press', async () => {
  const app = await openRide();

  await app.pressFor(400, app.getThirdPoint('left'));
  await app.waitInPage(700);

  assert.deepEqual(await app.getSignalHistory(), []);
});

for (const mode of ['left', 'hazard', 'right']) {
  test(`signals ${mode} at 600 ms, before the finger is released`, async () => {
    const app = await openRide();

    const { signalHistory } = await app.holdFor(600, app.getThirdPoint(mode));

    assert.deepEqual(signalHistory, [mode]);
  });
}

test('keeps the signal after the finger is released', async () => {
  const app = await openRide();
  await app.holdFor(600, app.getThirdPoint('right'));

  await app.releaseTouches();
  await app.waitInPage(700);

  assert.deepEqual(await app.getSignalHistory(), ['right']);
});

test('keeps the third of the touch-down when the finger drifts across the screen', async () => {
  const app = await openRide();

  await Promise.all([
    app.touchDown(app.getThirdPoint('left')),
    app.moveTouch(app.getThirdPoint('hazard')),
    app.moveTouch(app.getThirdPoint('right')),
  ]);

  assert.deepEqual(await app.waitForSignalChanges(1), ['left']);
});

test('does not signal for two fingers', async () => {
  const app = await openRide();

  const { signalHistory } = await app.holdFor(1200, app.getThirdPoint('left'), app.getThirdPoint('right'));

  assert.deepEqual(signalHistory, []);
});

test('signals for one finger after two fingers were ignored', async () => {
  const app = await openRide();
  await app.holdFor(700, app.getThirdPoint('left'), app.getThirdPoint('hazard'));
  await app.releaseTouches();

  const { signalHistory } = await app.holdFor(600, app.getThirdPoint('right'));

  assert.deepEqual(signalHistory, ['right']);
});

test('signals for a hold on the status strip', async () => {
  const app = await openRide();

  const { signalHistory } = await app.holdFor(600, await getCenterPoint(app.findText('profile_bicycle_short')));

  assert.deepEqual(signalHistory, ['left']);
});

for (const [layout, viewport] of Object.entries({ portrait: PORTRAIT, landscape: LANDSCAPE })) {
  test(`signals for a hold on a notice in ${layout}`, async () => {
    const app = await openApp({ viewport });
    await app.controlFake('sensors', 'setAvailability', { accelerometer: false });
    await app.startRide();
    const { y } = await getCenterPoint(app.findText('notice_no_accelerometer'));

    const { signalHistory } = await app.holdFor(600, { x: viewport.width / 2, y });

    assert.deepEqual(signalHistory, ['hazard']);
  });
}

test('does not signal for a hold under rain lock', async () => {
  const app = await openRide({ settings: { touchLockEnabled: true } });

  const { signalHistory } = await app.holdFor(1200, app.getThirdPoint('left'));

  assert.deepEqual(signalHistory, []);
});
