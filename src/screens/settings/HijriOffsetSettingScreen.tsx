import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { RadioRow } from '../../components/ui/RadioRow';
import { Text } from '../../components/ui/Text';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useToday } from '../../hooks/usePrayerDay';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { formatDate, formatHijriDate } from '../../i18n/formatDate';
import { MAX_HIJRI_OFFSET_DAYS } from '../../store/records/settingsRecord';
import { Footnote } from './Footnote';
import { formatHijriOffset } from './formatHijriOffset';
import { PreviewCard } from './PreviewCard';
import { SettingLayout } from './SettingLayout';

const DAY_OFFSETS = Array.from(
  { length: 2 * MAX_HIJRI_OFFSET_DAYS + 1 },
  (_, index) => index - MAX_HIJRI_OFFSET_DAYS,
);

export function HijriOffsetSettingScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday(useActiveLocation());
  const selectedOffset = useSetting('hijriOffset');
  const updateSettings = useUpdateSettings();
  const hijriDate = formatHijriDate(t, today, selectedOffset);
  return (
    <SettingLayout title={t('settings.hijri.title')} description={t('settings.hijri.description')}>
      {hijriDate ? (
        <PreviewCard caption={formatDate(t, today)}>
          <Text variant="title" color="onGradient" scale={1} isCentered>
            {hijriDate}
          </Text>
        </PreviewCard>
      ) : null}
      <ListCard role="radiogroup">
        {DAY_OFFSETS.map(hijriOffset => (
          <RadioRow
            key={hijriOffset}
            title={formatHijriOffset(t, hijriOffset)}
            subtitle={formatHijriDate(t, today, hijriOffset) ?? undefined}
            isSelected={hijriOffset === selectedOffset}
            onSelect={() => updateSettings({ hijriOffset })}
          />
        ))}
      </ListCard>
      <Footnote>{t('settings.hijri.footnote')}</Footnote>
    </SettingLayout>
  );
}
