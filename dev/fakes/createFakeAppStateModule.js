import { createListenerSet } from './createListenerSet';

export const createFakeAppStateModule = ({ platform }) => {
  const listeners = createListenerSet();
  const module = { currentState: 'active', addEventListener: (type, listener) => listeners.add(listener) };

  const setAppState = (appState) => {
    module.currentState = appState;
    listeners.emit(appState);
  };

  const leaveApp = () => {
    if (platform.os === 'ios') setAppState('inactive');
    setAppState('background');
  };

  /** Wraps a permission `request` in the app state changes that a system prompt causes. */
  const wrapPrompt = (request) => async () => {
    setAppState(platform.os === 'ios' ? 'inactive' : 'background');
    const response = await request();
    setAppState('active');
    return response;
  };

  return {
    module,
    wrapPrompt,
    controls: { setAppState, leaveApp, returnToApp: () => setAppState('active'), getListenerCount: listeners.getCount },
  };
};
