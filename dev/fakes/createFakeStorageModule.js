/** Passes calls on to `backingStorage`, an AsyncStorage, unless a failure is set. */
export const createFakeStorageModule = ({ backingStorage }) => {
  let readFailure = null;
  let isWriteFailing = false;

  const module = {
    getItem: async (key) => {
      if (readFailure === 'reject') throw new Error(`The fake storage is set to reject reads of key=${key}.`);
      return readFailure === 'stall' ? new Promise(() => {}) : backingStorage.getItem(key);
    },
    setItem: async (key, value) => {
      if (isWriteFailing) throw new Error(`The fake storage is set to reject writes of key=${key}.`);
      return backingStorage.setItem(key, value);
    },
  };

  const controls = {
    /** `failure` is 'reject', 'stall' or null. */
    setReadFailure: (failure) => {
      readFailure = failure;
    },
    setWriteFailing: (value) => {
      isWriteFailing = value;
    },
  };

  return { module, controls };
};
