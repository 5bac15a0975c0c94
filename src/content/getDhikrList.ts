import type { Dhikr } from './types';

export function getDhikrList(): Dhikr[] {
  return require('./dhikr.json');
}
