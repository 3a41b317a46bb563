import type {Locator, Page} from '@playwright/test';
import {addPastRatings} from '../server/test/past-ratings';
import {shareRide} from '../server/test/shared-ride';
import type {World} from '../server/test/world';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {expectWhole, useLargeText} from './legibility';

const LONG_SCHOOL = 'Virginia Polytechnic Institute and State University at Blacksburg-Roanoke';
const CARD = '[data-testid=person-card]';

/** The drivers of one day's rides, each with the facts that their card must show. */
async function postRides(world: World, riderId: string) {
  const rides = [];
  const awkward = [
    'Maria de los Ángeles Wolfeschlegelsteinhausenbergerdorff-Nguyễn',
    '李明',
    'محمد عبد الرحمن',
    "<b>hi</b> '; -- =1+1",
  ];
  for (const name of ['Nina New', 'Dana Driver', ...awkward]) {
    const abroad = name === awkward[0];
    const driver = await world.driver({name, domain: abroad ? 'umich.edu' : 'cornell.edu'});
    const trip = await world.postTrip(driver);
    const established = name === 'Dana Driver';
    if (established) {
      await addPastRatings(world, {tripId: trip.id, riderId, stars: [5, 5, 4]});
      await world.services.db
        .updateTable('users')
        .set({ridesAsDriver: 3})
        .where('id', '=', driver.id)
        .execute();
    }
    if (abroad) {
      await world.services.db
        .updateTable('schools')
        .set({name: LONG_SCHOOL})
        .where('id', '=', trip.driver.schoolId)
        .execute();
    }
    const school = abroad ? LONG_SCHOOL : 'Cornell University';
    const rating = established ? '4.7 (1 rider)' : 'New driver';
    rides.push({name, facts: [name, `Junior · ${school}`, rating]});
  }
  return rides;
}

const cardOf = (page: Page, name: string) =>
  page.locator(CARD).filter({hasText: name, visible: true});

async function check(card: Locator, facts: string[], picture: string) {
  for (const fact of facts) await expectWhole(card, fact);
  await card.screenshot({path: test.info().outputPath(`${picture}.png`)});
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const width of [390, 320]) {
    const phone = width === 320 ? '320 wide with 200% text' : 'an ordinary phone';

    test(`the four facts hold before payment: ${phone}, ${colorScheme}`, async ({
      open,
      page,
      world,
    }) => {
      test.slow();
      const rider = await world.student();
      const rides = await postRides(world, rider.id);
      await page.emulateMedia({colorScheme});
      // Tall enough that the list draws every ride.
      await page.setViewportSize({width, height: width === 320 ? 5000 : 2000});
      if (width === 320) await useLargeText(page);
      await open(rider);
      await button(page, /New York.*from \$40/)
        .first()
        .click();
      await expect(button(page, /^Sort by/)).toBeVisible();

      for (const [index, {name, facts}] of rides.entries()) {
        await check(cardOf(page, name), facts, `results-${index}`);
        await cardOf(page, name).click();
        await expect(page).toHaveURL(/\/trips\//);
        await check(cardOf(page, name), facts, `trip-${index}`);
        if (name === 'Dana Driver') await expectAccessible(page);
        await page
          .getByLabel(/^Seat 2\b/)
          .filter({visible: true})
          .click();
        await expect(page).toHaveURL(/\/checkout\//);
        await check(cardOf(page, name), facts, `checkout-${index}`);
        if (name === 'Dana Driver') await expectAccessible(page);
        for (const left of [/\/checkout\//, /\/trips\//]) {
          await button(page, /^Back$/).click();
          await expect(page).not.toHaveURL(left);
        }
      }
    });
  }
}

test('the full card is one sentence, and explains its badge', async ({open, world}) => {
  const [driver, rider] = [await world.driver(), await world.student({name: 'Priya Raman'})];
  const {trip, bookingIds} = await shareRide(world, driver, [rider]);
  await driver.post(`/trips/${trip.id}/complete`);
  await rider.post('/ratings', {bookingId: bookingIds[0], stars: 5, comment: 'Right on time'});
  const dropped = await world.postTrip(driver, {hoursAhead: 100});
  await world.book(rider, dropped);
  await driver.post(`/trips/${dropped.id}/cancel`);

  const page = await open(rider, `trips/${(await world.postTrip(driver)).id}`);
  await expect(button(page, /^Dana Driver/)).toHaveAccessibleName(
    'Dana Driver, Junior at Cornell University, rated 5.0 out of 5 from 1 rider, Your school, ' +
      'You rode together, 1 ride driven, 1 booked trip cancelled in the last year, ' +
      'Member since February 2027, Blue Honda Civic, latest review: Right on time',
  );
  await button(page, 'School e-mail verified').click();
  await expect(shown(page, /doesn't check .*license, insurance, car or background/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Got it').click();
  await button(page, /^Dana Driver/).click();
  await expect(page).toHaveURL(new RegExp(`/people/${driver.id}$`));
});

test('a rating earned as a passenger stays off a ride', async ({open, world}) => {
  const [driver, passenger] = [await world.driver(), await world.driver({name: 'Pat Passenger'})];
  const {trip, bookingIds} = await shareRide(world, driver, [passenger]);
  await driver.post(`/trips/${trip.id}/complete`);
  await driver.post('/ratings', {bookingId: bookingIds[0], stars: 5, comment: 'Quiet'});
  const {id} = await world.postTrip(passenger);

  for (const path of ['', `trips/${id}`, `trips/${id}/checkout/2`]) {
    const card = cardOf(await open(driver, path), 'Pat Passenger');
    await expect(card).toContainText('New driver');
    await expect(card).not.toContainText(/5\.0|Quiet/);
  }
});
