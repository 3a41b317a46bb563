import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {existsSync} from 'node:fs';

export const appFolder = fileURLToPath(new URL('../..', import.meta.url));

/** Looks on disk, since many packages don't export their package.json. */
export function packageFolder(name) {
  const folders = createRequire(import.meta.url).resolve.paths(name);
  const found = folders.map(folder => join(folder, name)).find(existsSync);
  if (!found) throw new Error(`${name} is not installed.`);
  return found;
}

export async function run(program, args) {
  const {stdout} = await promisify(execFile)(program, args, {cwd: appFolder, maxBuffer: 2 ** 26});
  return stdout;
}

export const runReactNative = (script, args) =>
  run(process.execPath, [join(packageFolder('react-native'), script), ...args]);
