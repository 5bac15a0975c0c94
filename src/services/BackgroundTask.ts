/** Periodic work that the system runs at its own discretion. */
export interface BackgroundTask {
  /** Idempotent: a later call replaces `task`. */
  start(task: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}
