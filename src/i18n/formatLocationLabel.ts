import type { TFunction } from 'i18next';
import type { Location } from '../domain/location/types';

export function formatLocationLabel(t: TFunction, location: Location): string {
  return location.label ?? t('location.unlabelled');
}
