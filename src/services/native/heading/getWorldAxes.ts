import type { Vector } from './calculateMagneticHeading';

/** A unit quaternion that rotates device coordinates to east, magnetic north and up. */
interface Quaternion {
  qw: number;
  qx: number;
  qy: number;
  qz: number;
}

/** The world's axes in device coordinates: the last two rows of the rotation matrix. */
export function getWorldAxes({ qw, qx, qy, qz }: Quaternion): { north: Vector; up: Vector } {
  return {
    north: {
      x: 2 * (qx * qy + qw * qz),
      y: 1 - 2 * (qx * qx + qz * qz),
      z: 2 * (qy * qz - qw * qx),
    },
    up: {
      x: 2 * (qx * qz - qw * qy),
      y: 2 * (qy * qz + qw * qx),
      z: 1 - 2 * (qx * qx + qy * qy),
    },
  };
}
