import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsrOptions } from '../../components/prayer/AsrOptions';
import { MethodOptions } from '../../components/prayer/MethodOptions';
import { Button } from '../../components/ui/Button';
import { SectionTitle } from '../../components/ui/SectionTitle';
import type { ScreenProps } from '../../navigation/types';
import { StepLayout } from './StepLayout';

export function MethodStepScreen({ navigation }: ScreenProps<'MethodStep'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StepLayout
      step="method"
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('LocationStep')} />
      }
    >
      <SectionTitle>{t('prayer.asrTitle')}</SectionTitle>
      <AsrOptions />
      <SectionTitle>{t('prayer.methodTitle')}</SectionTitle>
      <MethodOptions />
    </StepLayout>
  );
}
