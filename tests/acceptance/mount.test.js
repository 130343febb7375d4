import { screen } from '@testing-library/react-native';
import { launchRide, leaveAndReturn, pressButton } from '../support/app';
import { continueHold, holdThird, touchDown } from '../support/gestures';
import { getContentRotation, getSignal } from '../support/light';
import { advanceTime, recordChanges, runAction } from '../support/time';

const FLAT_TEXT = 'Phone is lying flat – stand it up, facing backwards';

const launchMountedRide = async (options) => {
  const phone = await launchRide(options);
  await advanceTime(2000);
  return phone;
};

test.each([
  ['steadyRide', 'auto', '0deg'],
  ['upsideDownMount', 'auto', '180deg'],
  ['upsideDownMount', 'portrait', '180deg'],
  ['sidewaysMount', 'auto', '90deg'],
  ['sidewaysMount', 'portrait', '0deg'],
  ['upsideDownMount', 'landscape', '0deg'],
])('%s with orientation %s rotates the content by %s', async (scenario, orientation, expectedRotation) => {
  await launchMountedRide({ scenario, settings: { orientation } });

  expect(getContentRotation()).toBe(expectedRotation);
});

test("upside-down, a hold at the phone's right edge signals left", async () => {
  await launchMountedRide({ scenario: 'upsideDownMount' });

  await holdThird('right');

  expect(getSignal()).toBe('left');
});

test("with the right edge up, a hold at the phone's top edge signals left", async () => {
  await launchMountedRide({ scenario: 'sidewaysMount' });

  touchDown(0.5, 0.1);
  await continueHold();

  expect(getSignal()).toBe('left');
});

test('a layout that the system has already inverted is not rotated again', async () => {
  await launchRide({ scenario: 'upsideDownMount', preparePhone: (controls) => controls.screen.rotateTo('inverted-portrait') });

  expect(await recordChanges(getContentRotation, 6000)).toEqual(['0deg']);
});

test('the correction returns after Resume', async () => {
  const phone = await launchMountedRide({ scenario: 'upsideDownMount' });
  await leaveAndReturn(phone);

  await pressButton('Resume');
  await advanceTime(1100);

  expect(getContentRotation()).toBe('180deg');
});

test('a phone that is turned upright during a pause is not corrected for its old mount', async () => {
  const phone = await launchMountedRide({ preparePhone: ({ rotatePhone }) => rotatePhone('landscape') });
  await leaveAndReturn(phone);
  await runAction(() => phone.rotatePhone('portrait'));
  await advanceTime(4000);

  await pressButton('Resume');

  expect(await recordChanges(getContentRotation, 3000)).toEqual(['0deg']);
});

test('an upside-down phone is corrected as soon as the system stops inverting its layout', async () => {
  const phone = await launchMountedRide({
    scenario: 'upsideDownMount',
    preparePhone: (controls) => controls.screen.rotateTo('inverted-portrait'),
  });

  await runAction(() => phone.screen.rotateTo('portrait'));
  await advanceTime(500);

  expect(getContentRotation()).toBe('180deg');
});

test('the correction works when step access is refused', async () => {
  const preparePhone = ({ sensors }) => sensors.setPromptAnswer('denied');

  await launchMountedRide({ scenario: 'upsideDownMount', settings: { profile: 'running' }, preparePhone });

  expect(getContentRotation()).toBe('180deg');
});

test.each([
  ['sidewaysMount', 'portrait', 'Arrows are sideways – mount the phone in portrait'],
  ['steadyRide', 'landscape', 'Arrows are sideways – mount the phone in landscape'],
  ['lyingFlat', 'auto', FLAT_TEXT],
])('%s with orientation %s shows a notice', async (scenario, orientation, expectedNotice) => {
  await launchMountedRide({ scenario, settings: { orientation } });

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

test('several notices cycle one at a time: mount, motion, voice, battery', async () => {
  const preparePhone = ({ sensors, speech, battery }) => {
    sensors.setAvailability({ gyroscope: false });
    speech.setInstalledLanguages([]);
    battery.setPercent(18);
  };
  await launchMountedRide({ scenario: 'lyingFlat', settings: { voiceEnabled: true }, preparePhone });

  expect(await recordChanges(() => screen.getByRole('alert').props.children, 18000, 1000)).toEqual([
    FLAT_TEXT,
    'No gyroscope – switch the arrows on and off yourself',
    'Voice language not available offline',
    'Battery low – 20% or less left',
    FLAT_TEXT,
  ]);
});
