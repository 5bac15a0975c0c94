import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/counter/ChipRow';
import { Chip } from '../../components/ui/Chip';
import { getDhikrList } from '../../content';
import { useLocale } from '../../hooks/useLocale';
import { FREE_COUNT_ID } from '../../tasks/tasbeeh';

interface DhikrChipsProps {
  selectionId: string;
  /** Not called for the chip that is already selected. */
  onChange(selectionId: string): void;
}

export function DhikrChips({ selectionId, onChange }: DhikrChipsProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const options = [
    { id: FREE_COUNT_ID, label: t('tasbeeh.free.title') },
    ...getDhikrList().map(dhikr => ({ id: dhikr.id, label: localize(dhikr, 'name') })),
  ];
  return (
    <ChipRow role="radiogroup" aria-label={t('tasbeeh.choices')}>
      {options.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          label={label}
          isSelected={id === selectionId}
          onPress={() => id !== selectionId && onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
