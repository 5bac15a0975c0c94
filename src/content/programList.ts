import type { Program, ProgramId } from './types';

export function getPrograms(): Program[] {
  return require('./programs.json');
}

export function getProgram(id: ProgramId): Program {
  const program = getPrograms().find(candidate => candidate.id === id);
  if (!program) {
    throw new Error(`programs.json has no program with id "${id}"`);
  }
  return program;
}
