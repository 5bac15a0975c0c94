import type { ComponentType } from 'react';
import { ArabicText } from '../../components/ui/ArabicText';
import { TranslationText } from '../../components/ui/TranslationText';
import { TranslitText } from '../../components/ui/TranslitText';
import type { TextLayer } from '../../domain/preferences';

export const LAYER_COMPONENTS: Record<TextLayer, ComponentType<{ children: string }>> = {
  arabic: ArabicText,
  translit: TranslitText,
  translation: TranslationText,
};
