import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../components/counter/useIsShortWindow';
import { ArabicText } from '../../components/ui/ArabicText';
import { Badge } from '../../components/ui/Badge';
import { Text } from '../../components/ui/Text';
import { TranslationText } from '../../components/ui/TranslationText';
import { TranslitText } from '../../components/ui/TranslitText';
import type { Dhikr } from '../../content/types';
import { isLongDhikr } from '../../domain/tasbeeh/isLongDhikr';
import { useLocale } from '../../hooks/useLocale';
import { useVisibleLayers } from '../../hooks/useVisibleLayers';
import { formatSourceRef } from '../../i18n/formatSourceRef';
import { SCREEN_PADDING, spacing, useColors } from '../../theme';
import { TapArea } from './TapArea';

function CitedDhikr({ dhikr }: { dhikr: Dhikr }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const { showTranslit, showTranslation } = useVisibleLayers();
  const isLarge = !useIsShortWindow() && !isLongDhikr(dhikr);
  const citation = [
    `${t('tasbeeh.citedCount', { count: dhikr.citedCount })} ${localize(dhikr, 'occasion')}`,
    ...dhikr.contextRefs.slice(0, 1).map(sourceRef => formatSourceRef(t, sourceRef)),
  ].join(' · ');
  return (
    <>
      <ArabicText size={isLarge ? 42 : 25}>{dhikr.arabic}</ArabicText>
      {showTranslit && <TranslitText>{dhikr.translit}</TranslitText>}
      {showTranslation && (
        <TranslationText color="textSecondary">{dhikr.translation}</TranslationText>
      )}
      <View style={styles.citation}>
        <Badge tone="gold" icon="book-open-variant" label={citation} />
      </View>
    </>
  );
}

/** The text above the counter; `dhikr` is undefined for the free count. */
export function DhikrText({ dhikr }: { dhikr: Dhikr | undefined }): ReactElement {
  const { t } = useTranslation();
  const { border } = useColors();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // A line at the edge shows that the text continues below it.
  const isOverflowing = contentHeight > viewportHeight;
  return (
    <ScrollView
      persistentScrollbar
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setContentHeight(height)}
      style={[styles.viewport, isOverflowing && { borderColor: border }]}
      contentContainerStyle={styles.content}
    >
      <TapArea style={styles.area}>
        {dhikr ? (
          <CitedDhikr dhikr={dhikr} />
        ) : (
          <>
            <Text variant="title" isCentered>
              {t('tasbeeh.free.title')}
            </Text>
            <Text color="textSecondary" isCentered>
              {t('tasbeeh.free.message')}
            </Text>
          </>
        )}
      </TapArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { borderBottomWidth: 1, borderColor: 'transparent' },
  content: { flexGrow: 1 },
  area: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.xs,
    userSelect: 'none',
  },
  citation: { alignItems: 'center', marginTop: spacing.sm },
});
