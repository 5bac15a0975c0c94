import { estimateDurationMinutes } from './estimateDurationMinutes';

test.each([
  [1, 1],
  [45, 1],
  [46, 2],
])('two words said %i times take %i minutes', (count, expected) => {
  const program = { steps: [{ duaId: 'tasbih', count }] };

  expect(estimateDurationMinutes(program, () => ({ arabic: 'سبحان الله' }))).toBe(expected);
});
