import { isQuarterTurn, ROTATION_DEG_BY_EDGE } from './displayRotation';

// Road vibration aliases below about 50 Hz and hides brakes. A 50 Hz sensor can measure slightly less.
const MIN_SAMPLE_RATE_HZ = { bicycle: 45, running: 25 };

const createResult = (status, detailKey, values) => ({ status, detailKey, values });

const getMotionFailureKey = ({ ride }) => {
  if (!ride.hasAccelerometer) return 'setup_no_accelerometer';
  return ride.permissionsGranted.motion ? null : 'setup_motion_denied';
};

const evaluateMount = ({ ride, motion, mountNoticeKey, measurement }) => {
  if (!ride.hasAccelerometer) return createResult('not_applicable', 'setup_needs_sensors');
  if (mountNoticeKey) return createResult('failed', mountNoticeKey);
  if (!measurement?.hasBeenStable || motion.upEdge === null) return createResult('waiting', 'setup_mount_waiting');
  const layout = isQuarterTurn(ROTATION_DEG_BY_EDGE[motion.upEdge]) ? 'landscape' : 'portrait';
  return createResult('passed', `setup_mount_passed_${layout}`, { tiltDeg: measurement.tiltDeg });
};

const evaluateSensors = (inputs) => {
  const { ride, motion, measurement } = inputs;
  const failureKey = getMotionFailureKey(inputs);
  if (failureKey) return createResult('failed', failureKey);
  if (motion.isStalled || motion.isGyroscopeStalled) return createResult('failed', 'setup_sensors_lost');
  if (!measurement) return createResult('waiting', 'setup_sensors_waiting');
  const { sampleRateHz } = measurement;
  const isFastEnough = sampleRateHz >= MIN_SAMPLE_RATE_HZ[ride.profile];
  return createResult(isFastEnough ? 'passed' : 'failed', isFastEnough ? 'setup_sensors_passed' : 'setup_sensors_slow', { sampleRateHz });
};

const evaluateTurn = (inputs) => {
  const { ride, observations } = inputs;
  if (getMotionFailureKey(inputs)) return createResult('not_applicable', 'setup_needs_sensors');
  if (!ride.hasGyroscope) return createResult('not_applicable', 'setup_no_gyroscope');
  if (observations.leftTurn) return createResult('passed', 'setup_turn_passed');
  return observations.rightTurn ? createResult('failed', 'setup_turn_wrong_side') : createResult('waiting', 'setup_turn_waiting');
};

const evaluateBrake = (inputs) => {
  if (getMotionFailureKey(inputs)) return createResult('not_applicable', 'setup_needs_sensors');
  if (!inputs.settings.brakeEnabled) return createResult('not_applicable', 'setup_brake_off');
  return inputs.observations.brake ? createResult('passed', 'setup_brake_passed') : createResult('waiting', 'setup_brake_waiting');
};

const VOICE_FAILURE_KEYS = {
  denied: 'setup_voice_denied',
  'language-missing': 'setup_voice_language_missing',
  failing: 'notice_voice_failing',
};

const evaluateVoice = ({ ride, observations }) => {
  if (ride.voiceStatus === 'off') return createResult('not_applicable', 'setup_voice_off');
  if (observations.spokenCommand) return createResult('passed', 'setup_voice_passed');
  const failureKey = VOICE_FAILURE_KEYS[ride.voiceStatus];
  return failureKey ? createResult('failed', failureKey) : createResult('waiting', 'setup_voice_waiting');
};

const EVALUATORS = { mount: evaluateMount, sensors: evaluateSensors, turn: evaluateTurn, brake: evaluateBrake, voice: evaluateVoice };

/**
 * Returns each step as `{ id, status, detailKey, values }`. `status` is 'waiting', 'passed', 'failed' or 'not_applicable'.
 * A waiting step in `inputs.timedOutIds` fails with advice, and can still pass afterwards.
 */
export const getSetupSteps = (inputs) =>
  Object.entries(EVALUATORS).map(([id, evaluateStep]) => {
    const result = evaluateStep(inputs);
    const hasTimedOut = result.status === 'waiting' && inputs.timedOutIds.includes(id);
    return { id, ...(hasTimedOut ? createResult('failed', `setup_${id}_timeout`) : result) };
  });
