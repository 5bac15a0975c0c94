import type { Coordinates } from '../domain/location/types';
import type { PermissionState } from './types';

export interface LocationSource {
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves with a fresh fix and never prompts. Rejects if none arrives within `timeoutMs`. */
  getCurrentPosition(timeoutMs: number): Promise<Coordinates>;
}
