/** An event source whose subscriptions have the `remove` method of Expo's and React Native's. */
export const createListenerSet = () => {
  const listeners = new Set();

  return {
    add: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
    getCount: () => listeners.size,
  };
};
