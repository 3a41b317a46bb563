import * as screens from './laterScreens';

/** For a route's `getComponent`. Metro's inline requires then run a screen's code when it is opened. */
export const later =
  <Name extends keyof typeof screens>(name: Name) =>
  () =>
    screens[name];
