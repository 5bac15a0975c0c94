import type { ReactElement } from 'react';
import { TranslationText } from '../../components/ui/TranslationText';
import { TranslitText } from '../../components/ui/TranslitText';
import type { DivineName } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useRuntime';
import { useVisibleLayers } from '../../hooks/useVisibleLayers';
import { useTextScales } from '../../theme';

/** The transliteration and English meaning. Only the Arabic interface lets the reader hide them. */
export function LatinLayers({ name }: { name: DivineName }): ReactElement {
  const { DirectionView } = useServices().views;
  const { showTranslit, showTranslation } = useVisibleLayers();
  const isEnglish = useLocale().language === 'en';
  const { interfaceScale } = useTextScales();
  return (
    <DirectionView direction="ltr">
      {(isEnglish || showTranslit) && (
        <TranslitText isCentered={false} scale={interfaceScale * 1.2}>
          {name.translit}
        </TranslitText>
      )}
      {(isEnglish || showTranslation) && (
        <TranslationText
          variant="secondary"
          color="textSecondary"
          isCentered={false}
          scale={interfaceScale}
        >
          {name.meaning}
        </TranslationText>
      )}
    </DirectionView>
  );
}
