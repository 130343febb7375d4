export const DEG_PER_RAD = 180 / Math.PI;
export const GRAVITY_MPS2 = 9.81;
export const ZERO_VECTOR = Object.freeze({ x: 0, y: 0, z: 0 });
export const SCREEN_NORMAL = Object.freeze({ x: 0, y: 0, z: 1 });

export const isFiniteVector = (vector) => Number.isFinite(vector?.x) && Number.isFinite(vector.y) && Number.isFinite(vector.z);

export const subtractVectors = (a, b) => ({ x: a.x - b.x, y: a.y - b.y, z: a.z - b.z });

export const scaleVector = ({ x, y, z }, factor) => ({ x: x * factor, y: y * factor, z: z * factor });

/** Returns `a + b * factor`. */
export const addScaledVector = (a, b, factor) => ({ x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor });

/** Returns `a` for a `fraction` of 0 and `b` for a `fraction` of 1. */
export const interpolateVectors = (a, b, fraction) => ({
  x: a.x + (b.x - a.x) * fraction,
  y: a.y + (b.y - a.y) * fraction,
  z: a.z + (b.z - a.z) * fraction,
});

export const getDotProduct = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;

export const getCrossProduct = (a, b) => ({ x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x });

export const getLength = ({ x, y, z }) => Math.sqrt(x * x + y * y + z * z);

/** Returns the unit vector, or the zero vector when `vector` has no direction. */
export const normalizeVector = (vector) => scaleVector(vector, 1 / (getLength(vector) || 1));

export const getAngleDeg = (a, b) => Math.atan2(getLength(getCrossProduct(a, b)), getDotProduct(a, b)) * DEG_PER_RAD;

/** Rotates `vector` right-handedly about the unit vector `axis` (Rodrigues' formula), which preserves its length. */
export function rotateVector(vector, axis, angleRad) {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const normal = getCrossProduct(axis, vector);
  const axial = getDotProduct(axis, vector) * (1 - cosine);
  return {
    x: vector.x * cosine + normal.x * sine + axis.x * axial,
    y: vector.y * cosine + normal.y * sine + axis.y * axial,
    z: vector.z * cosine + normal.z * sine + axis.z * axial,
  };
}
