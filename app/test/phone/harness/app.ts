import {EventEmitter} from 'node:events';
import {clearTimeout, setInterval, setTimeout} from 'node:timers';
import type * as TestingLibrary from '@testing-library/react-native';
import {installNatives} from '../natives';
import type {Phone, Run} from './phone';

const {AbortController} = globalThis;

/** Closing an app stops its timers, and one that is closed can set no more. */
function endTimersWith(ended: AbortSignal) {
  const timers: NodeJS.Timeout[] = [];
  const tracked =
    (start: (work: () => void, delay?: number) => NodeJS.Timeout) =>
    (...args: Parameters<typeof start>) => {
      const timer = start(...args);
      if (ended.aborted) clearTimeout(timer);
      else timers.push(timer);
      return timer;
    };
  Object.assign(globalThis, {setTimeout: tracked(setTimeout), setInterval: tracked(setInterval)});
  ended.addEventListener('abort', () => timers.forEach(clearTimeout));
}

/** A cold start: every module loads afresh, beginning with the app's entry file. */
export function startApp(phone: Phone, cause: Pick<Run, 'link' | 'tapped'>) {
  // A reset reads every global, which loads the last run's unused ones, such as WebSocket, against
  // the preset's mocks. The second reset drops those.
  jest.resetModules();
  jest.resetModules();
  const life = new AbortController();
  const events = new EventEmitter();
  const run: Run = {
    phone,
    ...cause,
    ended: life.signal,
    emit(name, payload) {
      if (life.signal.aborted) return;
      events.emit(name, payload);
      require('react-native').DeviceEventEmitter.emit(name, payload);
    },
    listen(name, listener) {
      events.on(name, listener);
      return () => void events.off(name, listener);
    },
  };
  phone.appState = 'active';
  endTimersWith(life.signal);
  installNatives(run);

  const library: typeof TestingLibrary = require('@testing-library/react-native/pure');
  expect.extend(require('@testing-library/react-native/matchers'));
  const register = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  require('../../../index');
  const getApp = register.mock.lastCall![1] as () => unknown;
  const screen = library.render(require('react').createElement(getApp()));

  return {
    library,
    screen,
    emit: run.emit,
    close() {
      screen.unmount();
      life.abort();
    },
  };
}

export type App = ReturnType<typeof startApp>;
