export interface HeadingSample {
  /** Degrees clockwise from magnetic north, in [0, 360), tilt compensated. */
  magneticHeading: number;
  /** Estimated error in degrees; null while the sensor is uncalibrated. */
  accuracyDegrees: number | null;
}

export type Accuracy = 'good' | 'fair' | 'low';

export type CompassReading =
  | { status: 'calibrating' | 'unavailable' }
  | { status: 'working'; magneticHeading: number; accuracy: Accuracy };
