import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dua } from '../../content/types';
import { useVisibleLayers } from '../../hooks/useVisibleLayers';
import { spacing } from '../../theme';
import { ArabicText } from '../ui/ArabicText';
import { StarDivider } from '../ui/StarDivider';
import { TranslationText } from '../ui/TranslationText';
import { TranslitText } from '../ui/TranslitText';

interface DuaTextProps {
  dua: Pick<Dua, 'arabic' | 'translit' | 'translation'>;
}

/** The Arabic, then the layers that the reader has on. */
export const DuaText = memo(function DuaTextLayers({ dua }: DuaTextProps): ReactElement {
  const { showTranslit, showTranslation } = useVisibleLayers();
  return (
    <View style={styles.layers}>
      <ArabicText>{dua.arabic}</ArabicText>
      {(showTranslit || showTranslation) && <StarDivider />}
      {showTranslit && <TranslitText>{dua.translit}</TranslitText>}
      {showTranslation && <TranslationText>{dua.translation}</TranslationText>}
    </View>
  );
});

const styles = StyleSheet.create({ layers: { gap: spacing.md } });
