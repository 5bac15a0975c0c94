/** The equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The nearest whole degree in [0, 359]. */
export function roundDegrees(degrees: number): number {
  return normalizeDegrees(Math.round(degrees));
}

/** The shorter rotation from `from` to `to`, in [-180, 180), clockwise positive. */
export function calculateTurn(from: number, to: number): number {
  return normalizeDegrees(to - from + 180) - 180;
}
