import type { HeadingSample } from '../../src/domain/qibla/types';
import type { HeadingListener } from '../../src/services/HeadingSource';
import { createEmitter } from './createEmitter';

export function createFakeHeadingSource() {
  const events = createEmitter<HeadingSample | 'unavailable'>();
  return {
    emit: events.emit,
    getListenerCount: events.getListenerCount,
    subscribe: (listener: HeadingListener) =>
      events.subscribe(event =>
        event === 'unavailable' ? listener.onUnavailable() : listener.onSample(event),
      ),
  };
}
