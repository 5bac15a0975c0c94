import type { ProgramId } from '../content/types';

// A link is a React Navigation path: route names, then parameters as a query string.

export const TODAY_LINK = 'Tabs/Today';

export function createProgramLink(programId: ProgramId): string {
  return `Program?programId=${programId}`;
}

export function createDuaLink(duaId: string): string {
  return `DuaDetail?duaId=${duaId}`;
}
