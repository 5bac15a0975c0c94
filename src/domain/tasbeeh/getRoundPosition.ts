export interface RoundPosition {
  /** From 1. */
  roundNumber: number;
  /** Equals `target` at the end of a round; the next count starts a new round. */
  roundCount: number;
}

export function getRoundPosition(count: number, target: number): RoundPosition {
  const roundNumber = Math.max(Math.ceil(count / target), 1);
  return { roundNumber, roundCount: count - (roundNumber - 1) * target };
}
