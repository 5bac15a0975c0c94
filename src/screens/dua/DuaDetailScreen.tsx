import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '../../components/dua/ButtonPair';
import { DuaText } from '../../components/dua/DuaText';
import { NotFoundScreen } from '../../components/dua/NotFoundScreen';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { findDua } from '../../content';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { ScreenProps } from '../../navigation/types';
import { DuaHeader } from './DuaHeader';
import { DuaTitle } from './DuaTitle';
import { EvidenceCard } from './EvidenceCard';
import { useScrollToExpansion } from './useScrollToExpansion';

export function DuaDetailScreen({ navigation, route }: ScreenProps<'DuaDetail'>): ReactElement {
  const { t } = useTranslation();
  useKeepAwake();
  const { scrollProps, requestScroll } = useScrollToExpansion();
  const { duaId } = route.params;
  const dua = findDua(duaId);
  if (!dua) {
    return <NotFoundScreen />;
  }
  return (
    <Screen
      header={<DuaHeader dua={dua} />}
      footer={
        <ButtonPair
          secondary={{
            icon: 'share-variant-outline',
            label: t('share.title'),
            onPress: () => navigation.navigate('ShareCard', { duaId }),
          }}
          primary={{
            icon: 'head-lightbulb-outline',
            label: t('memorize.title'),
            onPress: () => navigation.navigate('Memorize', { duaId }),
          }}
        />
      }
    >
      {/* The key resets the scroll offset and the note when a link replaces the route's dua. */}
      <ScrollBody key={duaId} clears="footer" {...scrollProps}>
        <DuaTitle dua={dua} />
        <Card>
          <DuaText dua={dua} />
        </Card>
        <EvidenceCard dua={dua} onExpandNote={requestScroll} />
      </ScrollBody>
    </Screen>
  );
}
