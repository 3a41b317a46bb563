import type {Locator, Page} from '@playwright/test';
import {accountCalls, PASSWORD} from '../server/test/accounts';
import type {World} from '../server/test/world';
import {button, shown} from './fixtures';
import {codeField, fillTestCard, heading, heldBooking, tripOnOffer} from './paying';
import {nextUntil, reachPrice} from './posting';

export interface ChangingAction {
  student?: {token: string};
  path: string;
  /** Everything up to the last tap. */
  prepare?(page: Page): Promise<unknown>;
  tap(page: Page): Promise<unknown>;
  timesDone(): Promise<number>;
  /** What the screen shows, by whether the change was made. It is checked with no network too. */
  shows?(page: Page, done: boolean): Locator;
  /** Where `shows` is looked for, when that isn't `path`. */
  showsAt?: string;
}

const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true}).click();
const hasStatus = (student, path, status) => async () =>
  Number((await student.get(path)).body.status === status);
const listed = (student, list) => async () => (await student.get(`/me/${list}`)).body[list].length;

/** The changes that cost most when the screen is wrong about them, each with its scene. */
export const CHANGING_ACTIONS: Record<string, (world: World) => Promise<ChangingAction>> = {
  async paying(world) {
    const {rider, checkout} = await tripOnOffer(world);
    return {
      student: rider,
      path: checkout,
      prepare: fillTestCard,
      tap: page => button(page, 'Pay $40.00').click(),
      timesDone: listed(rider, 'bookings'),
      showsAt: 'trips',
      shows: (page, done) =>
        done ? button(page, /Booked, Seat 2/) : shown(page, 'Nothing booked yet'),
    };
  },

  async 'cancelling a booking'(world) {
    const {rider, detail} = await heldBooking(world, {hoursAhead: 24});
    return {
      student: rider,
      path: detail,
      prepare: page => button(page, 'Cancel booking').click(),
      tap: page => button(page, 'Yes, cancel').click(),
      timesDone: hasStatus(rider, `/${detail}`, 'cancelled_rider'),
      shows: (page, done) => heading(page, done ? 'You cancelled' : "You're booked"),
    };
  },

  async 'cancelling a trip'(world) {
    const {driver, trip, myTrip} = await heldBooking(world);
    return {
      student: driver,
      path: myTrip,
      prepare: page => button(page, 'Cancel trip').click(),
      tap: page => button(page, 'Yes, cancel').click(),
      timesDone: hasStatus(driver, `/trips/${trip.id}`, 'cancelled'),
      shows: (page, done) => (done ? shown(page, 'Refunded') : button(page, 'Cancel trip')),
    };
  },

  async publishing(world) {
    const driver = await world.driver();
    return {
      student: driver,
      path: 'drive',
      prepare: page => reachPrice(page).then(() => nextUntil(page, 'Ready to publish?')),
      tap: page => button(page, 'Publish').click(),
      timesDone: listed(driver, 'trips'),
      shows: (page, done) => shown(page, done ? 'Where are you driving?' : 'Ready to publish?'),
    };
  },

  async 'entering a code'(world) {
    const {driver, booking, detail, myTrip} = await heldBooking(world, {hoursAhead: 2});
    return {
      student: driver,
      path: myTrip,
      prepare: page => button(page, 'Enter code').click(),
      tap: page => codeField(page).fill(booking.pickupCode),
      timesDone: hasStatus(driver, `/${detail}`, 'boarded'),
      shows: (page, done) => (done ? shown(page, 'credited to you') : button(page, 'Enter code')),
    };
  },

  async reporting(world) {
    const [sam, dana] = [await world.student(), await world.student({name: 'Dana Driver'})];
    const reports = world.services.db.selectFrom('reports').where('reporterId', '=', sam.id);
    return {
      student: sam,
      path: `people/${dana.id}/report`,
      prepare: page => page.getByRole('radio').first().click(),
      tap: page => button(page, 'Send report').click(),
      timesDone: async () => (await reports.select('id').execute()).length,
    };
  },

  async 'resetting a password'(world) {
    const {join, reset, mailedToken, signIn} = accountCalls(world);
    const {email} = await join();
    await reset({email});
    return {
      path: `reset?token=${await mailedToken(email)}`,
      prepare: page => page.getByLabel('New password', {exact: true}).fill('a new pass phrase'),
      tap: page => page.keyboard.press('Enter'),
      timesDone: async () => Number((await signIn(email, 'a new pass phrase')).status === 200),
    };
  },

  async 'deleting an account'(world) {
    const ann = await accountCalls(world).join();
    return {
      student: ann,
      path: 'profile/delete',
      async prepare(page) {
        await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
        await button(page, 'Delete my account').click();
      },
      tap: page => confirm(page, 'Delete'),
      timesDone: async () => Number((await ann.get('/me')).status === 401),
      shows: (page, done) => button(page, done ? 'Create account' : 'Delete my account'),
    };
  },
};
