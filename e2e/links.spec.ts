import type {Page} from '@playwright/test';
import {accountCalls, PASSWORD} from '../server/test/accounts';
import type {World} from '../server/test/world';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {heading, tapSeat} from './paying';

const EMAIL = 'ann@cornell.edu';

const field = (page: Page, label: string) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});

const mailedLink = async (world: World) => /http\S+/.exec((await world.mailTo(EMAIL))[0]!.text)![0];

const isStored = (page: Page, text: string) =>
  page.evaluate(text => JSON.stringify(localStorage).includes(text), text);

async function signIn(page: Page) {
  await field(page, 'School e-mail').fill(EMAIL);
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
}

test('a shared link takes a new student through sign-up, in another browser, to Checkout at its stops', async ({
  open,
  otherPhone,
  world,
}) => {
  const trip = await world.postTrip(await world.driver(), {partWayFares: true});
  const [pickupId, dropoffId] = ['Binghamton', 'Scranton'].map(
    name => trip.stops.find(({place}) => place.name === name)!.place.id,
  );
  const rider = await world.student();
  await world.book(rider, trip, {pickupId, dropoffId});
  const sharer = await open(rider, `trips/${trip.id}`);
  await sharer.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await expect(heading(sharer, 'Binghamton to Scranton')).toBeVisible();
  await button(sharer, 'Share this ride').click();
  await expect(shown(sharer, 'Link copied')).toBeVisible();
  const shared = await sharer.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(/Binghamton → Scranton, Thu, Feb 4, about .*, \$15/);

  const friend = await open(undefined, /\/app\/(\S+)/.exec(shared)![1], await otherPhone());
  await expect(friend.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    /^Binghamton → Scranton/,
  );
  for (const text of ['Your ride is waiting', 'Binghamton, NY', '$15 a seat', '3 seats left']) {
    await expect(shown(friend, text)).toBeVisible();
  }
  await expectAccessible(friend);
  await button(friend, 'Create account').click();
  await expect(friend).toHaveURL(/signup$/);
  await friend.reload();
  await field(friend, 'School e-mail').fill(EMAIL);
  await field(friend, 'Password').fill(PASSWORD);
  await field(friend, 'Legal name').fill('Ann Lee');
  await friend.getByRole('radio', {name: 'Junior'}).click();
  await field(friend, 'Date of birth').fill('4/12/2005');
  await button(friend, 'Create account').click();
  await expect(shown(friend, 'Check your inbox')).toBeVisible();

  const laptop = await otherPhone();
  await laptop.goto(await mailedLink(world));
  await field(laptop, 'Password').fill(PASSWORD);
  await button(laptop, 'Verify and continue').click();
  await tapSeat(laptop, 3);
  for (const text of ['Binghamton, NY', 'Scranton, PA', '$15']) {
    await expect(shown(laptop, text)).toBeVisible();
  }
  expect(Object.fromEntries(new URL(laptop.url()).searchParams)).toEqual({pickupId, dropoffId});
});

test('a ride outlasts an ended session and a reset, on both devices', async ({
  open,
  otherPhone,
  world,
}) => {
  const trip = await world.postTrip(await world.driver());
  const ann = await accountCalls(world).join(EMAIL);
  const phone = await open(ann);
  const laptop = await open(ann, '', await otherPhone());
  for (const page of [phone, laptop]) await expect.poll(() => isStored(page, EMAIL)).toBe(true);
  await laptop.goto('about:blank');
  await ann.post('/auth/signout');

  await open(undefined, `trips/${trip.id}`);
  await expect(shown(phone, 'Your ride is waiting')).toBeVisible();
  await button(phone, 'Sign in').click();
  await button(phone, 'Forgot your password?').click();
  await field(phone, 'School e-mail').fill(EMAIL);
  await button(phone, 'Send reset link').click();
  await expect(shown(phone, 'Check your inbox')).toBeVisible();

  await laptop.goto(await mailedLink(world));
  await expect.poll(() => isStored(laptop, ann.token)).toBe(false);
  await field(laptop, 'New password').fill(PASSWORD);
  await button(laptop, 'Save password').click();
  await button(phone, 'Back to sign in').click();
  for (const page of [laptop, phone]) {
    await expect(heading(page, 'Welcome back')).toBeVisible();
    await signIn(page);
    await expect(heading(page, 'Ithaca to New York City')).toBeVisible();
  }
});

test('Welcome says what became of a ride, and a wanted ride opens Drive', async ({open, world}) => {
  const driver = await world.driver();
  const trip = await world.postTrip(driver);
  await driver.post(`/trips/${trip.id}/cancel`);
  const page = await open(undefined, `trips/${trip.id}`);
  await expect(heading(page, 'This ride was cancelled')).toBeVisible();
  await expect(shown(page, 'a seat')).toBeHidden();
  await button(page, 'Not interested').click();
  await expect(page).toHaveURL(/\/app\/$/);
  await expect(heading(page, 'Ride with students going your way')).toBeVisible();
  await open(undefined, 'trips/cut-sho');
  await expect(heading(page, 'This ride is no longer here')).toBeVisible();

  const [origin, dest] = ['Cornell', 'Boston'].map(name => world.place(name).id);
  const wanted = {origin, dest, date: '2027-02-05'};
  const alert = await world.succeeded((await world.student()).post('/alerts', wanted));
  await open(undefined, `drive?${new URLSearchParams({...wanted, alert: alert.id})}`);
  await expect(heading(page, 'This ride is wanted')).toBeVisible();
  await expect(shown(page, 'Fri, Feb 5')).toBeVisible();
  const address = page.url();
  await accountCalls(world).join(EMAIL);
  await button(page, 'Sign in').click();
  await signIn(page);
  await expect(button(page, /^To: Boston/)).toBeVisible();
  await expect(button(page, 'Day: Fri, Feb 5')).toBeVisible();

  // Welcome's own address works for a student who is already in.
  await open(await world.student(), address.split('/app/')[1]);
  await expect(button(page, /^To: Boston/)).toBeVisible();
});

test.describe('with the app kept for offline use', () => {
  test.use({serviceWorkers: 'allow'});

  test("each link shows its own ride, and no ride's tags are kept", async ({open, world}) => {
    const first = await world.postTrip(await world.driver());
    const second = await world.postTrip(await world.driver(), {priceCents: 2500});
    const page = await open(undefined, `trips/${first.id}`);
    await expect(shown(page, '$40 a seat')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await open(undefined, `trips/${second.id}`);
    await expect(shown(page, '$25 a seat')).toBeVisible();
    await expect(page.locator('meta[property="og:title"]')).toHaveCount(0);
  });
});
