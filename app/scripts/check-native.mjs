// Checks the phone builds as far as that can be done without Xcode or the Android SDK.
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAndroidWindow} from './native/android.mjs';
import {checkBundle} from './native/bundles.mjs';
import {checkDeploymentTargets, checkSceneLifeCycle, checkUsageTexts} from './native/ios.mjs';
import {checkAutolinking, checkCodegen} from './native/libraries.mjs';
import {checkProjectFiles} from './native/projectFiles.mjs';
import {checkPhoneSource} from './native/source.mjs';

const scratch = await mkdtemp(join(tmpdir(), 'carpool-native-'));
const checks = [
  ['project files', checkProjectFiles],
  ['ios scene', checkSceneLifeCycle],
  ['ios deployment targets', checkDeploymentTargets],
  ['ios usage texts', checkUsageTexts],
  ['android window', checkAndroidWindow],
  ['phone source', checkPhoneSource],
  ...['ios', 'android'].flatMap(platform => [
    [`${platform} autolinking`, () => checkAutolinking(platform)],
    [`${platform} codegen`, () => checkCodegen(platform, scratch)],
    [`${platform} bundle`, () => checkBundle(platform, scratch)],
  ]),
];

for (const [name, check] of checks) {
  try {
    console.log(`ok    ${name}: ${await check()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}
await rm(scratch, {recursive: true});
