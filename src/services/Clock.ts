import type { Instant } from '../domain/time/types';
import type { Unsubscribe } from './types';

export interface Clock {
  now(): Instant;
  /** Calls `listener` about once a second until unsubscribed. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}
