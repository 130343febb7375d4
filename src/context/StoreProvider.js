import { useState } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import useAppStateChange from '../hooks/useAppStateChange';
import { createAppStore } from '../store/createAppStore';
import { useDevice } from './DeviceContext';

/** Renders `children` once the stored settings have loaded. */
const StoreProvider = ({ children }) => {
  const device = useDevice();
  const [{ store, persistor }] = useState(() => createAppStore(device));

  // redux-persist writes from a timer, and Android stops timers in the background.
  useAppStateChange((appState) => {
    if (appState === 'background') persistor.flush();
  });

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
};

export default StoreProvider;
