import {accountCalls} from '../../../server/test/accounts';
import type {StackParams, TabParams} from '../../src/routes';
import {followLink, gone, open, see, until, world} from './harness';
import {bookedRide} from './steps';

type Screen = Exclude<keyof StackParams, 'Tabs'> | keyof TabParams;
type Visitor = 'guest' | 'rider' | 'driver';

/**
 * Every screen: who opens it, by which link, and something that it shows once it has loaded.
 * A word in capitals in a link stands for one of the ids in `setScene`.
 */
const SCREENS: Record<Screen, [Visitor, link: string, shows: string | RegExp]> = {
  Welcome: ['guest', '', 'Create account'],
  SignUp: ['guest', 'signup', 'Legal name'],
  CheckInbox: ['guest', 'check-inbox?email=ann%40cornell.edu', '@cornell.edu'],
  SignIn: ['guest', 'signin', 'Welcome back'],
  ForgotPassword: ['guest', 'forgot', 'Reset your password'],
  Verify: ['guest', 'verify#token=VERIFY', 'Verify your e-mail'],
  ResetPassword: ['guest', 'reset#token=RESET', 'Choose a new password'],
  Unsubscribe: ['guest', 'unsubscribe?kind=alerts&user=a&key=b', 'Unsubscribe'],
  Terms: ['guest', 'terms', 'Who can join'],
  DemoMail: ['guest', 'mail', /mail/i],

  Find: ['rider', '', 'Find a ride'],
  Trips: ['rider', 'trips', 'Seat 2'],
  Profile: ['rider', 'profile', 'Sam Rider'],
  WantedRides: ['rider', 'alerts', 'No wanted rides'],
  RideDetails: ['rider', 'trips/OFFER', 'Seat 2, free'],
  Checkout: ['rider', 'trips/OFFER/checkout/2', 'Continue to payment'],
  YourBooking: ['rider', 'bookings/BOOKING', 'Pickup code'],
  Chat: ['rider', 'bookings/BOOKING/chat', 'No messages yet'],
  Rate: ['rider', 'bookings/PAST/rate', 'Submit rating'],
  Person: ['rider', 'people/DRIVER', 'Dana Driver'],
  Report: ['rider', 'people/DRIVER/report', 'Dana'],
  EditProfile: ['rider', 'profile/edit', 'Add photo'],
  MailSettings: ['rider', 'profile/mail', 'Unread messages'],
  Blocked: ['rider', 'profile/blocked', 'Blocked people'],
  DeleteAccount: ['rider', 'profile/delete', 'Your details are erased'],
  Notices: ['rider', 'notices', "You're booked"],

  Drive: ['driver', 'drive', 'Where are you driving?'],
  MyTrip: ['driver', 'drive/TRIP', 'Sam Rider'],
  Payouts: ['driver', 'payouts', '$36.00'],
  PayoutSettings: ['driver', 'payouts/settings', 'Bank connected'],
};

async function setScene() {
  const {driver, rider, booking: past} = await bookedRide({hoursAhead: 3});
  await world.board(driver, past);
  await world.succeeded(driver.post(`/trips/${past.trip.id}/complete`));
  const trip = await world.postTrip(driver, {hoursAhead: 24});
  const [booking, offer] = [await world.book(rider, trip), await world.postTrip(driver)];
  const {signUp, mailedToken} = accountCalls(world);
  await world.succeeded(signUp('ann@cornell.edu'));
  await world.succeeded(world.guest.post('/auth/reset', {email: rider.email}));
  const ids: Record<string, string | undefined> = {
    DRIVER: driver.id,
    TRIP: trip.id,
    BOOKING: booking.id,
    PAST: past.id,
    OFFER: offer.id,
    VERIFY: await mailedToken('ann@cornell.edu'),
    RESET: await mailedToken(rider.email),
  };
  const withIds = (link: string) => link.replace(/\b[A-Z]{4,}\b/g, name => ids[name]!);
  return {guest: undefined, rider, driver, withIds};
}

// The running app's own, since each launch loads it afresh.
const navigation = () => require('../../src/routes/linking').navigationRef;

test.each<Visitor>(['guest', 'rider', 'driver'])("a %s's screens all draw", async visitor => {
  const scene = await setScene();
  open(scene[visitor]);
  await see(visitor === 'guest' ? 'Create account' : 'Find a ride');
  const {routeNames, routes} = navigation().getRootState();
  const mounted = [...routeNames, ...(routes[0].state?.routeNames ?? [])];
  expect(['Tabs', ...Object.keys(SCREENS)]).toEqual(expect.arrayContaining(mounted));

  for (const [name, [who, link, shows]] of Object.entries(SCREENS)) {
    if (who !== visitor) continue;
    followLink(`carpool://${scene.withIds(link)}`);
    await until(() => expect(navigation().getCurrentRoute().name).toBe(name));
    await see(shows);
    await gone(/^Loading$/);
    // Only the demo's server has this mailbox.
    if (name !== 'DemoMail') await gone("We couldn't load this");
    if (navigation().canGoBack()) navigation().goBack();
  }
});
