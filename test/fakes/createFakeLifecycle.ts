import { createEmitter } from './createEmitter';

export function createFakeLifecycle() {
  let isInForeground = true;
  const changes = createEmitter<boolean>();
  return {
    isInForeground: () => isInForeground,
    subscribe: changes.subscribe,
    setInForeground(value: boolean) {
      isInForeground = value;
      changes.emit(value);
    },
  };
}
