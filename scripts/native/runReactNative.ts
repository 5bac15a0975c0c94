import { execFileSync } from 'node:child_process';

export type NativePlatform = 'android' | 'ios';

/** Runs the React Native CLI and returns its standard output. Throws on a non-zero exit code. */
export function runReactNative(command: string, options: Record<string, string> = {}): string {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...optionArguments],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'], maxBuffer: Infinity },
  );
}
