import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpPreview } from './support/setUpPreview.js';
import { testWithTiming } from './support/testWithTiming.js';

const { openRide } = setUpPreview();

const openRideWithLeftSignal = async () => {
  const app = await openRide();
  await app.holdFor(600, app.getThirdPoint('left'));
  await app.releaseTouches();
  return app;
};

testWithTiming('cancels the signal on a double tap', async () => {
  const app = await openRideWithLeftSignal();

  await app.doubleTap(app.getThirdPoint('right'));

  assert.deepEqual(await app.waitForSignalChanges(2), ['left', 'none']);
});

test('keeps the signal on a single tap', async () => {
  const app = await openRideWithLeftSignal();

  await app.tap(app.getThirdPoint('left'));
  await app.waitInPage(700);

  assert.deepEqual(await app.getSignalHistory(), ['left']);
});

test('keeps the signal on two taps a second apart', async () => {
  const app = await openRideWithLeftSignal();

  await app.tap(app.getThirdPoint('left'));
  await app.waitInPage(1000);
  await app.tap(app.getThirdPoint('left'));
  await app.waitInPage(700);

  assert.deepEqual(await app.getSignalHistory(), ['left']);
});
