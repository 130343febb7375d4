import { useEffect } from 'react';
import { useDevice } from '../context/DeviceContext';
import useAppStateChange from './useAppStateChange';

const useMaxBrightness = () => {
  const { brightness } = useDevice();

  useEffect(() => {
    brightness.raise();
    return brightness.release;
  }, [brightness]);

  useAppStateChange((appState) => {
    if (appState === 'active') brightness.raise();
    if (appState === 'background') brightness.restore();
  });
};

export default useMaxBrightness;
