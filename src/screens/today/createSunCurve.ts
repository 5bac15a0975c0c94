import type { Coordinates } from '../../domain/location/types';
import { calculateSolarAltitude } from '../../domain/prayer/calculateSolarAltitude';
import type { PrayerDay } from '../../domain/prayer/types';
import type { Instant } from '../../domain/time/types';
import { DAY_MS } from '../../domain/time/units';

export interface CurvePoint {
  /** 0 to 1 across the 24 hours around Dhuhr. */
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

/** The sun's true altitude over a day, scaled so that the horizon is always in view. */
export function createSunCurve(day: PrayerDay, coordinates: Coordinates): SunCurve {
  const start = day.times.dhuhr - DAY_MS / 2;
  const instants = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => start + (index * DAY_MS) / SEGMENT_COUNT,
  );
  // The sine of the altitude is a smooth wave even where the sun passes overhead.
  const getHeight = (instant: Instant): number =>
    Math.sin((calculateSolarAltitude(instant, coordinates) * Math.PI) / 180);
  const extremes = [0, getHeight(start), getHeight(day.times.dhuhr), getHeight(start + DAY_MS)];
  const top = Math.max(...extremes);
  const range = top - Math.min(...extremes);

  function getPoint(instant: Instant): CurvePoint {
    const x = Math.min(Math.max((instant - start) / DAY_MS, 0), 1);
    return { x, y: (top - getHeight(start + x * DAY_MS)) / range, instant };
  }

  return { samples: instants.map(getPoint), horizonY: top / range, getPoint };
}
