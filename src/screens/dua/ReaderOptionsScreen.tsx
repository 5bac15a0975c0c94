import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DuaText } from '../../components/dua/DuaText';
import { Card } from '../../components/ui/Card';
import { ListCard } from '../../components/ui/ListCard';
import { Sheet } from '../../components/ui/Sheet';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { findDua } from '../../content';
import { useUpdateSettings } from '../../hooks/useSetting';
import { useVisibleLayers } from '../../hooks/useVisibleLayers';
import { TextSizePicker } from './TextSizePicker';

const SAMPLE_DUA_ID = 'rabbi-zidni-ilma';

export function ReaderOptionsScreen(): ReactElement {
  const { t } = useTranslation();
  const layers = useVisibleLayers();
  const updateSettings = useUpdateSettings();
  const sampleDua = findDua(SAMPLE_DUA_ID);
  return (
    <Sheet title={t('dua.options.title')}>
      {sampleDua && (
        <Card>
          <DuaText dua={sampleDua} />
        </Card>
      )}
      <TextSizePicker />
      <ListCard>
        <SwitchRow
          title={t('dua.options.translit')}
          isOn={layers.showTranslit}
          onChange={showTranslit => updateSettings({ showTranslit })}
        />
        <SwitchRow
          title={t('dua.options.translation')}
          isOn={layers.showTranslation}
          onChange={showTranslation => updateSettings({ showTranslation })}
        />
      </ListCard>
    </Sheet>
  );
}
