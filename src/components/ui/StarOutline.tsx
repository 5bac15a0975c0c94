import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface StarOutlineProps {
  center: number;
  radius: number;
  stroke: string;
  strokeWidth?: number;
}

/** The eight-point star as two overlapping squares, for use inside an `Svg`. */
export function StarOutline({
  center,
  radius,
  stroke,
  strokeWidth = 1,
}: StarOutlineProps): ReactElement {
  const side = radius * Math.SQRT2;
  const corner = center - side / 2;
  const square = `M${corner} ${corner}h${side}v${side}h${-side}z`;
  const diamond = `M${center} ${center - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`;
  return <Path d={square + diamond} fill="none" stroke={stroke} strokeWidth={strokeWidth} />;
}
