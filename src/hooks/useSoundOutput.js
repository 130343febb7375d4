import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { selectSettings } from '../store/settingsSlice';

/** Keeps the sounds loaded while `isNeeded`, so that the first tick of a signal is not late. */
const useSoundOutput = (isNeeded) => {
  const { sound } = useDevice();
  const { soundEnabled } = useSelector(selectSettings);

  useEffect(() => (isNeeded && soundEnabled ? sound.acquire() : undefined), [isNeeded, sound, soundEnabled]);
};

export default useSoundOutput;
