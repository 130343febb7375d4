import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from './settingsSchema';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    changeSettings: (settings, { payload }) => ({ ...settings, ...payload }),
    resetSettings: ({ safetyAcknowledged }) => ({ ...DEFAULT_SETTINGS, safetyAcknowledged }),
  },
});

export const { changeSettings, resetSettings } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
