import type { ComponentType, ReactNode } from 'react';
import type { ClockTime } from '../domain/time/types';

export interface GradientProps {
  colors: readonly [string, string];
  /** `diagonal` runs from the top left to the bottom right. */
  orientation: 'diagonal' | 'vertical';
}

export interface TimePickerProps {
  value: ClockTime;
  uses24HourClock: boolean;
  language: string;
  isDark: boolean;
  accessibilityLabel: string;
  onChange(value: ClockTime): void;
  /** Called when a picker that is a dialog closes, with or without a change. */
  onDismiss(): void;
}

export interface DirectionViewProps {
  direction: 'ltr' | 'rtl';
  /** Fills the parent instead of wrapping the content. */
  isFlexible?: boolean;
  children: ReactNode;
}

/** Views whose implementation depends on the renderer. */
export interface PlatformViews {
  /** A childless layer that fills its parent. */
  Gradient: ComponentType<GradientProps>;
  /** Shown for as long as it is mounted: inline on iOS, as a dialog on Android. */
  TimePicker: ComponentType<TimePickerProps>;
  /** Sets the layout direction of its subtree, with no restart. */
  DirectionView: ComponentType<DirectionViewProps>;
}
