import assert from 'node:assert/strict';
import {read} from './tools.mjs';

/** Sheets and screens lift themselves over the keyboard, and take Back in JavaScript. */
export function checkAndroidWindow() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert(
    /^edgeToEdgeEnabled=true$/m.test(read('android/gradle.properties')),
    'without edgeToEdgeEnabled, Android before 15 would also shrink the window for the keyboard',
  );
  assert(
    manifest.includes('android:windowSoftInputMode="adjustResize"'),
    'without adjustResize, Android would also pan the window for the keyboard',
  );
  assert(
    !manifest.includes('android:enableOnBackInvokedCallback="true"'),
    'with enableOnBackInvokedCallback, Back never reaches JavaScript on Android 15',
  );
  return 'the keyboard and Back are left to the app';
}
