import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/preferences';
import { ar } from './locales/ar';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const instances: Partial<Record<Language, i18n>> = {};

function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation: language === 'ar' ? ar : en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, so that a headless task needs no global language state. */
export function getI18n(language: Language): i18n {
  return (instances[language] ??= createI18n(language));
}
