import assert from 'node:assert/strict';
import { getCenterPoint } from '../../scripts/browser/createTouchScreen.js';
import { setUpPreview } from './support/setUpPreview.js';
import { testWithTiming } from './support/testWithTiming.js';

const { openApp } = setUpPreview();

/** From the first launch to Stop, with touch, voice, motion and a pause. */
const runFullRide = async (preparePage) => {
  const app = await openApp({ settings: { safetyAcknowledged: false }, preparePage });
  await app.pressButton('safety_acknowledge');
  await app.pressSwitch('voice_commands');
  await app.controlFake('sensors', 'playScenario', 'steadyRide');
  await app.startRide();
  await app.holdFor(600, app.getThirdPoint('left'));
  await app.releaseTouches();
  await app.controlFake('speech', 'speak', 'turn right');
  await app.doubleTap(app.getThirdPoint('hazard'));
  assert.deepEqual(await app.waitForSignalChanges(3), ['left', 'right', 'none']);
  await app.page.getByTestId('rear-display').getByTestId('forward-bar').waitFor();
  await app.controlFake('appState', 'leaveApp');
  await app.controlFake('appState', 'returnToApp');
  await app.pressButton('resume');
  await app.touchDown(await getCenterPoint(app.findButton('action_stop')));
  await app.waitForText('ride_title_bicycle');
};

testWithTiming('reports no console error or uncaught exception during a full ride', async () => {
  const errors = [];

  await runFullRide((page) => {
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
  });

  assert.deepEqual(errors, []);
});

testWithTiming('requests only the loopback host during a full ride', async () => {
  const hostnames = new Set();

  await runFullRide((page) => {
    const recordHostname = (connection) => hostnames.add(new URL(connection.url()).hostname);
    page.on('request', recordHostname);
    page.on('websocket', recordHostname);
  });

  assert.deepEqual([...hostnames], ['127.0.0.1']);
});
