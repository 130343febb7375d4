import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { isSaved: true },
  reducers: {
    setIsSaved: (storage, { payload }) => {
      storage.isSaved = payload;
    },
  },
});

export const { setIsSaved } = storageSlice.actions;

export const retrySave =
  () =>
  (dispatch, getState, { settingsStorage }) =>
    settingsStorage.saveChanges({});

export const selectIsSaved = (state) => state.storage.isSaved;
