import { RADIANS_PER_DEGREE } from '../../../domain/location/angles';

/** Device coordinates: x to the right edge, y to the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The sine of the pitch (60°) above which the phone counts as increasingly upright. */
const UPRIGHT_THRESHOLD = Math.sin(60 * RADIANS_PER_DEGREE);

function calculateCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/**
 * Degrees clockwise from magnetic north, in [0, 360), at any tilt. `up` opposes gravity and `field`
 * is the magnetic field; neither needs unit length. Returns null if they are parallel or zero.
 */
export function calculateMagneticHeading(up: Vector, field: Vector): number | null {
  const east = calculateCrossProduct(field, up);
  if (Math.hypot(east.x, east.y, east.z) === 0) {
    return null;
  }
  const upLength = Math.hypot(up.x, up.y, up.z);
  const north = calculateCrossProduct(up, east);

  // The top edge has no heading when it points at the sky, so the back of the phone takes over.
  const backWeight = Math.max(0, (up.y / upLength - UPRIGHT_THRESHOLD) / (1 - UPRIGHT_THRESHOLD));
  const eastward = east.y - backWeight * east.z;
  const northward = (north.y - backWeight * north.z) / upLength;
  return (Math.atan2(eastward, northward) / RADIANS_PER_DEGREE + 360) % 360;
}
