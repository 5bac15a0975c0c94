import type { HeadingSample } from '../domain/qibla/types';
import type { Unsubscribe } from './types';

export interface HeadingListener {
  onSample(sample: HeadingSample): void;
  /** The phone has no compass. A later sample revokes this. */
  onUnavailable(): void;
}

export interface HeadingSource {
  subscribe(listener: HeadingListener): Unsubscribe;
}
