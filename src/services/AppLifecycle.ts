import type { Unsubscribe } from './types';

/** A system overlay, such as the notification shade or Control Centre, counts as foreground. */
export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls `listener` only when the value changes. */
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}
