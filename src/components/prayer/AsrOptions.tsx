import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ASR_METHODS } from '../../domain/prayer/types';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { ListCard } from '../ui/ListCard';
import { RadioRow } from '../ui/RadioRow';

export function AsrOptions(): ReactElement {
  const { t } = useTranslation();
  const selectedAsr = useSetting('asr');
  const updateSettings = useUpdateSettings();
  return (
    <ListCard role="radiogroup">
      {ASR_METHODS.map(asr => (
        <RadioRow
          key={asr}
          title={t(`prayer.asrMethods.${asr}.name`)}
          subtitle={t(`prayer.asrMethods.${asr}.description`)}
          isSelected={asr === selectedAsr}
          onSelect={() => updateSettings({ asr })}
        />
      ))}
    </ListCard>
  );
}
