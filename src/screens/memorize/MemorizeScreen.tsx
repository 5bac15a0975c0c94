import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../components/dua/NotFoundScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findDua } from '../../content';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/types';
import { LayerChips } from './LayerChips';
import { LayersCard } from './LayersCard';
import { RepetitionCounter } from './RepetitionCounter';
import { ResetButton } from './ResetButton';
import { RevealControls } from './RevealControls';

export function MemorizeScreen({ route }: ScreenProps<'Memorize'>): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const dua = findDua(route.params?.duaId);
  useKeepAwake();
  if (!dua) {
    return <NotFoundScreen />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('memorize.title')}
          subtitle={localize(dua, 'title')}
          action={<ResetButton duaId={dua.id} />}
        />
      }
      footer={
        <>
          <RevealControls dua={dua} />
          <RepetitionCounter duaId={dua.id} />
        </>
      }
    >
      <LayerChips dua={dua} />
      <LayersCard dua={dua} />
    </Screen>
  );
}
