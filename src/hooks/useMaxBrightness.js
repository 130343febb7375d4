import { useEffect } from 'react';
import { useDevice } from '../context/DeviceContext';
import useAppStateChange from './useAppStateChange';

const useMaxBrightness = () => {
  const { brightness, system } = useDevice();

  useEffect(() => {
    if (system.getAppState() !== 'background') brightness.raise();
    return brightness.release;
  }, [brightness, system]);

  useAppStateChange((appState) => {
    if (appState === 'active') brightness.raise();
    if (appState === 'background') brightness.restore();
  });
};

export default useMaxBrightness;
