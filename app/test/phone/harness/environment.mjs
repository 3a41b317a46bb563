import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import {tsImport} from 'tsx/esm/api';
import {buildBundle} from '../../../scripts/native/bundles.mjs';

/** The next file starts sooner than this, and Jest ends a worker that outstays half a second. */
const KEEP_DATABASES_MS = 100;

let server;
let closing;

async function createWorld() {
  server ??= await tsImport('../../../../server/test/world.ts', import.meta.url);
  return server.createWorld();
}

/** The server and Metro run outside Jest's sandbox, where React Native's globals can't reach them. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    clearTimeout(closing);
    await super.setup();
    Object.assign(this.global, {createWorld, buildBundle});
  }

  async teardown() {
    await super.teardown();
    closing = setTimeout(() => server?.closeIdleDatabases(), KEEP_DATABASES_MS);
  }
}
