import { screen } from '@testing-library/react-native';
import { launchApp, launchRide, leaveAndReturn, pressButton } from '../support/app';
import { advanceTime, runAction } from '../support/time';

const WARNING_PATTERN = /The light may not last your trip/;

const prepareBattery =
  (percent, isCharging = false) =>
  ({ battery }) => {
    battery.setPercent(percent);
    battery.setCharging(isCharging);
  };

describe('the Ride tab', () => {
  test('shows the level', async () => {
    await launchApp({ settings: {}, preparePhone: prepareBattery(57) });

    expect(screen.getByText('57%')).toBeOnTheScreen();
  });

  test('shows nothing for an unknown level', async () => {
    await launchApp({ settings: {}, preparePhone: prepareBattery(null) });

    expect(screen.queryByText(/%/)).toBeNull();
  });

  test.each([
    [19, false, 1],
    [20, false, 0],
    [19, true, 0],
  ])('at %s percent with isCharging=%s shows %s warnings', async (percent, isCharging, expectedCount) => {
    await launchApp({ settings: {}, preparePhone: prepareBattery(percent, isCharging) });

    expect(screen.queryAllByText(WARNING_PATTERN)).toHaveLength(expectedCount);
  });
});

describe('during a ride', () => {
  const drainBattery = async (phone, percents) => {
    for (const percent of percents) {
      phone.battery.setPercent(percent);
      await advanceTime(30000);
    }
  };

  test.each([20, 10])('a notice shows at %s percent', async (percent) => {
    const phone = await launchRide();

    await drainBattery(phone, [percent]);

    expect(screen.getByText(`Battery low – ${percent}% or less left`)).toBeOnTheScreen();
  });

  test('each threshold sounds the alert once', async () => {
    const phone = await launchRide();

    await drainBattery(phone, [20, 21, 19, 10, 9]);

    expect(phone.getCalls('sound')).toEqual(['alert', 'alert']);
  });

  test('Resume does not repeat the alert', async () => {
    const phone = await launchRide({ preparePhone: prepareBattery(15) });

    await leaveAndReturn(phone);
    await pressButton('Resume');

    expect(phone.getCalls('sound')).toEqual(['alert']);
  });

  test.each([
    ['while charging', prepareBattery(8, true)],
    ['for an unknown level', prepareBattery(null)],
  ])('there is no notice or alert %s', async (description, preparePhone) => {
    const phone = await launchRide({ preparePhone });

    expect([screen.queryByRole('alert'), phone.getCalls('sound')]).toEqual([null, []]);
  });

  test('connecting a charger removes the notice', async () => {
    const phone = await launchRide({ preparePhone: prepareBattery(15) });

    await runAction(() => phone.battery.setCharging(true));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
