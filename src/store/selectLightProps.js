import { createSelector } from '@reduxjs/toolkit';

/** The props of RearLight during a ride or a setup check. */
export const selectLightProps = createSelector(
  [(state) => state.signal.mode, (state) => state.motion.braking, (state) => state.motion.moving, (state) => state.settings.flashHz],
  (mode, braking, moving, flashHz) => ({ mode, braking, moving, flashHz })
);
