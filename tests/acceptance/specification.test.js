// The specification's twelve acceptance checks, with default settings except where a check names one.
import { screen } from '@testing-library/react-native';
import { EXPECTED_PULSES, launchApp, launchRide, openTab, pressButton, speakText } from '../support/app';
import { doubleTap, holdThird } from '../support/gestures';
import { getLightLayout, getSignal, isBrakeLit, isForwardShown, measureFlashHz } from '../support/light';
import { advanceTime, advanceUntil, recordChanges, runAction } from '../support/time';

describe('1. safety notice', () => {
  test('is shown on a fresh install, with no way to start a ride', async () => {
    await launchApp();

    expect(screen.getByText('Before your first ride')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  test('leads to the Ride tab when acknowledged', async () => {
    await launchApp();

    await pressButton('I understand');

    expect(screen.getByText('Ready to ride')).toBeOnTheScreen();
  });

  test('is not shown after a relaunch', async () => {
    await launchApp();
    await pressButton('I understand');

    await launchApp();

    expect(screen.queryByText('Before your first ride')).toBeNull();
    expect(screen.getByText('Ready to ride')).toBeOnTheScreen();
  });
});

test('2. voice is off and haptics are on by default', async () => {
  await launchApp({ settings: {} });

  await openTab('Settings');

  expect(screen.getByRole('switch', { name: 'Voice commands' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
});

describe('3. holding the left third', () => {
  test('flashes the left chevrons at 1.5 Hz', async () => {
    await launchRide();

    await holdThird('left', 1000);

    expect(getSignal()).toBe('left');
    expect(await measureFlashHz(6000)).toBeCloseTo(1.5, 1);
  });

  test('gives a short pulse', async () => {
    const phone = await launchRide();

    await holdThird('left', 1000);

    expect(phone.getCalls('haptics')).toEqual([EXPECTED_PULSES.short]);
  });

  test('clears after 30 s', async () => {
    await launchRide();

    await holdThird('left');
    await advanceTime(29000);

    expect(await advanceUntil(() => getSignal() === 'none')).toBe(1000);
  });
});

test('4. a double tap cancels the signal with a double pulse', async () => {
  const phone = await launchRide();
  await holdThird('left');
  phone.clearCalls();

  await doubleTap();

  expect(getSignal()).toBe('none');
  expect(phone.getCalls('haptics')).toEqual([EXPECTED_PULSES.double]);
});

test('5. a centre hold still flashes both sides after 90 s', async () => {
  await launchRide();

  await holdThird('centre');
  await advanceTime(90000);

  expect(getSignal()).toBe('hazard');
  expect(await measureFlashHz(3000)).toBeCloseTo(1.5, 1);
});

describe('6. English voice', () => {
  test('"turn right" signals right with the source Voice', async () => {
    const phone = await launchRide({ settings: { voiceEnabled: true } });

    await speakText(phone, 'turn right');

    expect(getSignal()).toBe('right');
    expect(screen.getByText('Voice')).toBeOnTheScreen();
  });

  test('"cancel signal" clears the signal', async () => {
    const phone = await launchRide({ settings: { voiceEnabled: true } });
    await speakText(phone, 'turn right');

    await speakText(phone, 'cancel signal');

    expect(getSignal()).toBe('none');
  });
});

describe('7. a refused microphone prompt', () => {
  const launchRefusedRide = () =>
    launchRide({ settings: { voiceEnabled: true }, preparePhone: ({ speech }) => speech.setPromptAnswer('denied') });

  test('opens the ride with the denied banner', async () => {
    await launchRefusedRide();

    expect(screen.getByText('Voice commands unavailable – microphone or speech access denied')).toBeOnTheScreen();
  });

  test('leaves the manual hold working', async () => {
    await launchRefusedRide();

    await holdThird('right');

    expect(getSignal()).toBe('right');
  });
});

test('8. "เลี้ยวซ้าย" signals left when Thai is selected', async () => {
  const phone = await launchRide({ settings: { voiceEnabled: true, voiceLang: 'th-TH' } });

  await speakText(phone, 'เลี้ยวซ้าย');

  expect(getSignal()).toBe('left');
});

test('9. a sharp deceleration lights the brake for at least 1.5 s', async () => {
  await launchRide({ scenario: 'sharpDeceleration' });

  expect(await advanceUntil(isBrakeLit)).toBeGreaterThan(7900);
  expect(await advanceUntil(() => !isBrakeLit())).toBeGreaterThanOrEqual(1500);
});

describe('10. Auto Direction while walking', () => {
  const settings = { profile: 'running', autoDirection: true, autoSensitivity: 'medium' };

  test.each([
    ['left', 'walkLeftTurn'],
    ['right', 'walkRightTurn'],
  ])('shows a 90° %s turn for 3 s', async (direction, scenario) => {
    await launchRide({ settings, scenario });

    await advanceUntil(() => getSignal() !== 'none');

    expect(getSignal()).toBe(direction);
    expect(await advanceUntil(() => getSignal() === 'none')).toBe(3000);
  });

  test('ignores a second turn within 10 s', async () => {
    await launchRide({ settings, scenario: 'walkTwoTurns' });

    expect(await recordChanges(getSignal, 30000)).toEqual(['none', 'left', 'none']);
  });
});

describe('11. Auto cycle', () => {
  const describeLight = () => (isBrakeLit() && 'brake') || (isForwardShown() && 'forward') || getSignal();

  test('shows left, right, hazard, brake and forward in turn', async () => {
    await launchApp({ settings: {} });
    await openTab('Demo');

    await pressButton('Auto cycle');

    expect(await recordChanges(describeLight, 16000)).toEqual(['left', 'right', 'hazard', 'brake', 'forward', 'left']);
  });

  test('uses no permission, sensor or microphone', async () => {
    const phone = await launchApp({ settings: { voiceEnabled: true, profile: 'running' } });
    await openTab('Demo');

    await pressButton('Auto cycle');
    await advanceTime(15000);

    expect(phone.speech.getPromptCount() + phone.sensors.getPromptCount()).toBe(0);
    expect(phone.sensors.getListenerCount()).toBe(0);
    expect(phone.speech.getStartCalls()).toEqual([]);
  });
});

describe('12. orientation', () => {
  const launchLandscapeRide = async (orientation) => {
    const phone = await launchRide({ settings: { orientation }, preparePhone: ({ rotatePhone }) => rotatePhone('landscape') });
    await holdThird('left');
    return phone;
  };

  test('Landscape stays landscape when the phone turns to portrait', async () => {
    const phone = await launchLandscapeRide('landscape');

    await runAction(() => phone.rotatePhone('portrait'));

    expect(await recordChanges(getLightLayout, 5000)).toEqual(['landscape']);
  });

  test('Auto follows the phone', async () => {
    const phone = await launchLandscapeRide('auto');
    expect(getLightLayout()).toBe('landscape');

    await runAction(() => phone.rotatePhone('portrait'));

    expect(await recordChanges(getLightLayout, 5000)).toEqual(['portrait']);
  });
});
