import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { pauseRide, resumeRide, startRide, stopRide } from './rideSlice';

const initialState = { mode: 'none', source: 'manual', startedAt: 0 };

export const isTurnMode = (mode) => mode === 'left' || mode === 'right';

export const signalSlice = createSlice({
  name: 'signal',
  initialState,
  reducers: {
    startSignal: {
      prepare: ({ mode, source }) => ({ payload: { mode, source, startedAt: Date.now() } }),
      reducer: (signal, { payload }) => {
        const isOutranked = payload.source === 'auto' && signal.mode !== 'none' && signal.source !== 'auto';
        return isOutranked ? signal : payload;
      },
    },
    cancelSignal: () => initialState,
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(startRide, pauseRide, resumeRide, stopRide), () => initialState),
});

export const { startSignal, cancelSignal } = signalSlice.actions;

/** Returns the action for a `command`: 'left', 'right', 'hazard' or 'cancel'. */
export const createCommandAction = (command, source) => (command === 'cancel' ? cancelSignal() : startSignal({ mode: command, source }));

export const selectSignal = (state) => state.signal;
export const selectSignalMode = (state) => state.signal.mode;
