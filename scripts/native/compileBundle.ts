import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runReactNative, type NativePlatform } from './runReactNative';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface Bundle {
  bytecodeBytes: number;
  /** Relative to the project root, with forward slashes. */
  sourcePaths: string[];
}

/** Bundles and compiles with the options of the Gradle and Xcode release builds. */
export function compileBundle(
  platform: NativePlatform,
  entryFile: string,
  outputDirectory: string,
): Bundle {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': entryFile,
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(outputDirectory, 'assets'),
  });
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    bytecodeBytes: statSync(bytecodePath).size,
    sourcePaths: sources.map(source => path.relative('.', source).replaceAll(path.sep, '/')),
  };
}
