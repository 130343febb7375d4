import { screen } from '@testing-library/react-native';
import { EXPECTED_PULSES, launchSetupCheck, leaveAndReturn, pressButton, speakText } from '../support/app';
import { getContentRotation, getSignal } from '../support/light';
import { advanceTime, advanceUntil } from '../support/time';

const getStepLabel = (stepId) => {
  const { props } = screen.getByTestId(`setup-step-${stepId}`);
  return props['aria-label'] ?? props.accessibilityLabel;
};

const VOICE_ON = { voiceEnabled: true };

test('every step waits at first', async () => {
  await launchSetupCheck({ settings: VOICE_ON });

  expect(['mount', 'sensors', 'turn', 'brake', 'voice'].map(getStepLabel)).toEqual([
    'Phone position. Waiting. Mount it upright and let go',
    'Motion sensors. Waiting. Measuring…',
    'Turn to your left. Waiting. The left arrow should light up',
    'Roll forward and brake. Waiting. The light should turn bright red',
    'Say “turn right”. Waiting. The right arrow should light up',
  ]);
});

test.each([
  ['mount', 'atRest', 4000, 'Phone position. Passed. Portrait, tilted 0°'],
  ['mount', 'sidewaysMount', 4000, 'Phone position. Passed. Landscape'],
  ['mount', 'lyingFlat', 4000, 'Phone position. Failed. Phone is lying flat'],
  ['sensors', 'atRest', 2000, 'Motion sensors. Passed. 100 readings a second'],
  ['turn', 'leftTurn', 16000, 'Turn to your left. Passed.'],
  ['turn', 'rightTurn', 12000, 'Turn to your left. Failed. That read as a right turn.'],
  ['brake', 'sharpDeceleration', 14000, 'Roll forward and brake. Passed.'],
])('the %s step in the scenario %s reads, after %s ms, "%s"', async (stepId, scenario, durationMs, expectedLabel) => {
  await launchSetupCheck({ scenario });

  await advanceTime(durationMs);

  expect(getStepLabel(stepId)).toContain(expectedLabel);
});

test.each([
  ['sensors', 'Failed. Only 5 readings a second.', { preparePhone: ({ sensors }) => sensors.setSampleRate(5) }],
  ['sensors', 'Failed. No readings.', { preparePhone: ({ sensors }) => sensors.setStalledSensors(['accelerometer']) }],
  ['sensors', 'Failed. This phone has none.', { preparePhone: ({ sensors }) => sensors.setAvailability({ accelerometer: false }) }],
  ['turn', 'Skipped. This phone has no gyroscope', { preparePhone: ({ sensors }) => sensors.setAvailability({ gyroscope: false }) }],
  ['brake', 'Skipped. Brake indication is off', { settings: { brakeEnabled: false } }],
  ['voice', 'Skipped. Voice is off', {}],
  ['voice', 'Failed. Microphone or speech access', { settings: VOICE_ON, preparePhone: ({ speech }) => speech.setPromptAnswer('denied') }],
])('the %s step can read "%s"', async (stepId, expectedLabel, options) => {
  await launchSetupCheck(options);

  await advanceTime(2000);

  expect(getStepLabel(stepId)).toContain(expectedLabel);
});

test.each([
  ['bicycle', 25, 'Failed.'],
  ['bicycle', 50, 'Passed.'],
  ['running', 25, 'Passed.'],
])('the sensors step for %s at %s Hz reads "%s"', async (profile, sampleRateHz, expectedStatus) => {
  await launchSetupCheck({ settings: { profile }, preparePhone: ({ sensors }) => sensors.setSampleRate(sampleRateHz) });

  await advanceTime(2000);

  expect(getStepLabel('sensors')).toContain(expectedStatus);
});

test('a spoken command passes the voice step', async () => {
  const phone = await launchSetupCheck({ settings: VOICE_ON });

  await speakText(phone, 'turn right');

  expect(getStepLabel('voice')).toContain('Passed.');
});

test('a command spoken first does not block the turn step', async () => {
  const phone = await launchSetupCheck({ scenario: 'leftTurn', settings: VOICE_ON });

  await speakText(phone, 'turn right');
  await advanceTime(13000);

  expect(getStepLabel('turn')).toContain('Passed.');
});

test('a left turn lights the left arrow although Auto Direction is off', async () => {
  await launchSetupCheck({ scenario: 'leftTurn' });

  await advanceUntil(() => getSignal() !== 'none');

  expect(getSignal()).toBe('left');
});

test('the light is upright on an upside-down phone', async () => {
  await launchSetupCheck({ scenario: 'upsideDownMount' });

  await advanceTime(2000);

  expect(getContentRotation()).toBe('180deg');
});

test('the current step fails with advice after 60 s', async () => {
  await launchSetupCheck();

  await advanceTime(65000);

  expect(getStepLabel('turn')).toContain('Failed. No turn yet.');
});

test('each passed step gives one sound and one pulse', async () => {
  const phone = await launchSetupCheck();

  await advanceTime(10000);

  expect(phone.getCalls('sound')).toEqual(['success', 'success']);
  expect(phone.getCalls('haptics')).toEqual([EXPECTED_PULSES.short, EXPECTED_PULSES.short]);
});

test('the check continues after a return to the app', async () => {
  const phone = await launchSetupCheck({ settings: VOICE_ON });

  await leaveAndReturn(phone);

  expect([phone.sensors.getListenerCount(), phone.speech.isListening()]).toEqual([2, true]);
});

test('Done releases the sensors, the microphone and the screen', async () => {
  const phone = await launchSetupCheck({ settings: { ...VOICE_ON, orientation: 'portrait' } });

  await pressButton('Done');

  expect(phone.sensors.getListenerCount()).toBe(0);
  expect([phone.speech.isListening(), phone.screen.isAwake(), phone.screen.isOrientationLocked()]).toEqual([false, false, false]);
});

test('the skipped voice step leads to Settings', async () => {
  await launchSetupCheck();

  await pressButton(/Voice is off/);

  expect(screen.getByRole('switch', { name: 'Signal sounds' })).toBeOnTheScreen();
});
