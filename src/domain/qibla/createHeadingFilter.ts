import { classifyAccuracy } from './classifyAccuracy';
import { calculateTurn, normalizeDegrees } from './degrees';
import type { CompassReading, HeadingSample } from './types';

export const FILTER_INTERVAL_MS = 50;

/** The fraction of the remaining turn that one step covers: a time constant of about 100 ms. */
const SMOOTHING_FACTOR = 0.4;
/** A smaller remaining turn is completed at once, so that the output reaches its input exactly. */
const CONVERGENCE_DEGREES = 0.1;

export interface HeadingFilter {
  setSample(sample: HeadingSample): void;
  setUnavailable(): void;
  /** Moves the output one step toward the latest sample. Call it every `FILTER_INTERVAL_MS`. */
  advanceReading(): CompassReading;
}

function smoothHeading(heading: number, target: number): number {
  const turn = calculateTurn(heading, target);
  return Math.abs(turn) < CONVERGENCE_DEGREES
    ? target
    : normalizeDegrees(heading + turn * SMOOTHING_FACTOR);
}

/**
 * A low-pass filter that advances by time and not by sample, so that it converges at any sensor
 * rate, even after a single sample.
 */
export function createHeadingFilter(): HeadingFilter {
  let input: CompassReading = { status: 'calibrating' };
  let output: CompassReading = input;
  return {
    setSample({ magneticHeading, accuracyDegrees }) {
      input =
        accuracyDegrees === null
          ? { status: 'calibrating' }
          : { status: 'working', magneticHeading, accuracy: classifyAccuracy(accuracyDegrees) };
    },
    setUnavailable() {
      input = { status: 'unavailable' };
    },
    advanceReading() {
      output =
        input.status === 'working' && output.status === 'working'
          ? {
              ...input,
              magneticHeading: smoothHeading(output.magneticHeading, input.magneticHeading),
            }
          : input;
      return output;
    },
  };
}
