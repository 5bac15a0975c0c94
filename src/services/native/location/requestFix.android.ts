import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';

/** `enableHighAccuracy` selects the provider: false for network, true for GPS. */
const HIGH_ACCURACY_OPTIONS = [false, true];

/**
 * Asks both providers at once and takes the first fix. The network provider is fast but silent
 * offline; GPS works offline but fails at once without the precise location permission.
 */
export function requestFix(timeoutMs: number, maximumAgeMs: number): Promise<GeolocationResponse> {
  let timeoutId: ReturnType<typeof setTimeout>;
  return new Promise<GeolocationResponse>((resolve, reject) => {
    // After a SecurityException the library calls neither callback.
    timeoutId = setTimeout(
      () => reject(new Error(`No location fix within ${timeoutMs} ms`)),
      timeoutMs,
    );
    let failureCount = 0;
    for (const enableHighAccuracy of HIGH_ACCURACY_OPTIONS) {
      Geolocation.getCurrentPosition(
        resolve,
        error => {
          failureCount += 1;
          if (failureCount === HIGH_ACCURACY_OPTIONS.length) {
            reject(new Error(error.message));
          }
        },
        // The default `maximumAge` is infinite.
        { enableHighAccuracy, timeout: timeoutMs, maximumAge: maximumAgeMs },
      );
    }
  }).finally(() => clearTimeout(timeoutId));
}
