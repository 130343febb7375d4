import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { getSetupSteps } from '../helpers/setupSteps';
import { selectMotion } from '../store/motionSlice';
import { selectRide } from '../store/rideSlice';
import { selectSettings } from '../store/settingsSlice';
import { cancelSignal, selectSignal } from '../store/signalSlice';

const STEP_TIMEOUT_MS = 60000;
const VOICE_SIGNAL_DURATION_MS = 3000;

/** Returns true from the first render in which `condition` holds. */
const useLatch = (condition) => {
  const [isLatched, setIsLatched] = useState(false);
  if (condition && !isLatched) setIsLatched(true);
  return isLatched || condition;
};

/** Gives a sound and a pulse whenever one of `steps` turns to passed, because the phone is mounted out of sight. */
const usePassFeedback = (steps) => {
  const { haptics, sound } = useDevice();
  const { hapticsEnabled } = useSelector(selectSettings);
  const passedIdsRef = useRef([]);

  useEffect(() => {
    const passedIds = steps.filter(({ status }) => status === 'passed').map(({ id }) => id);
    const hasNewPass = passedIds.some((id) => !passedIdsRef.current.includes(id));
    passedIdsRef.current = passedIds;
    if (!hasNewPass) return;
    sound.play('success');
    if (hapticsEnabled) haptics.playPulse('short');
  }, [haptics, hapticsEnabled, sound, steps]);
};

/** Returns the live steps of the setup check, and the id of the first one that is waiting. */
const useSetupSteps = ({ measurement, mountNoticeKey }) => {
  const ride = useSelector(selectRide);
  const motion = useSelector(selectMotion);
  const settings = useSelector(selectSettings);
  const { mode, source } = useSelector(selectSignal);
  const dispatch = useDispatch();
  const [timedOutIds, setTimedOutIds] = useState([]);

  const observations = {
    leftTurn: useLatch(source === 'auto' && mode === 'left'),
    rightTurn: useLatch(source === 'auto' && mode === 'right'),
    brake: useLatch(motion.braking),
    spokenCommand: useLatch(source === 'voice' && mode === 'right'),
  };
  const steps = getSetupSteps({ ride, motion, settings, measurement, mountNoticeKey, observations, timedOutIds });
  const currentId = steps.find(({ status }) => status === 'waiting')?.id;
  const isActive = ride.status === 'active';

  useEffect(() => {
    if (!currentId || !isActive) return undefined;
    const timer = setTimeout(() => setTimedOutIds((ids) => [...ids, currentId]), STEP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [currentId, isActive]);

  // A voice signal outranks Auto Direction, and would block the turn step for its whole timeout.
  useEffect(() => {
    if (source !== 'voice') return undefined;
    const timer = setTimeout(() => dispatch(cancelSignal()), VOICE_SIGNAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, mode, source]);

  usePassFeedback(steps);

  return { steps, currentId };
};

export default useSetupSteps;
