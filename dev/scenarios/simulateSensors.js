import { addScaledVector, DEG_PER_RAD, GRAVITY_MPS2, rotateVector, ZERO_VECTOR } from '../../src/motion/vector.js';

const DERIVATIVE_STEP_MS = 1;
const X_AXIS = { x: 1, y: 0, z: 0 };
const Y_AXIS = { x: 0, y: 1, z: 0 };
const Z_AXIS = { x: 0, y: 0, z: 1 };

// From the world to the device, in order. With every angle at 0 the phone is upright and its screen faces backwards.
const ROTATIONS = [
  { name: 'headingDeg', axis: Y_AXIS }, // Positive turns left.
  { name: 'leanDeg', axis: Z_AXIS }, // Positive leans left.
  { name: 'pitchDeg', axis: X_AXIS }, // Positive climbs; negative turns the screen to the sky.
  { name: 'rollDeg', axis: Z_AXIS }, // Positive raises the right edge.
];

/**
 * Returns what ideal sensors read at `elapsedMs`. `getPose` returns the angles in ROTATIONS and the acceleration
 * as `forwardMps2`, `leftMps2` and `upMps2` relative to the heading; a missing field is 0.
 */
export function simulateSensors(getPose, elapsedMs) {
  const pose = getPose(elapsedMs);
  const nextPose = getPose(elapsedMs + DERIVATIVE_STEP_MS);
  const { forwardMps2 = 0, leftMps2 = 0, upMps2 = 0 } = pose;
  let acceleration = { x: -leftMps2, y: GRAVITY_MPS2 + upMps2, z: -forwardMps2 };
  let rotationRate = ZERO_VECTOR;
  for (const { name, axis } of ROTATIONS) {
    const angleRad = (pose[name] ?? 0) / DEG_PER_RAD;
    const rateRadps = (((nextPose[name] ?? 0) / DEG_PER_RAD - angleRad) * 1000) / DERIVATIVE_STEP_MS;
    if (name !== 'headingDeg') acceleration = rotateVector(acceleration, axis, -angleRad);
    rotationRate = addScaledVector(rotateVector(rotationRate, axis, -angleRad), axis, rateRadps);
  }
  return { acceleration, rotationRate };
}
