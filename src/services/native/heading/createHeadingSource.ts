import CompassHeading from 'react-native-compass-heading';
import type { HeadingSource } from '../../HeadingSource';

/** `kCLHeadingFilterNone`: a still phone keeps emitting, so silence means that there is no compass. */
const NO_HEADING_FILTER = -1;
const FIRST_SAMPLE_TIMEOUT_MS = 4000;

interface CompassEvent {
  heading: number;
  /** Degrees; negative while the compass is uncalibrated. */
  accuracy: number;
}

/**
 * iOS. Core Location's heading is tilt compensated. The library serves one subscriber at a time,
 * and patches/ removes its location prompt.
 */
export function createHeadingSource(): HeadingSource {
  return {
    subscribe(listener) {
      const timeoutId = setTimeout(() => listener.onUnavailable(), FIRST_SAMPLE_TIMEOUT_MS);
      CompassHeading.start(NO_HEADING_FILTER, ({ heading, accuracy }: CompassEvent) => {
        clearTimeout(timeoutId);
        // Core Location marks an invalid heading with a negative value.
        listener.onSample({
          magneticHeading: Math.max(heading, 0) % 360,
          accuracyDegrees: heading < 0 || accuracy < 0 ? null : accuracy,
        });
      });
      return () => {
        clearTimeout(timeoutId);
        CompassHeading.stop();
      };
    },
  };
}
