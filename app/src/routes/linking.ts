import {toAppPath} from '@carpool/core';
import {
  createNavigationContainerRef,
  findFocusedRoute,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import {settings} from '../device/settings';
import type {StackParams} from './params';

type Paths = PathConfigMap<StackParams>;

const openPaths: Paths = {
  Verify: 'verify',
  ResetPassword: 'reset',
  Unsubscribe: 'unsubscribe',
  Terms: 'terms',
  DemoMail: 'mail',
};

const guestPaths: Paths = {
  Welcome: '',
  SignUp: 'signup',
  CheckInbox: 'check-inbox',
  SignIn: 'signin',
  ForgotPassword: 'forgot',
};

const studentPaths: Paths = {
  Tabs: {
    screens: {
      Find: '',
      Drive: {path: 'drive', parse: {reverse: (text: string) => text === 'true'}},
      Trips: 'trips',
      Profile: 'profile',
    },
  },
  WantedRides: 'alerts',
  RideDetails: 'trips/:tripId',
  Checkout: {path: 'trips/:tripId/checkout/:seatNo', parse: {seatNo: Number}},
  YourBooking: 'bookings/:bookingId',
  Rate: 'bookings/:bookingId/rate',
  Chat: 'bookings/:bookingId/chat',
  MyTrip: 'drive/:tripId',
  Payouts: 'payouts',
  PayoutSettings: 'payouts/settings',
  Person: 'people/:userId',
  Report: 'people/:userId/report',
  EditProfile: 'profile/edit',
  MailSettings: 'profile/mail',
  Blocked: 'profile/blocked',
  DeleteAccount: 'profile/delete',
  Notices: 'notices',
};

type Config = NonNullable<LinkingOptions<StackParams>['config']>;

const guest: Config = {
  path: 'app',
  initialRouteName: 'Welcome',
  screens: {...guestPaths, ...openPaths},
};
const student: Config = {
  path: 'app',
  initialRouteName: 'Tabs',
  screens: {...studentPaths, ...openPaths},
};

const studentOnly: Config = {...student, screens: studentPaths};

/** Web addresses start with /app/, while carpool:// links and notices leave it out. */
const withinApp = (path: string) => path.replace(/^\/*(app(\/|$|(?=\?)))?/, '');

/** A mailed link's token is in its fragment, and becomes a param. */
const stateFor = (path: string, config: Config) =>
  getStateFromPath(
    `/app/${withinApp(path).replace(/#(?=token=)/, /^[^#]*\?/.test(path) ? '&' : '?')}`,
    config,
  );

/** The path, tidied, if it is that of a screen for signed-in students. */
function studentPath(link: string) {
  const path = toAppPath(withinApp(link));
  return path && stateFor(path, studentOnly) ? path : undefined;
}

/** The path that a signed-out screen's address leads on to. */
export function nextOf(route?: {params?: object}) {
  const {next} = (route?.params ?? {}) as {next?: unknown};
  return typeof next === 'string' ? studentPath(next) : undefined;
}

export const navigationRef = createNavigationContainerRef<StackParams>();

const shared: LinkingOptions<StackParams> = {
  prefixes: ['carpool://', settings.webAppUrl],
  // Without its slash, the home address lies outside what the browser keeps for offline use.
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/^\/app(?=\?|$)/, '/app/'),
};

let startPath: string | undefined;

/** The student's screen that the link which started the app asked for. It is given once. */
export function takeStartPath() {
  const path = startPath;
  startPath = undefined;
  return path;
}

export const studentLinking: LinkingOptions<StackParams> = {
  ...shared,
  config: student,
  getStateFromPath(path) {
    // A link that asks her to sign in first has nothing left to wait for.
    const asGuest = stateFor(path, {...guest, screens: guestPaths});
    const wanted = (asGuest && nextOf(findFocusedRoute(asGuest))) ?? path;
    if (!navigationRef.isReady()) startPath = studentPath(wanted);
    return stateFor(wanted, student);
  },
};

export const guestLinking: LinkingOptions<StackParams> = {
  ...shared,
  config: guest,
  getStateFromPath(path) {
    // In Welcome's address, the link also survives a chat app's "Open in browser".
    const next = studentPath(path);
    return stateFor(next ? `?next=${encodeURIComponent(next)}` : path, guest);
  },
};

const studentIsIn = () =>
  navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs');

/** The path of the screen in front, unless it is signed out or a tab with nothing filled in. */
export function shownPath() {
  const state = studentIsIn() && navigationRef.getRootState();
  const path = state ? studentPath(getPathFromState(state, student)) : undefined;
  const onTab = state && state.routes.at(-1)?.name === 'Tabs';
  return onTab && !path?.includes('?') ? undefined : path;
}

/** A notification can be tapped before the app has started. */
let earlyPath: string | undefined;

/** Opens a path such as `/bookings/abc/chat`. */
export function openPath(path: string) {
  if (!studentIsIn()) {
    earlyPath = path;
    return;
  }
  const state = stateFor(path, student);
  const action = state && getActionFromState(state, student);
  if (action) navigationRef.dispatch(action);
}

export function openEarlyPath() {
  const path = earlyPath;
  earlyPath = undefined;
  if (path) openPath(path);
}
