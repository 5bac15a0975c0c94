import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonPair } from '../../components/dua/ButtonPair';
import { NotFoundScreen } from '../../components/dua/NotFoundScreen';
import { ListCard } from '../../components/ui/ListCard';
import { Note } from '../../components/ui/Note';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { findDua } from '../../content';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useRuntime';
import { useVisibleLayers } from '../../hooks/useVisibleLayers';
import type { ScreenProps } from '../../navigation/types';
import { CardImage } from './CardImage';
import { formatCardText, getCardContent } from './getCardContent';
import { useShareAction } from './useShareAction';

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { sharer } = useServices();
  const imageRef = useRef<View>(null);
  const { status, startShare } = useShareAction();
  const [isTranslationOn, setIsTranslationOn] = useState(useVisibleLayers().showTranslation);
  const { duaId } = route.params;
  const dua = findDua(duaId);
  if (!dua) {
    return <NotFoundScreen />;
  }
  const isTranslationOptional = locale.language === 'ar';
  const content = getCardContent(t, locale, dua, isTranslationOn || !isTranslationOptional);

  function shareImage(): void {
    const view = imageRef.current;
    if (view) {
      startShare(() => sharer.shareViewAsImage(view, duaId));
    }
  }

  function shareText(): void {
    startShare(() => sharer.shareText(formatCardText(content)));
  }

  return (
    <Screen
      header={<ScreenHeader dismissal="close" title={t('share.title')} />}
      footer={
        <>
          {status === 'failed' && (
            <Note tone="danger" icon="alert-circle-outline" message={t('share.failure')} />
          )}
          <ButtonPair
            secondary={{ icon: 'text', label: t('share.asText'), onPress: shareText }}
            primary={{
              icon: 'share-variant-outline',
              label: t('share.asImage'),
              isBusy: status === 'sharing',
              onPress: shareImage,
            }}
          />
        </>
      }
    >
      <ScrollBody clears="footer">
        {isTranslationOptional && (
          <ListCard>
            <SwitchRow
              title={t('dua.options.translation')}
              isOn={isTranslationOn}
              onChange={setIsTranslationOn}
            />
          </ListCard>
        )}
        <View style={styles.preview}>
          <CardImage ref={imageRef} content={content} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { flexGrow: 1, justifyContent: 'center' } });
