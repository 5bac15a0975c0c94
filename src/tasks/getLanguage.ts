import { LANGUAGES, type Language } from '../domain/preferences';
import type { Runtime } from './getRuntime';

/** The chosen language, else the first of the phone's that the app has, else English. */
export function getLanguage({ records, services }: Runtime): Language {
  const isSupported = (code: string): code is Language => LANGUAGES.some(l => l === code);
  return (
    records.settings.getValue().language ??
    services.device.getLanguageCodes().find(isSupported) ??
    'en'
  );
}
