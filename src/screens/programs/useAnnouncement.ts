import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` to a screen reader, whose focus stays on the counter when the page changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
