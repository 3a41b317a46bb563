import assert from 'node:assert/strict';
import {readFile, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {appFolder, packageFolder, run, runReactNative} from './tools.mjs';

export const BYTECODE_LIMIT = 7_000_000;
const HERMES_COMPILERS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const BROWSER_ONLY = /react-native-web[\\/]|[\\/]react-dom[\\/]|app[\\/]src[\\/].*\.web\.tsx?$/;

const megabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

/** Makes the release bundle with the flags that Xcode and Gradle use. */
export async function buildBundle(platform, scratch) {
  const [bundle, map] = ['js', 'map'].map(end => join(scratch, `${platform}.${end}`));
  await runReactNative('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--config=${join(appFolder, 'scripts/native/metro.config.js')}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${join(scratch, `${platform}-assets`)}`,
  ]);
  return {bundle, map};
}

/** Makes the release bundle and its bytecode. */
export async function buildRelease(platform, scratch) {
  const {bundle, map} = await buildBundle(platform, scratch);
  const bytecode = join(scratch, `${platform}.hbc`);
  const {sources} = JSON.parse(await readFile(map, 'utf8'));
  const hermesc = join(
    packageFolder('hermes-compiler'),
    'hermesc',
    HERMES_COMPILERS[process.platform],
  );
  await run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, bundle]);
  return {
    sources,
    scriptSize: (await stat(bundle)).size,
    bytecodeSize: (await stat(bytecode)).size,
  };
}

export async function checkBundle(platform, scratch) {
  const {sources, scriptSize, bytecodeSize} = await buildRelease(platform, scratch);
  const stray = sources.find(source => BROWSER_ONLY.test(source));
  assert(!stray, `the bundle holds browser code: ${stray}`);
  const summary = `${megabytes(bytecodeSize)} of Hermes bytecode (limit ${megabytes(BYTECODE_LIMIT)})`;
  assert(bytecodeSize <= BYTECODE_LIMIT, summary);
  return `${sources.length} modules, ${megabytes(scriptSize)} of JavaScript, ${summary}`;
}
