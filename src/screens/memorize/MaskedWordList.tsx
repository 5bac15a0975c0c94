import { Fragment, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dua } from '../../content/types';
import { AYAH_MARKER } from '../../domain/memorize/splitWords';
import type { TextLayer } from '../../domain/preferences';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { MaskedWord } from './MaskedWord';
import { useLayerState } from './useLayerState';

export interface MaskedWordListProps {
  dua: Dua;
  /** The masked layer of `dua`. */
  layer: TextLayer;
  /** Receives the first hidden word. */
  nextWordRef: Ref<View>;
}

/** A layer with its first `revealedCount` words shown. A screen reader gets only those words. */
export function MaskedWordList({ dua, layer, nextWordRef }: MaskedWordListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { words, revealedCount } = useLayerState(dua);
  const textLanguage = layer === 'arabic' ? 'ar' : 'en';
  const revealedText = words
    .slice(0, revealedCount)
    .map(word => word.text)
    .join(' ');
  return (
    <View
      accessible
      role="group"
      aria-label={
        revealedText || t('memorize.hiddenLayer', { layer: t(`memorize.layers.${layer}`) })
      }
      accessibilityLanguage={revealedText ? textLanguage : language}
      style={styles.words}
    >
      {words.map((word, index) => {
        const isNext = index === revealedCount;
        const hiddenState = isNext ? 'next' : 'hidden';
        return (
          <Fragment key={index}>
            <MaskedWord
              ref={isNext ? nextWordRef : undefined}
              layer={layer}
              text={word.text}
              state={index < revealedCount ? 'revealed' : hiddenState}
            />
            {word.endsAyah && <MaskedWord layer={layer} text={AYAH_MARKER} state="revealed" />}
            {word.endsPassage && <View style={styles.lineBreak} />}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin makes room for the spaces around the widest word.
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
  },
  lineBreak: { width: '100%' },
});
