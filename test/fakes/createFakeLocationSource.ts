import type { Coordinates } from '../../src/domain/location/types';
import { rejectAfterTimeout } from '../../src/tasks/rejectAfterTimeout';
import { createFakePermission } from './createFakePermission';

export function createFakeLocationSource(position: Coordinates) {
  const permission = createFakePermission('requestable');
  const source = {
    permission,
    /** Null makes every request fail. */
    position: position as Coordinates | null,
    delayMs: 0,
    getPermissionState: permission.getState,
    requestPermission: permission.request,
    async getCurrentPosition(timeoutMs: number) {
      if (source.delayMs > 0) {
        const delay = new Promise(resolve => setTimeout(resolve, source.delayMs));
        await rejectAfterTimeout(delay, timeoutMs);
      }
      if (!source.position) {
        throw new Error('No position is available');
      }
      return { lat: source.position.lat, lon: source.position.lon };
    },
  };
  return source;
}
