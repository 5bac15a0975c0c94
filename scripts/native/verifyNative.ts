/** Runs every release build step that needs no SDK: autolinking, codegen, Metro and hermesc. */
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { compileBundle } from './compileBundle';
import { findBundleErrors } from './findBundleErrors';
import { runReactNative, type NativePlatform } from './runReactNative';

const PLATFORMS: NativePlatform[] = ['android', 'ios'];

/** Every other native dependency must be linked on both platforms. */
const EXPECTED_UNLINKED_PACKAGES: Record<NativePlatform, string[]> = {
  android: ['react-native-compass-heading'],
  ios: ['react-native-sensors', 'react-native-share'],
};

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<NativePlatform, object | null> }>;
}

function listNativePackages(): string[] {
  return Object.keys(packageJson.dependencies).filter(name =>
    existsSync(`node_modules/${name}/android/build.gradle`),
  );
}

function findLinkingErrors(platform: NativePlatform, config: AutolinkingConfig): string[] {
  return listNativePackages().flatMap(name => {
    const isLinked = Boolean(config.dependencies[name]?.platforms[platform]);
    const shouldBeLinked = !EXPECTED_UNLINKED_PACKAGES[platform].includes(name);
    return isLinked === shouldBeLinked ? [] : [`${name} must ${isLinked ? 'not ' : ''}be linked`];
  });
}

/** Runs codegen and checks that it generated a header for each linked package with a spec. */
function findCodegenErrors(platform: NativePlatform, outputPath: string): string[] {
  runReactNative('codegen', { platform, outputPath });
  const generatedPaths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
  return listNativePackages()
    .filter(name => !EXPECTED_UNLINKED_PACKAGES[platform].includes(name))
    .flatMap(name => {
      const manifest = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
      const specName: string | undefined = manifest.codegenConfig?.name;
      const isMissing = specName && !generatedPaths.some(file => file.includes(specName));
      return isMissing ? [`Codegen produced no ${specName} for ${name}`] : [];
    });
}

function verifyPlatform(platform: NativePlatform, config: AutolinkingConfig): string[] {
  const outputDirectory = path.join('build', 'native', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const bundle = compileBundle(platform, 'index.js', outputDirectory);
  const linkedCount = Object.values(config.dependencies).filter(
    dependency => dependency.platforms[platform],
  ).length;
  console.log(
    `${platform}: ${(bundle.bytecodeBytes / 1e6).toFixed(2)} MB of bytecode,`,
    `${bundle.sourcePaths.length} modules, ${linkedCount} linked packages`,
  );
  return [
    ...findBundleErrors(bundle, EXPECTED_UNLINKED_PACKAGES[platform]),
    ...findLinkingErrors(platform, config),
    ...findCodegenErrors(platform, path.join(outputDirectory, 'codegen')),
  ].map(error => `${platform}: ${error}`);
}

const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
const errors = PLATFORMS.flatMap(platform => verifyPlatform(platform, config));
errors.forEach(error => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
