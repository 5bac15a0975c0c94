import { useLocale } from './useLocale';
import { useSetting } from './useSetting';

export interface VisibleLayers {
  showTranslit: boolean;
  showTranslation: boolean;
}

/** The Latin-script layers are off in the Arabic interface until the reader turns them on. */
export function useVisibleLayers(): VisibleLayers {
  const isShownByDefault = useLocale().language === 'en';
  return {
    showTranslit: useSetting('showTranslit') ?? isShownByDefault,
    showTranslation: useSetting('showTranslation') ?? isShownByDefault,
  };
}
