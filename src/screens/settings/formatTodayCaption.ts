import type { TFunction } from 'i18next';
import type { Location } from '../../domain/location/types';

/** Names the location that the previewed times belong to. */
export function formatTodayCaption(t: TFunction, { label }: Location): string {
  return label ? t('settings.todayInCity', { city: label }) : t('settings.todayAtLocation');
}
