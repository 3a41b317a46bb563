import assert from 'node:assert/strict';
import {readFile, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {packageFolder, run, runReactNative} from './tools.mjs';

const BYTECODE_LIMIT = 7_000_000;
const HERMES_COMPILERS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const BROWSER_ONLY = /react-native-web[\\/]|[\\/]react-dom[\\/]|app[\\/]src[\\/].*\.web\.tsx?$/;

const megabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

/** Makes the release bundle and its bytecode with the flags that Xcode and Gradle use. */
export async function checkBundle(platform, scratch) {
  const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map(end =>
    join(scratch, `${platform}.${end}`),
  );
  await runReactNative('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${join(scratch, `${platform}-assets`)}`,
  ]);
  const {sources} = JSON.parse(await readFile(map, 'utf8'));
  const stray = sources.find(source => BROWSER_ONLY.test(source));
  assert(!stray, `the bundle holds browser code: ${stray}`);

  const hermesc = join(
    packageFolder('hermes-compiler'),
    'hermesc',
    HERMES_COMPILERS[process.platform],
  );
  await run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, bundle]);
  const {size} = await stat(bytecode);
  const summary = `${megabytes(size)} of Hermes bytecode (limit ${megabytes(BYTECODE_LIMIT)})`;
  assert(size <= BYTECODE_LIMIT, summary);
  return `${sources.length} modules, ${megabytes((await stat(bundle)).size)} of JavaScript, ${summary}`;
}
