import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../content/cities/getCountryName';
import { getMethod, type MethodId } from '../../domain/prayer/methods';
import { useLocale } from '../../hooks/useLocale';
import { useUpdateSettings } from '../../hooks/useSetting';
import { Icon } from '../ui/Icon';
import { RadioRow } from '../ui/RadioRow';

interface MethodRowProps {
  method: MethodId;
  isSelected: boolean;
  /** The user's country, if `method` is customary there. */
  customaryCountryCode: string | null;
}

function describeMethod(t: TFunction, methodId: MethodId): string {
  const method = getMethod(methodId);
  const fajr = method.fajrAngle;
  if (method.ishaAngle !== undefined) {
    return t('prayer.methodAngles', { fajr, isha: method.ishaAngle });
  }
  const description = t('prayer.methodInterval', {
    fajr,
    minutes: String(method.ishaIntervalMinutes),
  });
  return method.ramadanIshaIntervalMinutes
    ? t('prayer.ramadanInterval', { description, minutes: method.ramadanIshaIntervalMinutes })
    : description;
}

/** Memoised, so that a selection renders only the two rows that change. */
export const MethodRow = memo(function MethodRadioRow({
  method,
  isSelected,
  customaryCountryCode,
}: MethodRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const updateSettings = useUpdateSettings();
  const description = describeMethod(t, method);
  const country = customaryCountryCode && getCountryName(customaryCountryCode, language);
  return (
    <RadioRow
      title={t(`prayer.methods.${method}`)}
      subtitle={country ? `${t('prayer.customaryIn', { country })}\n${description}` : description}
      trailing={country ? <Icon name="map-marker-star-outline" color="goldText" /> : null}
      isSelected={isSelected}
      onSelect={() => updateSettings({ method })}
    />
  );
});
