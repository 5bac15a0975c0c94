// adhan solves for an altitude with one Newton step. That diverges, by minutes to hours, when the
// Sun only just reaches the altitude, so on those days the crossing is found by bisection instead.
import type { Coordinates } from '../location/types';
import type { LocalDate } from '../time/types';
import { applyTwilightAngles } from './applyTwilightAngles';
import {
  type AdhanTimes,
  calculateAdhanTimes,
  MOONSIGHTING_HIGH_LATITUDE,
} from './calculateAdhanTimes';
import { calculateSolarPosition } from './calculateSolarPosition';
import { findSolarCrossing } from './findSolarCrossing';
import { getMethod } from './methods';
import { estimateTransit } from './solarDate';
import type { CalculationSettings } from './types';

const HIGH_LATITUDE = 48;
/** Beyond this latitude the Sun can graze the horizon itself. */
const SUBPOLAR_LATITUDE = 64;
const GRAZING_MARGIN_DEGREES = 2;
/** The depression of the Sun's centre at sunrise and sunset: refraction plus its radius. */
const HORIZON_ANGLE = 50 / 60;

/** The night limits count from sunrise and sunset, so they move with them. */
function refineHorizonTimes(limits: AdhanTimes, coordinates: Coordinates): AdhanTimes {
  const sunrise = findSolarCrossing(limits.dhuhr, -1, coordinates, HORIZON_ANGLE) ?? limits.sunrise;
  const sunset = findSolarCrossing(limits.dhuhr, 1, coordinates, HORIZON_ANGLE) ?? limits.sunset;
  return {
    fajr: limits.fajr + sunrise - limits.sunrise,
    sunrise,
    dhuhr: limits.dhuhr,
    sunset,
    maghrib: sunset,
    isha: limits.isha + sunset - limits.sunset,
  };
}

/** Every time but Asr, without offsets. The Sun must rise and set at `coordinates`. */
export function calculateUnroundedTimes(
  solarDate: LocalDate,
  coordinates: Coordinates,
  settings: CalculationSettings,
): AdhanTimes {
  const method = getMethod(settings.method);
  const { lat, lon } = coordinates;
  const { declination } = calculateSolarPosition(estimateTransit(solarDate, lon), lon);
  const maxDepression = 90 - Math.abs(lat + declination);
  const angles = [method.fajrAngle, method.ishaAngle, method.maghribAngle].filter(
    angle => angle !== undefined,
  );
  const needsRule = Math.abs(lat) > HIGH_LATITUDE || angles.some(angle => angle > maxDepression);
  const isSubpolar = Math.abs(lat) > SUBPOLAR_LATITUDE;
  const needsBisection =
    isSubpolar || angles.some(angle => Math.abs(angle - maxDepression) < GRAZING_MARGIN_DEGREES);

  const times = calculateAdhanTimes(solarDate, coordinates, {
    method: settings.method,
    highLat: needsRule ? settings.highLat : 'middleOfTheNight',
    limitsOnly: needsBisection,
  });
  if (!needsBisection) {
    return times;
  }
  const limits = isSubpolar ? refineHorizonTimes(times, coordinates) : times;
  const ignoresAngles =
    settings.method === 'MoonsightingCommittee' && lat >= MOONSIGHTING_HIGH_LATITUDE;
  return ignoresAngles ? limits : applyTwilightAngles(limits, coordinates, method);
}
