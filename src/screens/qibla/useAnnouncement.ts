import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_MS = 700;

/**
 * Has the screen reader speak the latest `message` once `changeKey` has stopped changing. A live
 * region would speak every degree, and exists only on Android.
 */
export function useAnnouncement(message: string, changeKey: string): void {
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  useEffect(() => {
    const timeoutId = setTimeout(() => announceMessage(), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [changeKey]);
}
