import type { TFunction } from 'i18next';

export function formatHijriOffset(t: TFunction, dayOffset: number): string {
  if (dayOffset === 0) {
    return t('settings.hijri.none');
  }
  const key = dayOffset > 0 ? 'settings.hijri.forward' : 'settings.hijri.back';
  return t(key, { count: Math.abs(dayOffset) });
}
