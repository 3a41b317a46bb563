import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import {tsImport} from 'tsx/esm/api';
import {buildBundle} from '../../../scripts/native/bundles.mjs';

let server;

async function createWorld() {
  server ??= await tsImport('../../../../server/test/world.ts', import.meta.url);
  return server.createWorld();
}

/** The server and Metro run outside Jest's sandbox, where React Native's globals can't reach them. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, {createWorld, buildBundle});
  }

  async teardown() {
    await server?.closeIdleDatabases();
    await super.teardown();
  }
}
