import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LanguageContext } from '../../hooks/useLocale';
import { useRecord } from '../../hooks/useRecord';
import { useRuntime } from '../../hooks/useRuntime';
import { getI18n } from '../../i18n/getI18n';
import { getLanguage } from '../../tasks/getLanguage';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const runtime = useRuntime();
  const { DirectionView } = runtime.services.views;
  const language = useRecord('settings', () => getLanguage(runtime));
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <LanguageContext value={language}>
        <DirectionView direction={language === 'ar' ? 'rtl' : 'ltr'} isFlexible>
          {children}
        </DirectionView>
      </LanguageContext>
    </I18nextProvider>
  );
}
