import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCenterPoint } from '../../scripts/browser/createTouchScreen.js';
import { setUpPreview } from './support/setUpPreview.js';
import { testWithTiming } from './support/testWithTiming.js';

const { openRide } = setUpPreview();

const getStopPoint = (app) => getCenterPoint(app.findButton('action_stop'));

test('never signals while Stop is held', async () => {
  const app = await openRide();

  const { signalHistory } = await app.holdFor(2500, await getStopPoint(app));

  assert.deepEqual(signalHistory, []);
});

testWithTiming('continues the ride after a 1 s press of Stop', async () => {
  const app = await openRide();

  await app.pressFor(1000, await getStopPoint(app));
  await app.waitInPage(1500);

  assert.equal(await app.page.getByTestId('rear-display').isVisible(), true);
});

test('ends the ride after a 2 s hold of Stop', async () => {
  const app = await openRide();

  const { isRiding } = await app.holdFor(2000, await getStopPoint(app));

  assert.equal(isRiding, false);
});

test('ends the ride with Stop under rain lock', async () => {
  const app = await openRide({ settings: { touchLockEnabled: true } });

  const { isRiding } = await app.holdFor(2000, await getStopPoint(app));

  assert.equal(isRiding, false);
});
