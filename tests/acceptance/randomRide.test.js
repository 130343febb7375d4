import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { launchRide, leaveAndReturn, pressButton, speakText } from '../support/app';
import { continueHold, doubleTap, holdStop, touchDown } from '../support/gestures';
import { getContentRotation, getSignal, isDisplayOpen } from '../support/light';
import { advanceTime } from '../support/time';

const SETTINGS = { voiceEnabled: true, autoDirection: true, signalTimeoutSec: 10 };
const TIMEOUT_MS = 10000;
const MOUNT_CORRECTION_MS = 1100;
const FRACTION_BY_COMMAND = { left: 0.15, hazard: 0.5, right: 0.85 };
const PHRASE_BY_COMMAND = { left: 'turn left', right: 'turn right', hazard: 'hazard', cancel: 'cancel signal' };

const commandArbitrary = fc.constantFrom('left', 'right', 'hazard', 'cancel');
const eventArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('touch', 'voice'), command: commandArbitrary }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('turn'), direction: fc.constantFrom('left', 'right') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.integer({ min: 0, max: 12000 }) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('brake', 'pause', 'stop') }) }
);
const rideArbitrary = fc.record({
  autoCancelEnabled: fc.boolean(),
  isSideways: fc.boolean(),
  events: fc.array(eventArbitrary, { minLength: 4, maxLength: 8 }),
});

const getHeldResourceNames = (phone) => {
  const isHeldByName = {
    display: isDisplayOpen(),
    microphone: phone.speech.isListening(),
    sensors: phone.sensors.getListenerCount() > 0,
    sound: phone.audio.getPlayerCount() > 0 || phone.getCalls('sound').length > 0,
    // Android has no audio session.
    audioSession: Platform.OS === 'ios' && phone.audio.isSessionActive(),
    wakeLock: phone.screen.isAwake(),
    brightness: phone.screen.getBrightness() !== 0.4,
    orientation: phone.screen.isOrientationLocked(),
  };
  return Object.keys(isHeldByName).filter((name) => isHeldByName[name]);
};

/** What may be drawn after the rider's latest `command`. An automatic signal reads 'auto left' or 'auto right'. */
const getAllowedSignals = ({ command, commandMs, mayHaveCompleted, latestTurn }) => {
  const withoutCommand = ['none', `auto ${latestTurn}`];
  if (command === 'hazard') return ['hazard'];
  if (command === 'cancel' || Date.now() - commandMs >= TIMEOUT_MS) return withoutCommand;
  return mayHaveCompleted ? [command, ...withoutCommand] : [command];
};

/** Plays a ride on the whole app, checks the light after each event and each second, and returns the signals that it drew. */
const playRide = async ({ autoCancelEnabled, isSideways, events }) => {
  const settings = { ...SETTINGS, autoCancelEnabled, orientation: isSideways ? 'auto' : 'portrait' };
  const phone = await launchRide({ scenario: 'steadyRide', settings, preparePhone: ({ sensors }) => sensors.setSideways(isSideways) });
  await advanceTime(MOUNT_CORRECTION_MS);
  const model = { command: 'cancel', commandMs: 0, mayHaveCompleted: false, latestTurn: null };
  const drawnSignals = [];

  const checkLight = () => {
    const drawn = screen.queryByText('Auto') ? `auto ${getSignal()}` : getSignal();
    drawnSignals.push(drawn);
    expect(getAllowedSignals(model)).toContain(drawn);
    expect(getContentRotation()).toBe(isSideways ? '90deg' : '0deg');
  };

  const checkLightFor = async (durationMs) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
      await advanceTime(1000);
      checkLight();
    }
  };

  // With the right edge up, the viewer's left is the top of the screen.
  const holdForCommand = (command) => {
    touchDown(...(isSideways ? [0.5, FRACTION_BY_COMMAND[command]] : [FRACTION_BY_COMMAND[command], 0.5]));
    return continueHold();
  };

  const restartWith = async (interruptRide, buttonName) => {
    await interruptRide(phone);
    await pressButton(buttonName);
    await advanceTime(MOUNT_CORRECTION_MS);
  };

  const commandHandlers = {
    touch: ({ command }) => (command === 'cancel' ? doubleTap() : holdForCommand(command)),
    voice: ({ command }) => speakText(phone, PHRASE_BY_COMMAND[command]),
    pause: () => restartWith(leaveAndReturn, 'Resume'),
    stop: () => restartWith(() => holdStop(), 'Start'),
  };

  // A scenario's brake or turn begins at 8 s.
  const motionHandlers = {
    wait: ({ durationMs }) => checkLightFor(durationMs),
    brake: () => {
      phone.sensors.playScenario('sharpDeceleration', 7000);
      return checkLightFor(3000);
    },
    turn: async ({ direction }) => {
      phone.sensors.playScenario(`${direction}Turn`, 5000);
      await checkLightFor(3000);
      model.latestTurn = direction;
      model.mayHaveCompleted ||= autoCancelEnabled && direction === model.command;
      await checkLightFor(5000);
    },
  };

  for (const event of events) {
    await (commandHandlers[event.type] ?? motionHandlers[event.type])(event);
    if (event.type in commandHandlers)
      Object.assign(model, { command: event.command ?? 'cancel', commandMs: Date.now(), mayHaveCompleted: false });
    checkLight();
  }

  await holdStop();
  await advanceTime(1000);
  phone.clearCalls();
  await advanceTime(2000);
  expect(getHeldResourceNames(phone)).toEqual([]);
  return drawnSignals;
};

test('any sequence of touch, voice, motion, timeout, pause and stop draws only allowed signals and releases everything', async () => {
  const drawnSignals = new Set();

  await fc.assert(
    fc.asyncProperty(rideArbitrary, async (ride) => (await playRide(ride)).forEach((signal) => drawnSignals.add(signal))),
    { seed: 20270110, numRuns: 12 }
  );

  // Guards against a seed whose rides never reach one of the signals.
  expect([...drawnSignals].sort()).toEqual(['auto left', 'auto right', 'hazard', 'left', 'none', 'right']);
}, 240000);
