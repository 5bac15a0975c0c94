import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SchoolOptions } from '../../components/prayer/SchoolOptions';
import { Button } from '../../components/ui/Button';
import type { School } from '../../domain/prayer/types';
import { useUpdateSettings } from '../../hooks/useSetting';
import type { ScreenProps } from '../../navigation/types';
import { StepLayout } from './StepLayout';

export function SchoolStepScreen({ navigation }: ScreenProps<'SchoolStep'>): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [selectedSchool, setSelectedSchool] = useState<School | null>(null);

  function continueWithSchool(school: School | null): void {
    updateSettings({ school, asr: school === 'hanafi' ? 'hanafi' : 'standard' });
    navigation.navigate('MethodStep');
  }

  return (
    <StepLayout
      step="school"
      onSkip={() => continueWithSchool(null)}
      footer={
        <Button label={t('common.continue')} onPress={() => continueWithSchool(selectedSchool)} />
      }
    >
      <SchoolOptions selectedSchool={selectedSchool} onSelect={setSelectedSchool} />
    </StepLayout>
  );
}
