import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { launchRide, leaveAndReturn, pressButton, speakText } from '../support/app';
import { doubleTap, holdStop, holdThird } from '../support/gestures';
import { getSignal, isDisplayOpen } from '../support/light';
import { advanceTime } from '../support/time';

const TIMEOUT_MS = 10000;
const SETTINGS = { voiceEnabled: true, autoDirection: true, autoCancelEnabled: false, signalTimeoutSec: 10, orientation: 'portrait' };
const THIRD_BY_COMMAND = { left: 'left', right: 'right', hazard: 'centre' };
const PHRASE_BY_COMMAND = { left: 'turn left', right: 'turn right', hazard: 'hazard', cancel: 'cancel signal' };
const RUN_OPTIONS = { seed: 20270110, numRuns: 8 };

const commandArbitrary = fc.constantFrom('left', 'right', 'hazard', 'cancel');
const eventsArbitrary = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('touch', 'voice'), command: commandArbitrary }) },
    { weight: 3, arbitrary: fc.record({ type: fc.constant('turn'), direction: fc.constantFrom('left', 'right') }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.integer({ min: 0, max: 12000 }) }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('pause', 'stop') }) }
  ),
  { minLength: 4, maxLength: 8 }
);

/** Plays `events` on the whole app, and records what was drawn beside the rider's latest command and the latest turn. */
const playEvents = async (events) => {
  const phone = await launchRide({ scenario: 'steadyRide', settings: SETTINGS });
  const observations = [];
  let latestCommand = { command: 'cancel', timeMs: 0 };
  let latestTurn = null;

  const recordObservation = () => {
    const { command, timeMs } = latestCommand;
    const isAuto = screen.queryByText('Auto') !== null;
    observations.push({ drawn: getSignal(), isAuto, command, commandAgeMs: Date.now() - timeMs, latestTurn });
  };

  const observeFor = async (durationMs) => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
      await advanceTime(1000);
      recordObservation();
    }
  };

  const handlers = {
    touch: ({ command }) => (command === 'cancel' ? doubleTap() : holdThird(THIRD_BY_COMMAND[command])),
    voice: ({ command }) => speakText(phone, PHRASE_BY_COMMAND[command]),
    wait: ({ durationMs }) => observeFor(durationMs),
    // The turn of a scenario lasts from 8 s to 11 s.
    turn: async ({ direction }) => {
      phone.sensors.playScenario(`${direction}Turn`, 5000);
      await observeFor(3000);
      latestTurn = direction;
      await observeFor(4000);
    },
    pause: () => leaveAndReturn(phone).then(() => pressButton('Resume')),
    stop: () => holdStop().then(() => pressButton('Start')),
  };

  for (const event of events) {
    await handlers[event.type](event);
    if (event.type !== 'wait' && event.type !== 'turn') latestCommand = { command: event.command ?? 'cancel', timeMs: Date.now() };
    recordObservation();
  }

  await holdStop();
  await advanceTime(1000);
  phone.clearCalls();
  await advanceTime(2000);

  const heldResources = {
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
  return { observations, heldResourceNames: Object.keys(heldResources).filter((name) => heldResources[name]) };
};

const isTurnCommandActive = ({ command, commandAgeMs }) => (command === 'left' || command === 'right') && commandAgeMs < TIMEOUT_MS;

test('every random sequence of touch, voice, motion, timeout, pause and stop keeps the invariants of a ride', async () => {
  let autoSignalCount = 0;

  await fc.assert(
    fc.asyncProperty(eventsArbitrary, async (events) => {
      const { observations, heldResourceNames } = await playEvents(events);

      for (const observation of observations) {
        const { drawn, isAuto, command, latestTurn } = observation;
        // The rider's signal is drawn as commanded: never the other side, never replaced, and hazard without a timeout.
        if (command === 'hazard' || isTurnCommandActive(observation)) expect({ drawn, isAuto }).toEqual({ drawn: command, isAuto: false });
        // Otherwise only the side of the latest turn may show.
        else expect(drawn).toBe(isAuto ? latestTurn : 'none');
        if (isAuto) autoSignalCount += 1;
      }
      expect(heldResourceNames).toEqual([]);
    }),
    RUN_OPTIONS
  );

  expect(autoSignalCount).toBeGreaterThan(0);
}, 180000);
