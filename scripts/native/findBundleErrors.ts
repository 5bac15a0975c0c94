import type { Bundle } from './compileBundle';

const MAXIMUM_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test)\/|^src\/.*\.test\.tsx?$/;

/** `unlinkedPackages` have native code that is not linked on the bundle's platform. */
export function findBundleErrors(
  { bytecodeBytes, sourcePaths }: Bundle,
  unlinkedPackages: string[],
): string[] {
  const errors = sourcePaths
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `The release bundle contains ${sourcePath}`);
  for (const name of unlinkedPackages) {
    if (sourcePaths.some(sourcePath => sourcePath.startsWith(`node_modules/${name}/`))) {
      errors.push(`The release bundle imports ${name}, which is not linked`);
    }
  }
  if (bytecodeBytes > MAXIMUM_BYTECODE_BYTES) {
    errors.push(`The bytecode is ${bytecodeBytes} bytes; the limit is ${MAXIMUM_BYTECODE_BYTES}`);
  }
  return errors;
}
