/** `tick` marks one count; `success` marks a reached target. */
export type HapticKind = 'tick' | 'success';

export interface Haptics {
  trigger(kind: HapticKind): void;
}
