import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import useAppStateChange from './useAppStateChange';

/** Returns true while this screen has the navigation focus and the app is not in the background. */
const useIsScreenVisible = () => {
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(false);

  useAppStateChange((appState) => setIsInBackground(appState === 'background'));

  return isFocused && !isInBackground;
};

export default useIsScreenVisible;
