import { KEY_TERMINATOR } from '../../content/cities/types';

/** The first of a city's `latinKeys` with a capital initial: `cairo|alqahirah|` gives `Cairo`. */
export function deriveCityName(latinKeys: string): string {
  return latinKeys.charAt(0).toUpperCase() + latinKeys.slice(1, latinKeys.indexOf(KEY_TERMINATOR));
}
