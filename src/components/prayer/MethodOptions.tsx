import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../content/cities/getCountryName';
import { getCustomaryMethod } from '../../domain/prayer/getCustomaryMethod';
import { getMethod, METHOD_IDS, type MethodId } from '../../domain/prayer/methods';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useRuntime';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { RadioRow } from '../ui/RadioRow';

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

/** Every method. The one in use and the one that is customary in the user's country come first. */
export function MethodOptions(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { device } = useServices();
  const selectedId = useSetting('method');
  const updateSettings = useUpdateSettings();
  const countryCode = useActiveLocation()?.countryCode ?? device.getCountryCode();
  const customaryId = getCustomaryMethod(countryCode)?.method;
  // The order is fixed at mount, so that a row does not move when it is selected.
  const [methodIds] = useState(() => [
    ...new Set([selectedId, customaryId ?? selectedId, ...METHOD_IDS]),
  ]);
  return (
    <ListCard role="radiogroup">
      {methodIds.map(method => {
        const isCustomary = method === customaryId;
        const description = describeMethod(t, method);
        return (
          <RadioRow
            key={method}
            title={t(`prayer.methods.${method}`)}
            subtitle={
              isCustomary
                ? `${t('prayer.customaryIn', { country: getCountryName(countryCode, language) })}\n${description}`
                : description
            }
            trailing={isCustomary ? <Icon name="map-marker-star-outline" color="goldText" /> : null}
            isSelected={method === selectedId}
            onSelect={() => updateSettings({ method })}
          />
        );
      })}
    </ListCard>
  );
}
