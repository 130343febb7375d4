import { launchRide, speakText } from '../support/app';
import { holdThird } from '../support/gestures';
import { getSignal } from '../support/light';
import { advanceTime, advanceUntil, recordChanges } from '../support/time';

// In each turn scenario the turn lasts from 8 s to 11 s.
test.each([
  ['leftTurn', 'bicycle', 'left'],
  ['rightTurn', 'bicycle', 'right'],
  ['walkLeftTurn', 'running', 'left'],
])('%s (%s) ends a %s signal within 3 s of the turn', async (scenario, profile, third) => {
  await launchRide({ scenario, settings: { profile } });
  await holdThird(third);
  await advanceTime(9900);

  expect(getSignal()).toBe(third);
  expect(await advanceUntil(() => getSignal() === 'none')).toBeLessThan(3500);
});

test('a turn ends a voice signal', async () => {
  const phone = await launchRide({ scenario: 'rightTurn', settings: { voiceEnabled: true } });

  await speakText(phone, 'turn right');

  expect(await recordChanges(getSignal, 15000, 500)).toEqual(['right', 'none']);
});

test('the completed turn does not trigger Auto Direction', async () => {
  await launchRide({ scenario: 'leftTurn', settings: { autoDirection: true, autoSensitivity: 'high' } });

  await holdThird('left');

  expect(await recordChanges(getSignal, 18000, 250)).toEqual(['left', 'none']);
});

test.each(['rightTurn', 'laneChange', 'atRest', 'startInHandThenMount'])('%s does not end a left signal', async (scenario) => {
  await launchRide({ scenario });

  await holdThird('left');
  await advanceTime(18000);

  expect(getSignal()).toBe('left');
});

test('a turn does not end hazard', async () => {
  await launchRide({ scenario: 'leftTurn' });

  await holdThird('centre');
  await advanceTime(16000);

  expect(getSignal()).toBe('hazard');
});

test('a turn ends nothing when the setting is off', async () => {
  await launchRide({ scenario: 'leftTurn', settings: { autoCancelEnabled: false } });

  await holdThird('left');
  await advanceTime(16000);

  expect(getSignal()).toBe('left');
});
