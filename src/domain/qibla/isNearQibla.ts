const ENTRY_DEGREES = 5;
const EXIT_DEGREES = 8;

/** The exit threshold is wider than the entry threshold, so sensor noise cannot toggle the state. */
export function isNearQibla(turnDegrees: number, wasNear: boolean): boolean {
  return Math.abs(turnDegrees) <= (wasNear ? EXIT_DEGREES : ENTRY_DEGREES);
}
