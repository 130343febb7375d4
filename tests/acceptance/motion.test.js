import { screen } from '@testing-library/react-native';
import { launchApp, launchRide } from '../support/app';
import { holdThird } from '../support/gestures';
import { getSignal, isBrakeLit, isForwardShown } from '../support/light';
import { advanceTime, advanceUntil, recordChanges, runAction } from '../support/time';

const SENSORS_LOST_TEXT = 'Motion sensors stopped – no brake light or automatic signals for now';
const removeSensor =
  (sensorName) =>
  ({ sensors }) =>
    sensors.setAvailability({ [sensorName]: false });

test.each([
  ['steadyRide', true],
  ['atRest', false],
])('in the scenario %s the forward bar shows: %s', async (scenario, isExpected) => {
  await launchRide({ scenario });

  await advanceTime(5000);

  expect(isForwardShown()).toBe(isExpected);
});

test('a runner who stops shows the brake', async () => {
  await launchRide({ scenario: 'runThenStop', settings: { profile: 'running' } });

  expect(await advanceUntil(isBrakeLit)).toBeGreaterThan(9900);
});

test('the brake stays off when Brake indication is off', async () => {
  await launchRide({ scenario: 'sharpDeceleration', settings: { brakeEnabled: false } });

  expect(await recordChanges(isBrakeLit, 12000, 250)).toEqual([false]);
});

test('mounting the phone shows no brake and no turn', async () => {
  await launchRide({ scenario: 'startInHandThenMount', settings: { autoDirection: true } });

  expect(await recordChanges(() => isBrakeLit() || getSignal(), 18000, 250)).toEqual(['none']);
});

describe('Auto Direction', () => {
  test('is named Auto in the status strip', async () => {
    await launchRide({ scenario: 'rightTurn', settings: { autoDirection: true } });

    await advanceUntil(() => getSignal() === 'right');

    expect(screen.getByText('Auto')).toBeOnTheScreen();
  });

  test('shows nothing while it is off', async () => {
    await launchRide({ scenario: 'leftTurn' });

    expect(await recordChanges(getSignal, 14000, 250)).toEqual(['none']);
  });

  test('does not replace a manual signal', async () => {
    await launchRide({ scenario: 'leftTurn', settings: { autoDirection: true, autoCancelEnabled: false } });

    await holdThird('right');

    expect(await recordChanges(getSignal, 15000, 250)).toEqual(['right']);
  });

  test('does not end a manual signal that started during it', async () => {
    await launchRide({ scenario: 'leftTurn', settings: { autoDirection: true } });
    await advanceUntil(() => getSignal() === 'left');

    await holdThird('right');

    expect(await recordChanges(getSignal, 6000, 250)).toEqual(['right']);
  });
});

describe('sensor access', () => {
  const refuseSteps = ({ sensors }) => sensors.setPromptAnswer('denied');

  test('no sensor runs on the Ride tab', async () => {
    const phone = await launchApp({ settings: {} });

    expect(phone.sensors.getListenerCount()).toBe(0);
  });

  test('the Bicycle profile asks for no permission', async () => {
    const phone = await launchRide();

    expect(phone.sensors.getPromptCount()).toBe(0);
  });

  test('refused step access switches the motion features off', async () => {
    await launchRide({ scenario: 'walkLeftTurn', settings: { profile: 'running', autoDirection: true }, preparePhone: refuseSteps });

    expect(await recordChanges(() => isForwardShown() || getSignal(), 13000, 250)).toEqual(['none']);
  });

  describe.each([
    ['refused step access', refuseSteps, 'Motion access denied – forward, brake and automatic signals are off'],
    ['no accelerometer', removeSensor('accelerometer'), 'No motion sensor – forward, brake and automatic signals are off'],
    ['no gyroscope', removeSensor('gyroscope'), 'No gyroscope – switch the arrows on and off yourself'],
  ])('with %s', (description, preparePhone, expectedNotice) => {
    test('a notice is shown', async () => {
      await launchRide({ settings: { profile: 'running' }, preparePhone });

      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    });

    test('a hold still signals', async () => {
      await launchRide({ settings: { profile: 'running' }, preparePhone });

      await holdThird('left');

      expect(getSignal()).toBe('left');
    });
  });

  test('the brake works without a gyroscope', async () => {
    await launchRide({ scenario: 'sharpDeceleration', preparePhone: removeSensor('gyroscope') });

    expect(await advanceUntil(isBrakeLit)).toBeGreaterThan(7900);
  });

  test('the forward bar works for a runner without a Pedometer', async () => {
    await launchRide({ scenario: 'runThenStop', settings: { profile: 'running' }, preparePhone: removeSensor('pedometer') });

    await advanceTime(5000);

    expect(isForwardShown()).toBe(true);
  });
});

describe('when samples stop', () => {
  const stallSensors = async (phone) => {
    phone.sensors.setStalledSensors(['accelerometer', 'gyroscope']);
    await advanceTime(1000);
  };

  test('a lit brake returns to the tail light within 1 s', async () => {
    const phone = await launchRide({ scenario: 'sharpDeceleration' });
    await advanceUntil(isBrakeLit);

    await stallSensors(phone);

    expect([isBrakeLit(), isForwardShown()]).toEqual([false, false]);
  });

  test('a notice is shown', async () => {
    const phone = await launchRide({ scenario: 'steadyRide' });

    await stallSensors(phone);

    expect(screen.getByText(SENSORS_LOST_TEXT)).toBeOnTheScreen();
  });

  test('the alert sounds once', async () => {
    const phone = await launchRide({ scenario: 'steadyRide' });

    await stallSensors(phone);
    await advanceTime(5000);

    expect(phone.getCalls('sound')).toEqual(['alert']);
  });

  test.each([true, false])('from the gyroscope alone, a notice is shown with autoCancelEnabled=%s', async (autoCancelEnabled) => {
    const phone = await launchRide({ scenario: 'steadyRide', settings: { autoCancelEnabled } });

    phone.sensors.setStalledSensors(['gyroscope']);
    await advanceTime(1500);

    expect(screen.getByText('Gyroscope stopped – switch the arrows on and off yourself')).toBeOnTheScreen();
  });

  test('the ride recovers when they return', async () => {
    const phone = await launchRide({ scenario: 'steadyRide' });
    await stallSensors(phone);

    await runAction(() => phone.sensors.setStalledSensors([]));
    await advanceTime(4000);

    expect(screen.queryByText(SENSORS_LOST_TEXT)).toBeNull();
    expect(isForwardShown()).toBe(true);
  });
});
