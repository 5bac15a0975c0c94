import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { useColors } from '../../theme';

interface ArcRingProps {
  size: number;
  /** From 0 to 1. */
  fraction: number;
}

const STROKE_WIDTH = 6;

/** A track that fills clockwise from the top, for use inside an `Svg` of `size`. */
export function ArcRing({ size, fraction }: ArcRingProps): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <>
      <Circle {...circle} stroke={colors.border} />
      {fraction > 0 && (
        <Circle
          {...circle}
          stroke={colors.gold}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </>
  );
}
