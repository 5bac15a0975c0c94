import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/ui/Touchable';
import type { Program } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { ProgramBanner } from './ProgramBanner';
import { useProgramSubtitle } from './useProgramSubtitle';

export function ProgramCard({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useLocale().localize(program, 'title');
  const subtitle = useProgramSubtitle(program);
  return (
    <Touchable
      label={`${title}${t('common.listSeparator')}${subtitle}`}
      onPress={() => navigation.navigate('Program', { programId: program.id })}
    >
      <ProgramBanner program={program} subtitle={subtitle} />
    </Touchable>
  );
}
