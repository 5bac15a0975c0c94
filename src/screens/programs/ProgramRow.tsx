import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PROGRAM_ICONS } from '../../components/programs/programIcons';
import { ListRow } from '../../components/ui/ListRow';
import type { Program } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { useProgramSubtitle } from './useProgramSubtitle';

export function ProgramRow({ program }: { program: Program }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={PROGRAM_ICONS[program.id]}
      title={useLocale().localize(program, 'title')}
      subtitle={useProgramSubtitle(program)}
      onPress={() => navigation.navigate('Program', { programId: program.id })}
    />
  );
}
