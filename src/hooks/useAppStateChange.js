import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../context/DeviceContext';

/** Calls `onChange` with 'active', 'inactive' (iOS only) or 'background'. Android can repeat a state. */
const useAppStateChange = (onChange) => {
  const { system } = useDevice();
  const handleChange = useEffectEvent(onChange);

  useEffect(() => system.watchAppState((appState) => handleChange(appState)), [system]);
};

export default useAppStateChange;
