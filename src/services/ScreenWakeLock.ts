export interface ScreenWakeLock {
  setKeepAwake(shouldKeepAwake: boolean): void;
}
