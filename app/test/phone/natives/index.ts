import {SERVER, type Run} from '../harness/phone';
import {dateDialogs} from './dateDialogs';
import {networking} from './http';
import {notifee} from './notifications';
import {geolocation, imagePicker, permissions} from './permissions';
import {webSockets} from './socket';
import {asyncStorage, keychain} from './storage';
import {systemModules} from './system';

function netInfo({phone, listen}: Run) {
  const state = () => ({type: phone.online ? 'wifi' : 'none', isConnected: phone.online});
  return {
    configure() {},
    fetch: async () => state(),
    addEventListener(listener: (latest: object) => void) {
      setTimeout(() => listener(state()));
      return listen('connectivity', () => listener(state()));
    },
  };
}

/** Puts this phone under the app. Libraries that keep nothing stay as jest.setup.js mocks them. */
export function installNatives(run: Run) {
  const {phone} = run;
  jest.doMock('@notifee/react-native', () => notifee(run));
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage(phone));
  jest.doMock('@react-native-community/geolocation', () => geolocation(phone));
  jest.doMock('@react-native-community/netinfo', () => netInfo(run));
  jest.doMock('react-native-config', () => ({API_URL: SERVER}));
  jest.doMock('react-native-image-crop-picker', () => imagePicker(phone));
  jest.doMock('react-native-keychain', () => keychain(phone));
  jest.doMock('react-native-permissions', () => permissions(phone));

  // React Native's preset replaces these two whole, but they run well over their native modules.
  jest.dontMock('react-native/Libraries/AppState/AppState');
  jest.dontMock('react-native/Libraries/Linking/Linking');
  const {NativeModules, AccessibilityInfo} = require('react-native');
  Object.assign(NativeModules, systemModules(run), dateDialogs(), {
    Networking: networking(run),
    WebSocketModule: webSockets(run),
  });
  AccessibilityInfo.announceForAccessibility = (text: string) => phone.announced.push(text);
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
  require('react-native/Libraries/Core/setUpXHR');
}
