import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {existsSync, readFileSync} from 'node:fs';
import xcode from 'xcode';
import {NODE_FLAGS} from '../../../scripts/node-flags.mjs';

export const appFolder = fileURLToPath(new URL('../..', import.meta.url));

export const read = path => readFileSync(resolve(appFolder, path), 'utf8');

/** The paths of the files in one of the Xcode target's build phases. */
export function xcodeFiles(phase) {
  const project = xcode.project(join(appFolder, 'ios/Carpool.xcodeproj/project.pbxproj'));
  const {objects} = project.parseSync().hash.project;
  const {files} = Object.values(objects[phase]).find(entry => entry.files);
  return files.map(({value}) => {
    const {path} = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return join(appFolder, 'ios', path.replace(/^"|"$/g, ''));
  });
}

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
  run(process.execPath, [...NODE_FLAGS, join(packageFolder('react-native'), script), ...args]);
