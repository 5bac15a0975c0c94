import { createContext, useContext } from 'react';
import type { Language } from '../domain/preferences';

export interface Locale {
  language: Language;
  direction: 'ltr' | 'rtl';
  isRtl: boolean;
  /** Reads `field` of a content entry, or `<field>Arabic` in the Arabic interface. */
  localize<Entry, Field extends keyof Entry & string>(
    entry: Entry & Partial<Record<`${NoInfer<Field>}Arabic`, string>>,
    field: Field,
  ): Entry[Field];
}

function createLocale(language: Language): Locale {
  const isRtl = language === 'ar';
  return {
    language,
    direction: isRtl ? 'rtl' : 'ltr',
    isRtl,
    localize: (entry, field) => entry[(isRtl ? `${field}Arabic` : field) as typeof field],
  };
}

const ENGLISH = createLocale('en');
const ARABIC = createLocale('ar');

export const LanguageContext = createContext<Language>('en');

/** Every `Text` and `Icon` calls this, so it avoids `useTranslation`, which runs a dozen hooks. */
export function useLocale(): Locale {
  return useContext(LanguageContext) === 'ar' ? ARABIC : ENGLISH;
}
