import { findFaults } from '../../test/content/findFaults';
import { findDua, getProgram, getPrograms, type Dua, type ProgramId } from '.';

function findStepFaults(check: (dua: Dua | undefined, count: number) => boolean) {
  return findFaults(getPrograms(), ({ steps }) =>
    steps.filter(step => !check(findDua(step.duaId), step.count)).map(step => step.duaId),
  );
}

test('each of the five programs exists once', () => {
  const ids = getPrograms().map(program => program.id);
  expect(ids.sort()).toEqual(['after-prayer', 'evening', 'morning', 'sleep', 'waking']);
});

test('each step names a dua', () => {
  expect(findStepFaults(dua => dua !== undefined)).toEqual([]);
});

test('no step is graded daif', () => {
  expect(findStepFaults(dua => dua?.grade !== 'daif')).toEqual([]);
});

test('the count of each step is 1 or the citedCount of its dua', () => {
  expect(findStepFaults((dua, count) => count === 1 || count === dua?.citedCount)).toEqual([]);
});

test('no program repeats a dua', () => {
  const faults = findFaults(getPrograms(), ({ steps }) =>
    steps.map(step => step.duaId).filter((id, index, ids) => ids.indexOf(id) !== index),
  );
  expect(faults).toEqual([]);
});

test.each<[ProgramId, RegExp]>([
  ['evening', /^(?:اللهم (?:بك |إني |ما )?)?أصبح/],
  ['morning', /^(?:اللهم (?:بك |إني |ما )?)?أمس/],
])('no step of %s opens with the wording for the other time of day', (programId, opening) => {
  const steps = getProgram(programId).steps;
  expect(steps.filter(step => opening.test(findDua(step.duaId)?.arabicPlain ?? ''))).toEqual([]);
});

test('each intro note has three paragraphs: selection, omissions and counts', () => {
  const notes = getPrograms().flatMap(program => [program.introNote, program.introNoteArabic]);
  expect(notes.filter(note => note.split('\n\n').length !== 3)).toEqual([]);
});
