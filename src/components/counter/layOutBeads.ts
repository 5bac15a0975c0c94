export interface Bead {
  x: number;
  y: number;
  radius: number;
}

/** Fractions of the ring's size. */
export const BEAD_ORBIT_RATIO = 0.46;
const MAX_BEAD_RADIUS_RATIO = 0.029;
/** The fraction of the thread that tightly packed beads cover. */
const MAX_COVERAGE = 0.76;

/** Evenly spaced beads, clockwise from the top, that never touch. */
export function layOutBeads(beadCount: number, size: number): Bead[] {
  const orbit = size * BEAD_ORBIT_RATIO;
  const radius = Math.min(
    size * MAX_BEAD_RADIUS_RATIO,
    (MAX_COVERAGE * Math.PI * orbit) / beadCount,
  );
  return Array.from({ length: beadCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / beadCount;
    return { x: size / 2 + orbit * Math.sin(angle), y: size / 2 - orbit * Math.cos(angle), radius };
  });
}
