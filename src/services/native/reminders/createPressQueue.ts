import type { Notification } from '@notifee/react-native';
import type { Unsubscribe } from '../../types';

export interface PressQueue {
  /** Ignores a delivery that has already been added. */
  add(notification: Notification | undefined): void;
  subscribe(listener: (link: string) => void): Unsubscribe;
}

/** Holds the links of pressed notifications until there is a subscriber. */
export function createPressQueue(): PressQueue {
  const listeners = new Set<(link: string) => void>();
  const seenDeliveryKeys = new Set<unknown>();
  const pendingLinks: string[] = [];

  function flushLinks(): void {
    if (listeners.size > 0) {
      for (const link of pendingLinks.splice(0)) {
        listeners.forEach(listener => listener(link));
      }
    }
  }

  return {
    add(notification) {
      const { link, deliveryKey } = notification?.data ?? {};
      if (typeof link === 'string' && !seenDeliveryKeys.has(deliveryKey)) {
        seenDeliveryKeys.add(deliveryKey);
        pendingLinks.push(link);
        flushLinks();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      flushLinks();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
