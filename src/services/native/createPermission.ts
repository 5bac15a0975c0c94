import { Platform } from 'react-native';
import { RESULTS, type PermissionStatus } from 'react-native-permissions';
import type { PermissionState } from '../types';

export interface Permission {
  getState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

/** Resolves with the statuses of alternative permissions, any one of which is sufficient. */
type StatusQuery = () => Promise<PermissionStatus[]>;

function toPermissionState(statuses: PermissionStatus[]): PermissionState {
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.DENIED) ? 'requestable' : 'blocked';
}

/**
 * Wraps a check and a request of react-native-permissions. On Android only a request can report
 * `blocked`, so that result is retained until a grant or the next request.
 */
export function createPermission(check: StatusQuery, request: StatusQuery): Permission {
  let isBlockedOnAndroid = false;
  return {
    async getState() {
      const state = toPermissionState(await check());
      if (state === 'granted') {
        isBlockedOnAndroid = false;
      }
      return isBlockedOnAndroid ? 'blocked' : state;
    },
    async request() {
      const state = toPermissionState(await request());
      isBlockedOnAndroid = Platform.OS === 'android' && state === 'blocked';
      return state;
    },
  };
}
