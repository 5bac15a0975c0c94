import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';

/**
 * iOS. Core Location first replays its cached fix, whatever its age, and `getCurrentPosition` would
 * return that one. This watches until the first fix that is younger than `maximumAgeMs`.
 */
export function requestFix(timeoutMs: number, maximumAgeMs: number): Promise<GeolocationResponse> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => rejectWith(`No location fix within ${timeoutMs} ms`),
      timeoutMs,
    );
    const watchId = Geolocation.watchPosition(
      fix => {
        if (Date.now() - fix.timestamp <= maximumAgeMs) {
          stopWatching();
          resolve(fix);
        }
      },
      error => {
        // Other errors are transient: Core Location keeps trying.
        if (error.code === error.PERMISSION_DENIED) {
          rejectWith(error.message);
        }
      },
      // The default filter of 100 m would suppress a fresh fix near the cached one.
      { enableHighAccuracy: false, distanceFilter: 0 },
    );

    function stopWatching(): void {
      clearTimeout(timeoutId);
      Geolocation.clearWatch(watchId);
    }

    function rejectWith(message: string): void {
      stopWatching();
      reject(new Error(message));
    }
  });
}
