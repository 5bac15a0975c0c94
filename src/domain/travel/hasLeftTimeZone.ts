import type { Location } from '../location/types';
import type { Instant, TimeZone } from '../time/types';
import { haveSameOffset } from '../time/zone';

/**
 * True when the device has moved to an offset that is neither the location's nor the one it had
 * when the location was accepted. The second condition lets a fresh fix end the wait near a border.
 */
export function hasLeftTimeZone(location: Location, deviceTz: TimeZone, now: Instant): boolean {
  return (
    !haveSameOffset(now, location.tz, deviceTz) && !haveSameOffset(now, location.deviceTz, deviceTz)
  );
}
