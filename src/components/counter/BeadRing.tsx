import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { getRoundPosition } from '../../domain/tasbeeh/getRoundPosition';
import { useColors } from '../../theme';
import { BEAD_ORBIT_RATIO, layOutBeads, type Bead } from './layOutBeads';

interface BeadRingProps {
  size: number;
  count: number;
  target?: number;
}

const FREE_BEAD_COUNT = 33;
const CURRENT_BEAD_SCALE = 1.35;

/** One path for many beads, so that a ring of 100 is not 100 native views. */
function toPath(beads: Bead[]): string {
  return beads
    .map(
      ({ x, y, radius: r }) =>
        `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`,
    )
    .join('');
}

/** One bead per count of the round. Without a target, only the current bead is lit. */
export function BeadRing({ size, count, target }: BeadRingProps): ReactElement {
  const colors = useColors();
  const beads = layOutBeads(target ?? FREE_BEAD_COUNT, size);
  const { roundCount } = getRoundPosition(count, beads.length);
  const currentBead = beads[roundCount - 1];
  return (
    <>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={size * BEAD_ORBIT_RATIO}
        fill="none"
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Path d={toPath(beads)} fill={colors.border} />
      {target && currentBead ? (
        <Path d={toPath(beads.slice(0, roundCount))} fill={colors.gold} />
      ) : null}
      {currentBead && (
        <Circle
          cx={currentBead.x}
          cy={currentBead.y}
          r={currentBead.radius * CURRENT_BEAD_SCALE}
          fill={colors.goldMark}
        />
      )}
    </>
  );
}
