import {platform, WINDOW, type Run} from '../harness/phone';

const emitter = {addListener() {}, removeListeners() {}};
const display = {...WINDOW, scale: 3, fontScale: 1};

/** React Native's own native modules, by name. */
export function systemModules({phone, link, emit}: Run) {
  const links = {
    ...emitter,
    getInitialURL: async () => link ?? null,
    canOpenURL: async () => true,
    openURL: async (url: string) => void phone.opened.push(url),
    openSettings: async () => void phone.opened.push('settings'),
  };
  const shared = {
    AppState: {
      ...emitter,
      getConstants: () => ({initialAppState: phone.appState}),
      getCurrentAppState: (answer: (state: object) => void) => answer({app_state: phone.appState}),
    },
    DeviceInfo: {getConstants: () => ({Dimensions: {window: display, screen: display}})},
    PlatformConstants: {
      getConstants: () => ({
        reactNativeVersion: {major: 0, minor: 86, patch: 0},
        ...(platform === 'ios' ? {osVersion: '27.0', interfaceIdiom: 'phone'} : {Version: 36}),
      }),
    },
  };
  const ios = {
    LinkingManager: links,
    ActionSheetManager: {
      showShareActionSheetWithOptions(
        {message, url}: {message?: string; url?: string},
        _failed: unknown,
        done: (completed: boolean) => void,
      ) {
        phone.shared.push([message, url].filter(Boolean).join('\n'));
        done(true);
      },
    },
  };
  const android = {
    IntentAndroid: links,
    ShareModule: {
      async share({message}: {message: string}) {
        phone.shared.push(message);
        return {action: 'sharedAction'};
      },
    },
    DeviceEventManager: {
      invokeDefaultBackPressHandler() {
        phone.appState = 'background';
        emit('appStateDidChange', {app_state: 'background'});
      },
    },
  };
  return {...shared, ...{ios, android}[platform]};
}
