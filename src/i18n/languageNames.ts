import type { Language } from '../domain/preferences';

/** Each language in its own script, whatever the interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };
