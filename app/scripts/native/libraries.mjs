import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {appFolder, packageFolder, runReactNative} from './tools.mjs';

const readManifest = folder => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

/** The dependencies that ship native code, judged by their files and not by autolinking. */
export function nativeLibraries(platform) {
  const hasNativeCode = folder =>
    platform === 'ios'
      ? readdirSync(folder).some(file => file.endsWith('.podspec'))
      : existsSync(join(folder, 'android'));
  return Object.keys(readManifest(appFolder).dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(packageFolder(name)),
  );
}

export async function checkAutolinking(platform) {
  const config = JSON.parse(await runReactNative('cli.js', ['config', '--platform', platform]));
  assert(config.project[platform], `no ${platform} project was found`);
  const libraries = nativeLibraries(platform);
  const missing = libraries.filter(name => !config.dependencies[name]?.platforms[platform]);
  assert(missing.length === 0, `not linked: ${missing.join(', ')}`);
  return `${libraries.length} libraries`;
}

export async function checkCodegen(platform, scratch) {
  const output = join(scratch, `${platform}-codegen`);
  const args = ['--path', appFolder, '--targetPlatform', platform, '--outputPath', output];
  await runReactNative('scripts/generate-codegen-artifacts.js', args);
  const files = readdirSync(output, {recursive: true});
  const specs = nativeLibraries(platform)
    .map(name => readManifest(packageFolder(name)).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  const missing = specs.filter(spec => !files.some(file => file.includes(spec)));
  assert(missing.length === 0, `nothing was generated for: ${missing.join(', ')}`);
  return `${specs.length} specs`;
}
