import { findBundleErrors } from './findBundleErrors';

function findErrors({ bytecodeBytes = 7_000_000, sourcePath = 'src/App.tsx' }) {
  return findBundleErrors({ bytecodeBytes, sourcePaths: [sourcePath] }, ['react-native-sensors']);
}

test('accepts a bundle at the size limit', () => {
  expect(findErrors({})).toEqual([]);
});

test('rejects a bundle one byte above the size limit', () => {
  expect(findErrors({ bytecodeBytes: 7_000_001 })).toEqual([expect.stringContaining('7000001')]);
});

test.each(['dev/index.tsx', 'test/fakes/createFakeClock.ts', 'src/App.test.tsx'])(
  'rejects a bundle that contains %s',
  sourcePath => {
    expect(findErrors({ sourcePath })).toEqual([expect.stringContaining(sourcePath)]);
  },
);

test("accepts a library's own dev directory", () => {
  expect(findErrors({ sourcePath: 'node_modules/library/dev/index.js' })).toEqual([]);
});

test('rejects an import of a package that is not linked', () => {
  expect(findErrors({ sourcePath: 'node_modules/react-native-sensors/index.js' })).toEqual([
    expect.stringContaining('not linked'),
  ]);
});
