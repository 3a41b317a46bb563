// What iOS 27, Xcode 27 and the App Store ask of the project, as far as its text shows.
import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import plist from 'plist';
import {nativeLibraries} from './libraries.mjs';
import {packageFolder, read, xcodeFiles} from './tools.mjs';

const OLDEST_TARGET = 15;

/** Apple refuses an app that links one of these without its text, even if it is never called. */
const USAGE_TEXTS = {
  NSLocationWhenInUseUsageDescription: /requestWhenInUseAuthorization/,
  NSLocationAlwaysAndWhenInUseUsageDescription: /requestAlwaysAuthorization/,
  NSCameraUsageDescription: /AVCaptureDevice|UIImagePickerControllerSourceTypeCamera/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSContactsUsageDescription: /CNContactStore/,
  NSMicrophoneUsageDescription: /requestRecordPermission/,
  NSMotionUsageDescription: /CMMotionActivityManager/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

const SCENE_DUTIES = {
  'make the window from the scene': /UIWindow\(windowScene:/,
  'give the photo picker its window': /appDelegate\.window = window/,
  'pass on the link that starts the app': /launchOptions: launchOptions\(from: connectionOptions\)/,
  'pass on carpool:// links': /openURLContexts \w+:[^}]+RCTLinkingManager/,
  'pass on https links': /continue \w+: NSUserActivity[^}]+RCTLinkingManager/,
};

const readInfo = () => plist.parse(read('ios/Carpool/Info.plist'));

export function checkSceneLifeCycle() {
  const scenes = readInfo().UIApplicationSceneManifest?.UISceneConfigurations;
  const delegate = scenes?.UIWindowSceneSessionRoleApplication?.[0]?.UISceneDelegateClassName;
  assert(delegate, 'Info.plist names no scene delegate, so iOS 27 would end the app at launch');
  const name = delegate.replace('$(PRODUCT_MODULE_NAME).', '');
  const sources = xcodeFiles('PBXSourcesBuildPhase').map(read);
  const source = sources.find(text => text.includes(`class ${name}:`));
  assert(source, `Xcode compiles no ${name}`);
  for (const [duty, code] of Object.entries(SCENE_DUTIES)) {
    assert(code.test(source), `${name} doesn't ${duty}`);
  }
  assert(!sources.some(text => text.includes('UIWindow(frame:')), 'a window has no scene');
  return `${name} makes the window and takes links`;
}

export function checkDeploymentTargets() {
  const project = read('ios/Carpool.xcodeproj/project.pbxproj');
  for (const [, target] of project.matchAll(/IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g)) {
    assert(parseFloat(target) >= OLDEST_TARGET, `Xcode 27 refuses the project's iOS ${target}`);
  }
  assert(
    /pods_project\.targets[\s\S]+'IPHONEOS_DEPLOYMENT_TARGET'\] =/.test(read('ios/Podfile')),
    "the Podfile doesn't raise the targets of resource bundles",
  );
  return `the app and its pods ask for iOS ${OLDEST_TARGET} or later`;
}

/** react-native-permissions compiles only the handlers that the Podfile names. */
function linkedSources() {
  const [, named] = read('ios/Podfile').match(/setup_permissions\((.*)\)/);
  const isLeftOut = file => {
    const handler = file.match(/RNPermissionHandler(\w+)\./)?.[1];
    return handler && !named.includes(`'${handler}'`);
  };
  return nativeLibraries('ios')
    .map(packageFolder)
    .flatMap(folder => readdirSync(folder, {recursive: true}).map(file => join(folder, file)))
    .filter(file => /\.(mm?|swift)$/.test(file) && !isLeftOut(file))
    .map(read);
}

export function checkUsageTexts() {
  const info = readInfo();
  const sources = linkedSources();
  const needed = Object.keys(USAGE_TEXTS).filter(key =>
    sources.some(source => USAGE_TEXTS[key].test(source)),
  );
  const missing = needed.filter(key => !info[key]);
  assert(missing.length === 0, `Info.plist lacks ${missing.join(', ')}`);
  assert(
    !info.NSLocationAlwaysUsageDescription,
    'NSLocationAlwaysUsageDescription makes geolocation ask to track in the background',
  );
  return `${needed.length} for the calls that the libraries link`;
}
