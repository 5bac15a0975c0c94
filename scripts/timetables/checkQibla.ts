import { magvar } from 'magvar';

import { calculateDeclination } from '../../src/domain/qibla/calculateDeclination';
import { calculateQiblaBearing } from '../../src/domain/qibla/calculateQiblaBearing';
import { calculateTurn } from '../../src/domain/qibla/degrees';
import { toUtcMidnight } from '../../src/domain/time/localDate';
import type { CheckResult, QiblaReference } from './referenceTypes';

/** Two values that are each rounded to 0.01° can differ by 0.01°. */
const TOLERANCE_DEGREES = 0.011;

interface Comparison {
  name: string;
  actual: number;
  expected: number;
}

function calculateError({ actual, expected }: Comparison): number {
  return Math.abs(calculateTurn(actual, expected));
}

function summarizeComparisons(name: string, comparisons: Comparison[]): CheckResult {
  const maxError = Math.max(...comparisons.map(calculateError));
  return {
    name,
    summary: `${comparisons.length} angles, max error ${maxError.toFixed(4)}°`,
    // The negated comparison also fails NaN.
    failures: comparisons
      .filter(comparison => !(calculateError(comparison) <= TOLERANCE_DEGREES))
      .map(
        failure => `${failure.name}: expected ${failure.expected}°, received ${failure.actual}°`,
      ),
  };
}

export function checkQibla({
  declinationDate,
  cities,
  wmmTestValues,
}: QiblaReference): CheckResult[] {
  const bearings = cities.map(({ name, latitude, longitude, bearing }) => ({
    name,
    actual: calculateQiblaBearing({ lat: latitude, lon: longitude }),
    expected: bearing,
  }));
  const declinations = cities.map(({ name, latitude, longitude, declination }) => ({
    name,
    actual: calculateDeclination({ lat: latitude, lon: longitude }, toUtcMidnight(declinationDate)),
    expected: declination,
  }));
  // These points are above sea level, which `calculateDeclination` assumes, so they test magvar.
  const modelPoints = wmmTestValues.map(point => ({
    name: `${point.latitude}, ${point.longitude} in ${point.decimalYear}`,
    actual: magvar(point.latitude, point.longitude, point.altitudeKm, point.decimalYear),
    expected: point.declination,
  }));
  return [
    summarizeComparisons('Qibla bearings', bearings),
    summarizeComparisons('Declinations', declinations),
    summarizeComparisons('World Magnetic Model test points', modelPoints),
  ];
}
