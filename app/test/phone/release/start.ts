import {createContext, runInContext} from 'node:vm';
import {name as appName} from '../../../app.json';
import {BECOME_HERMES} from '../harness/hermes';
import {lenient, nativeModules} from './modules';
import {createRenderer} from './renderer';

const LOG_LEVEL_ERROR = 3;

/** Runs a release bundle in a realm that has only what a phone gives it. */
export function startBundle(script: string) {
  const errors: string[] = [];
  const timers: NodeJS.Timeout[] = [];
  const renderer = createRenderer();
  function later(work: () => void, delay = 0) {
    return timers.push(setTimeout(work, delay)) - 1;
  }
  const cancel = (id: number) => clearTimeout(timers[id]);

  const realm = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: lenient(renderer.manager),
    nativeLoggingHook: (text: string, level: number) =>
      level >= LOG_LEVEL_ERROR && errors.push(text),
    nativeModuleProxy: nativeModules({
      ExceptionsManager: {reportException: ({message}: Error) => errors.push(message)},
    }),
    // There is no UI thread, so shared values keep what they started with.
    __workletsModuleProxy: lenient({synchronizableGetDirty: () => false}),
    __reanimatedModuleProxy: lenient(),
    setTimeout: later,
    clearTimeout: cancel,
    setInterval: () => -1,
    clearInterval() {},
    requestAnimationFrame: (work: (time: number) => void) => later(() => work(Date.now()), 16),
    cancelAnimationFrame: cancel,
    TextEncoder,
    atob,
    btoa,
  });
  runInContext(BECOME_HERMES, realm);
  runInContext(script, realm, {filename: 'main.jsbundle'});
  if (errors.length === 0)
    realm.RN$AppRegistry.runApplication(appName, {rootTag: 1, initialProps: {}, fabric: true});
  return {errors, texts: renderer.texts, stop: () => timers.forEach(clearTimeout)};
}
