import type { Coordinates } from '../../domain/location/types';
import { calculateSolarAltitude } from '../../domain/prayer/calculateSolarAltitude';
import type { PrayerDay } from '../../domain/prayer/types';
import type { Instant } from '../../domain/time/types';
import { HOUR_MS } from '../../domain/time/units';

export interface CurvePoint {
  /** 0 to 1 across the drawn hours. */
  x: number;
  /** 0 at the top to 1 at the bottom. */
  y: number;
  instant: Instant;
}

export interface SunCurve {
  samples: CurvePoint[];
  horizonY: number;
  getPoint(instant: Instant): CurvePoint;
}

const SEGMENT_COUNT = 48;
const MARGIN_MS = 2.5 * HOUR_MS;

/** The sun's true altitude from before Fajr to after Isha, scaled so that the horizon is always in view. */
export function createSunCurve(day: PrayerDay, coordinates: Coordinates): SunCurve {
  const start = day.times.fajr - MARGIN_MS;
  const duration = day.times.isha + MARGIN_MS - start;
  const instants = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => start + (index * duration) / SEGMENT_COUNT,
  );
  // The sine of the altitude is a smooth wave even where the sun passes overhead.
  const getHeight = (instant: Instant): number =>
    Math.sin((calculateSolarAltitude(instant, coordinates) * Math.PI) / 180);
  const heights = [0, ...instants.map(getHeight)];
  const top = Math.max(...heights);
  const range = top - Math.min(...heights);

  function getPoint(instant: Instant): CurvePoint {
    const x = Math.min(Math.max((instant - start) / duration, 0), 1);
    return { x, y: (top - getHeight(start + x * duration)) / range, instant };
  }

  return { samples: instants.map(getPoint), horizonY: top / range, getPoint };
}
