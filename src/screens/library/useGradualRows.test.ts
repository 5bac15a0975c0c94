import { act, renderHook } from '@testing-library/react-native';
import { useGradualRows } from './useGradualRows';

/** The rows of each render, as strings, while `previousRows` is replaced by `rows`. */
function listRenders(previousRows, rows) {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useGradualRows, { initialProps: previousRows });
  const runTimers = () =>
    Array.from({ length: 20 }, () => {
      act(() => jest.runOnlyPendingTimers());
      return result.current.join('');
    });
  runTimers();
  rerender(rows);
  return [...new Set(runTimers())];
}

test('replaces one row per render, from the top', () => {
  expect(listRenders([...'abc'], [...'xy'])).toEqual(['xbc', 'xyc', 'xy']);
});

test('never shows a row twice', () => {
  expect(listRenders([...'abc'], [...'cab'])).toEqual(['cb', 'ca', 'cab']);
});

test('ends with every row of a long list', () => {
  expect(listRenders([...'a'], [...'abcdefghijklmnop']).at(-1)).toBe('abcdefghijklmnop');
});
