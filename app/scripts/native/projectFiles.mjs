import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import {appFolder, read, xcodeFiles} from './tools.mjs';

const SOURCE_FOLDERS = ['android/app/src', 'ios/Carpool', 'ios/Carpool.xcodeproj'];
const PROPERTY_LIST = /\.(plist|xcprivacy|entitlements)$/;
const XML = /\.(xml|storyboard|xcscheme)$/;

function checkSyntax(file) {
  if (file.endsWith('.json')) return JSON.parse(read(file));
  const verdict = XMLValidator.validate(read(file));
  assert(verdict === true, `${file}:${verdict.err?.line}: ${verdict.err?.msg}`);
  if (PROPERTY_LIST.test(file)) plist.parse(read(file));
}

/** Xcode would build without a font and silently draw the system's in its place. */
function checkXcodeProject() {
  const resources = xcodeFiles('PBXResourcesBuildPhase');
  for (const file of resources) assert(existsSync(file), `Xcode refers to a missing ${file}`);

  const {UIAppFonts} = plist.parse(read('ios/Carpool/Info.plist'));
  const fonts = readdirSync(join(appFolder, 'src/assets/fonts'));
  for (const font of fonts.filter(name => name.endsWith('.ttf'))) {
    assert(UIAppFonts.includes(font), `Info.plist doesn't list ${font}`);
    assert(
      resources.some(file => basename(file) === font),
      `Xcode doesn't copy ${font}`,
    );
  }
}

function checkGradlePaths() {
  for (const file of ['settings.gradle', 'build.gradle', 'app/build.gradle']) {
    for (const [path] of read(`android/${file}`).matchAll(/node_modules\/[\w@./-]+/g)) {
      assert(existsSync(join(appFolder, '..', path)), `${file} refers to a missing ${path}`);
    }
  }
}

export function checkProjectFiles() {
  const files = SOURCE_FOLDERS.flatMap(folder =>
    readdirSync(join(appFolder, folder), {recursive: true}).map(file => join(folder, file)),
  ).filter(file => XML.test(file) || PROPERTY_LIST.test(file) || file.endsWith('.json'));
  files.forEach(checkSyntax);
  checkXcodeProject();
  checkGradlePaths();
  return `${files.length} files and the Xcode project parse`;
}
