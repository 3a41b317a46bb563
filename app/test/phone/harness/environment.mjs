import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import {tsImport} from 'tsx/esm/api';

const server = tsImport('../../../../server/test/world.ts', import.meta.url);

/** Loads the real server outside Jest's sandbox, where React Native's globals can't reach it. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.createWorld = (await server).createWorld;
  }
}
