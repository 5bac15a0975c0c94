import type { ReactElement } from 'react';
import { NotFoundScreen } from '../../components/dua/NotFoundScreen';
import { getPrograms } from '../../content';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { ScreenProps } from '../../navigation/types';
import { ProgramFlow } from './ProgramFlow';

export function ProgramScreen({ route }: ScreenProps<'Program'>): ReactElement {
  useKeepAwake();
  const program = getPrograms().find(({ id }) => id === route.params?.programId);
  // A pressed reminder changes `programId` on the open route; the key returns to the intro note.
  return program ? <ProgramFlow key={program.id} program={program} /> : <NotFoundScreen />;
}
