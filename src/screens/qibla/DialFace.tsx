import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { StarOutline } from '../../components/ui/StarOutline';
import { RADIANS_PER_DEGREE } from '../../domain/location/angles';
import { useColors } from '../../theme';
import { DIAL_CENTER, DIAL_VIEW_BOX, RING_RADIUS } from './dialGeometry';

const TICK_RADIUS = RING_RADIUS - 8;
const STAR_RADIUS = 78;
const NEEDLE_PATH = 'M0 -88l11 30l-11 -7l-11 7z';

function createTickPath(stepDegrees: number, length: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const angle = index * stepDegrees * RADIANS_PER_DEGREE;
    const [x, y] = [Math.sin(angle), Math.cos(angle)];
    return `M${(x * TICK_RADIUS).toFixed(2)} ${(y * TICK_RADIUS).toFixed(2)}l${(-x * length).toFixed(2)} ${(-y * length).toFixed(2)}`;
  }).join('');
}

interface DialFaceProps {
  /** Where the needle points. Null omits it. */
  bearing: number | null;
}

/** The rotating part of the compass, drawn north up. It fills its parent. */
export function DialFace({ bearing }: DialFaceProps): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <G transform={`translate(${DIAL_CENTER} ${DIAL_CENTER})`}>
        <Path d={createTickPath(5, 6)} stroke={colors.outline} />
        <Path d={createTickPath(30, 12)} stroke={colors.text} strokeWidth={1.5} />
        <StarOutline center={0} radius={STAR_RADIUS} stroke={colors.primaryFaint} />
        {bearing !== null && (
          <Path d={NEEDLE_PATH} fill={colors.goldText} transform={`rotate(${bearing})`} />
        )}
      </G>
    </Svg>
  );
}
