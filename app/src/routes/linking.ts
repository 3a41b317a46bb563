import {
  createNavigationContainerRef,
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

/**
 * Web addresses start with /app/, while carpool:// links and notices leave it out. A mailed link's
 * token is in its fragment, and becomes a param.
 */
const stateFor = (path: string, config: Config) =>
  getStateFromPath(
    `/app/${path.replace(/^\/*(app(\/|$))?/, '').replace(/(\?.*)?#(?=token=)/, '?')}`,
    config,
  );

export const navigationRef = createNavigationContainerRef<StackParams>();

/** A link that is waiting for sign-in, or for the app to start. */
let waitingPath: string | undefined;

const shared: LinkingOptions<StackParams> = {
  prefixes: ['carpool://', settings.webAppUrl],
  // Without its slash, the home address lies outside what the browser keeps for offline use.
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/^\/app$/, '/app/'),
};

export const studentLinking: LinkingOptions<StackParams> = {
  ...shared,
  config: student,
  getStateFromPath: path => stateFor(path, student),
};

export const guestLinking: LinkingOptions<StackParams> = {
  ...shared,
  config: guest,
  getStateFromPath(path) {
    const state = stateFor(path, guest);
    if (!state && stateFor(path, student)) waitingPath = path;
    return state;
  },
};

const studentIsIn = () =>
  navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs');

/** Opens a path such as `/bookings/abc/chat`, after sign-in if need be. */
export function openPath(path: string) {
  if (!studentIsIn()) {
    waitingPath = path;
    return;
  }
  const state = stateFor(path, student);
  const action = state && getActionFromState(state, student);
  if (action) navigationRef.dispatch(action);
}

export function openWaitingPath() {
  const path = waitingPath;
  waitingPath = undefined;
  if (path) openPath(path);
}
