import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REGISTER, REHYDRATE } from 'redux-persist';
import { createSettingsStorage, SETTINGS_KEY } from './createSettingsStorage';
import { createAlertListener } from './listeners/createAlertListener';
import { createHapticsListener } from './listeners/createHapticsListener';
import { createSignalSoundListener } from './listeners/createSignalSoundListener';
import { createTimeoutListener } from './listeners/createTimeoutListener';
import { motionSlice } from './motionSlice';
import { rideSlice } from './rideSlice';
import { changeSettings, resetSettings, selectSettings, settingsSlice } from './settingsSlice';
import { signalSlice } from './signalSlice';
import { setIsSaved, storageSlice } from './storageSlice';

export const createAppStore = ({ storage, haptics, sound }) => {
  const settingsStorage = createSettingsStorage({
    storage,
    onRecover: (settings) => store.dispatch(changeSettings(settings)),
    onWriteSettled: (isSaved) => store.dispatch(setIsSaved(isSaved)),
  });
  // settingsStorage serializes, validates and times out by itself.
  const persistConfig = { key: SETTINGS_KEY, storage: settingsStorage, serialize: false, deserialize: false, timeout: 0 };

  const listeners = createListenerMiddleware();
  listeners.startListening(createTimeoutListener());
  listeners.startListening(createHapticsListener(haptics));
  listeners.startListening(createSignalSoundListener(sound));
  listeners.startListening(createAlertListener(sound));
  // After a failed read the app already shows the defaults, so redux-persist would see no change to write.
  listeners.startListening({
    actionCreator: resetSettings,
    effect: (action, { getState }) => settingsStorage.saveChanges(selectSettings(getState())),
  });

  const store = configureStore({
    reducer: {
      settings: persistReducer(persistConfig, settingsSlice.reducer),
      storage: storageSlice.reducer,
      ride: rideSlice.reducer,
      signal: signalSlice.reducer,
      motion: motionSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { settingsStorage } },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REGISTER, REHYDRATE] },
      }).prepend(listeners.middleware),
  });

  return { store, persistor: persistStore(store) };
};
