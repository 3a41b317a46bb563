import {SERVER, WINDOW} from '../harness/phone';

/** An object whose other methods all do nothing. */
export const lenient = (known: object = {}): object =>
  new Proxy(known, {
    get: (target, name) =>
      name in target || typeof name === 'symbol' || name === 'then'
        ? Reflect.get(target, name)
        : () => ({}),
  });

const constants = (values: object) => ({...values, getConstants: () => values});
const answers = (value: unknown) => async () => value;
const display = {...WINDOW, scale: 3, fontScale: 1};
const links = {getInitialURL: answers(null)};

/** What a newly installed app hears from the native modules that it asks on its way to Welcome. */
const FRESH_INSTALL: Record<string, object | null> = {
  AppState: constants({initialAppState: 'active'}),
  Appearance: {getColorScheme: () => 'light'},
  DeviceInfo: constants({Dimensions: {window: display, screen: display}}),
  IntentAndroid: links,
  LinkingManager: links,
  NativeMicrotasksCxx: {queueMicrotask},
  NativePerformanceCxx: null,
  // With no answer, each flag takes its default.
  NativeReactNativeFeatureFlagsCxx: new Proxy({}, {has: () => true, get: () => () => null}),
  NotifeeApiModule: {getInitialNotification: answers(null)},
  PlatformConstants: constants({
    osVersion: '27.0',
    Version: 36,
    reactNativeVersion: {major: 0, minor: 86},
  }),
  RNAsyncStorage: {legacy_multiGet: answers([]), legacy_multiSet: answers(undefined)},
  RNCConfigModule: {getConfig: () => ({config: {API_URL: SERVER}})},
  RNCNetInfo: {getCurrentState: answers({type: 'wifi', isConnected: true})},
  RNCSafeAreaContext: constants({
    initialWindowMetrics: {
      frame: {x: 0, y: 0, ...WINDOW},
      insets: {top: 59, right: 0, bottom: 34, left: 0},
    },
  }),
  RNKeychainManager: {getGenericPasswordForOptions: answers(false)},
  SourceCode: constants({scriptURL: 'file:///main.jsbundle'}),
};

export const nativeModules = (extra: Record<string, object>) =>
  new Proxy(
    {...FRESH_INSTALL, ...extra},
    {get: (known, name: string) => (known[name] === null ? null : lenient(known[name]))},
  );
