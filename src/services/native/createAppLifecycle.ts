import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

/** iOS reports `inactive` under a system overlay; Android stays `active`. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => isForegroundState(AppState.currentState),
    subscribe(listener) {
      let wasInForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', state => {
        if (isForegroundState(state) !== wasInForeground) {
          wasInForeground = !wasInForeground;
          listener(wasInForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
