import type { School } from '../domain/prayer/types';
import { useSetting } from './useSetting';

/** Hanafi counts apply until the user chooses a school. */
export function useSchool(): School {
  return useSetting('school') ?? 'hanafi';
}
