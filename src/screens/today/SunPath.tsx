import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { GRADIENT_CARD_PADDING } from '../../components/ui/GradientCard';
import type { Coordinates } from '../../domain/location/types';
import { PRAYERS, type PrayerDay } from '../../domain/prayer/types';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useLocale } from '../../hooks/useLocale';
import { SCREEN_PADDING, useColors } from '../../theme';
import { createSunCurve, type CurvePoint } from './createSunCurve';

interface SunPathProps {
  day: PrayerDay;
  location: Coordinates;
}

const HEIGHT = 84;
const HALO_RADIUS = 12;

/** The day's arc with a dot for each prayer. Time runs in the reading direction. */
export function SunPath({ day, location }: SunPathProps): ReactElement {
  const colors = useColors();
  const { isRtl } = useLocale();
  const width = useWindowDimensions().width - 2 * (SCREEN_PADDING + GRADIENT_CARD_PADDING);
  const now = useDeviceState(state => state.now);
  const curve = useMemo(() => createSunCurve(day, location), [day, location]);

  const toY = (y: number): number => HALO_RADIUS + y * (HEIGHT - 2 * HALO_RADIUS);
  const toCenter = ({ x, y }: CurvePoint): { cx: number; cy: number } => ({
    cx: HALO_RADIUS + (isRtl ? 1 - x : x) * (width - 2 * HALO_RADIUS),
    cy: toY(y),
  });
  const toPolyline = (points: CurvePoint[]): string =>
    points
      .map(toCenter)
      .map(({ cx, cy }) => `${cx},${cy}`)
      .join(' ');
  const sun = curve.getPoint(now);
  const elapsed = [...curve.samples.filter(point => point.instant < now), sun];
  const horizonY = toY(curve.horizonY);

  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT} fill="none">
        <Line
          x1={0}
          x2={width}
          y1={horizonY}
          y2={horizonY}
          stroke={colors.onGradient}
          opacity={0.25}
        />
        <Polyline
          points={toPolyline(curve.samples)}
          stroke={colors.onGradient}
          strokeWidth={1.5}
          opacity={0.35}
        />
        <Polyline
          points={toPolyline(elapsed)}
          stroke={colors.gold}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {PRAYERS.map(prayer => (
          <Circle
            key={prayer}
            {...toCenter(curve.getPoint(day.times[prayer]))}
            r={3.5}
            fill={day.times[prayer] <= now ? colors.gold : colors.onGradient}
          />
        ))}
        <Circle {...toCenter(sun)} r={HALO_RADIUS} fill={colors.onGradientGold} opacity={0.25} />
        <Circle {...toCenter(sun)} r={6.5} fill={colors.onGradientGold} />
      </Svg>
    </View>
  );
}
