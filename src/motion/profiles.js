import { createBicycleMovementDetector } from './createBicycleMovementDetector.js';
import { createGaitMovementDetector } from './createGaitMovementDetector.js';

/** Everything that differs between the two activity profiles. */
export const PROFILES = {
  bicycle: {
    createMovementDetector: createBicycleMovementDetector,
    gravityMemoryMs: 5000,
    speedLossPerNoisePower: 1.2,
    // A bicycle cannot turn faster, so the phone or the whole bicycle is in someone's hands.
    maxYawRateDps: 110,
    maxPitchRateDps: 12,
    headingWindowMs: 500,
    settledRangeDeg: 10,
  },
  running: {
    createMovementDetector: createGaitMovementDetector,
    // Foot strikes make the gyroscope drift, and a person changes speed within a few steps.
    gravityMemoryMs: 1200,
    // Every stride slows and speeds the trunk.
    speedLossPerNoisePower: 4,
    maxYawRateDps: Infinity,
    maxPitchRateDps: 30,
    // The trunk twists with every stride, so the heading is averaged for longer and settles less.
    headingWindowMs: 800,
    settledRangeDeg: 15,
  },
};
