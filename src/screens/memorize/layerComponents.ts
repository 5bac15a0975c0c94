import type { ComponentType, PropsWithChildren } from 'react';
import { ArabicText } from '../../components/ui/ArabicText';
import { TranslationText } from '../../components/ui/TranslationText';
import { TranslitText } from '../../components/ui/TranslitText';
import type { TextLayer } from '../../domain/preferences';

export const LAYER_COMPONENTS: Record<TextLayer, ComponentType<PropsWithChildren>> = {
  arabic: ArabicText,
  translit: TranslitText,
  translation: TranslationText,
};
