import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useRecord } from '../../hooks/useRecord';
import { useRuntime } from '../../hooks/useRuntime';
import { getI18n } from '../../i18n/getI18n';
import { getLanguage } from '../../tasks/getLanguage';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const runtime = useRuntime();
  const { DirectionView } = runtime.services.views;
  const i18n = getI18n(useRecord('settings', () => getLanguage(runtime)));
  return (
    <I18nextProvider i18n={i18n}>
      <DirectionView direction={i18n.language === 'ar' ? 'rtl' : 'ltr'} isFlexible>
        {children}
      </DirectionView>
    </I18nextProvider>
  );
}
