import type {Page} from '@playwright/test';
import type {TripOptions, World} from '../server/test/world';
import {expectAccessible} from './accessibility';
import {changeSearch, dayChip, rideCards, searchFor, TRIP_DAY} from './finding';
import {button, expect, scrollToTop, shown, test, UNHURRIED} from './fixtures';
import {holdBack, setOffline} from './network';
import {heldBooking} from './paying';
import {choosePlace} from './posting';

/** The list recycles its cards, so their order is where they stand and not where the page has them. */
const pricesInOrder = (page: Page) =>
  rideCards(page).evaluateAll(cards =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(card => /\$[\d.]+/.exec(card.getAttribute('aria-label') ?? '')?.[0]),
  );

const expectPrices = (page: Page, prices: string[]) =>
  expect.poll(() => pricesInOrder(page)).toEqual(prices);

/** Thursday's rides to New York: $40 at 10 AM, $22 at 2 PM with one seat, $30 at 7 PM from MIT. */
async function threeRides(world: World) {
  await world.postTrip(await world.driver());
  await world.postTrip(await world.driver(), {
    hoursAhead: 76,
    priceCents: 2200,
    blockedSeats: [3, 4, 5],
  });
  await world.postTrip(await world.driver({domain: 'mit.edu'}), {hoursAhead: 81, priceCents: 3000});
}

test('Find opens on rides from the campus, and a route is one tap away', async ({open, world}) => {
  await threeRides(world);
  const page = await open(await world.student());
  await expect(button(page, 'From: Cornell University')).toBeVisible();
  await expect(rideCards(page)).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'Cornell University to New York City, Thu, Feb 4, from $22').click();
  await expect(dayChip(page, /^Thu, Feb 4, 3 rides from \$22$/)).toBeChecked();
  const cheapest = rideCards(page).filter({hasText: '$22'});
  for (const fact of ['Thu, Feb 4 • 2:00 PM', 'about 5:50 PM', '1 seat left', 'Good price']) {
    await expect(cheapest).toContainText(fact);
  }
  await expect(cheapest).toContainText(/Dana Driver.*New driver.*Junior · Cornell University/);
  for (const card of await rideCards(page).all()) await expect(card).toBeInViewport({ratio: 1});
  await expectAccessible(page);

  await button(page, 'New search').click();
  await page.reload();
  await button(page, 'Cornell University to New York City, Thu, Feb 4, 1 seat').click();
  await expectPrices(page, ['$40', '$22', '$30']);
});

test('a ride going the wrong way is not shown', async ({open, world}) => {
  await world.postTrip(await world.driver());
  const page = await open(await world.student());
  await searchFor(page, 'Binghamton, NY', 'New York City');
  await expect(rideCards(page)).toContainText('Part of Ithaca → New York City');

  await changeSearch(page, () => button(page, 'Swap origin and destination').click());
  await expect(shown(page, 'New York City → Binghamton')).toBeVisible();
  await expect(shown(page, 'No rides yet for this route')).toBeVisible();
  await expect(rideCards(page)).toHaveCount(0);
});

test('an empty day offers nearby days and an alert, which can be removed', async ({
  open,
  world,
}) => {
  await world.postTrip(await world.driver());
  const rider = await world.student();
  const page = await open(rider);
  await searchFor(page, 'Ithaca, NY', 'New York City', /^Wed, Feb 3/);
  await expect(shown(page, 'No rides yet for this route')).toBeVisible();

  await button(page, 'Alert me').click();
  await button(page, 'Set alert').click();
  await expect(shown(page, 'Alert is on')).toBeVisible();
  await expectAccessible(page);
  expect((await rider.get('/alerts')).body).toMatchObject({alerts: [{date: '2027-02-03'}]});
  await button(page, 'See wanted rides').click();
  await expectAccessible(page);
  await button(page, 'Remove alert for Ithaca to New York City, Wed, Feb 3').click();
  await expect(shown(page, 'No wanted rides')).toBeVisible();
  await button(page, /^Back$/).click();
  await expect(button(page, 'Alert me')).toBeVisible();

  await button(page, /Thu, Feb 4.*1 ride from \$40/).click();
  await expectPrices(page, ['$40']);
});

test('sorting, filtering and changing seats keep the date', async ({open, world}) => {
  await threeRides(world);
  const page = await open(await world.student());
  await searchFor(page, 'Ithaca, NY', 'New York City');
  await expectPrices(page, ['$40', '$22', '$30']);

  await button(page, /^Sort by/).click();
  await page.getByRole('radio', {name: 'Cheapest'}).click();
  await expectPrices(page, ['$22', '$30', '$40']);

  await button(page, 'Filters').click();
  await page.getByRole('checkbox', {name: 'Up to $30'}).click();
  await expect(button(page, 'Show 2 rides')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', {name: 'Drivers from my school'}).click();
  await button(page, 'Show 1 ride').click();
  await expectPrices(page, ['$22']);
  await expect(shown(page, 'Filters hide 2 rides')).toBeVisible();

  await button(page, 'Filters, 2 on').click();
  await page.getByRole('checkbox', {name: 'Morning'}).click();
  await button(page, 'No rides match').click();
  await expect(shown(page, 'Filters hide 3 rides')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expectPrices(page, ['$22', '$30', '$40']);

  await changeSearch(page, async () => {
    await button(page, /^Seats needed/).click();
    await button(page, 'Increase Seats').click();
    await button(page, 'Done').click();
  });
  await expectPrices(page, ['$30', '$40']);
  await expect(dayChip(page, TRIP_DAY)).toBeChecked();
});

test('paging reaches every ride, and going back keeps the place in the list', async ({
  open,
  world,
}) => {
  const prices = Array.from({length: 45}, (_, index) => 15 + index);
  for (const dollars of prices) {
    await world.postTrip(await world.driver(), {
      hoursAhead: 72 + dollars / 10,
      priceCents: dollars * 100,
    });
  }
  const page = await open(await world.student());
  await searchFor(page, 'Ithaca, NY', 'New York City');
  await expect(page.getByRole('heading', {name: '45 rides'})).toBeVisible();

  // The list draws only what is near the view. A ride that is drawn twice fails its locator.
  for (const dollars of prices) await scrollToTop(rideCards(page).filter({hasText: `$${dollars}`}));

  const last = rideCards(page).filter({hasText: '$59'});
  await button(page, 'Alert me').scrollIntoViewIfNeeded();
  await last.hover();
  const before = await last.boundingBox();
  await last.click();
  await button(page, /^Back$/).click();
  await expect(dayChip(page, TRIP_DAY)).toBeChecked();
  await expect.poll(() => last.boundingBox()).toEqual(before);

  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('tab', {name: 'Find'}).click();
  await expect.poll(() => last.boundingBox()).toEqual(before);
});

test('a late answer never replaces a newer one', async ({open, world}) => {
  await world.postTrip(await world.driver());
  await world.postTrip(await world.driver(), {hoursAhead: 48, priceCents: 2500});
  const page = await open(await world.student());

  const boston = await holdBack(page, url => url.searchParams.get('q') === 'boston');
  await button(page, /^To:/).click();
  await page.getByLabel('Search places').fill('boston');
  await boston.asked();
  await page.getByLabel('Search places').fill('nyc');
  await expect(button(page, /^New York City, NY/)).toBeVisible();
  await boston.release();
  await expect(button(page, /^Boston/)).toHaveCount(0);

  // The search fetches this day ahead, so it is held back first.
  const wednesday = await holdBack(page, url => url.searchParams.get('date') === '2027-02-03');
  await page.keyboard.press('Enter');
  await dayChip(page, /^Wed, Feb 3/).click();
  await wednesday.asked();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await dayChip(page, TRIP_DAY).click();
  await expectPrices(page, ['$40']);
  await wednesday.release();
  await expectPrices(page, ['$40']);
});

test('location only prefills the origin, and a refusal is explained', async ({open, world}) => {
  const page = await open(await world.student());
  await page.context().grantPermissions([]);
  await button(page, /^From:/).click();
  await button(page, 'Use my location').click();
  await expect(shown(page, "isn't allowed to see your location")).toBeVisible();
  await expectAccessible(page);

  await page.context().setGeolocation({latitude: 41.409, longitude: -75.662});
  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Use my location').click(UNHURRIED);
  await expect(button(page, 'From: Scranton, PA')).toBeVisible();

  await choosePlace(page, 'To', 'Scranton, PA');
  await expect(shown(page, 'Choose a destination that differs')).toBeVisible();
});

test('a search made offline says so, and a refused one says why', async ({open, world}) => {
  // Wednesday is then the day that is fetched ahead.
  await world.postTrip(await world.driver(), {hoursAhead: 48});
  await world.postTrip(await world.driver());
  const page = await open(await world.student());
  await searchFor(page, 'Ithaca, NY', 'New York City', /^Tomorrow/);
  await expect(shown(page, 'No rides yet for this route')).toBeVisible();

  await setOffline(page, true);
  await dayChip(page, TRIP_DAY).click();
  await expect(page.getByRole('heading', {name: "You're offline"})).toBeVisible();
  await setOffline(page, false);
  await expectPrices(page, ['$40']);

  // A day that is being fetched ahead may use up one refusal.
  await world.guest.post('/dev/faults', {route: 'GET /trips', respond: 422, times: 10});
  await dayChip(page, /^Fri, Feb 5/).click();
  await expect(shown(page, "We can't search for that")).toBeVisible();
});

test('the strip says what a forgotten filter hides on other days', async ({open, world}) => {
  await world.postTrip(await world.driver(), {to: 'Boston, MA', priceCents: 4100});
  const page = await open(await world.student());
  await searchFor(page, 'Ithaca, NY', 'Boston, MA');
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', {name: 'Up to $40'}).click();
  await button(page, 'No rides match').click();

  await dayChip(page, /^Wed, Feb 3, No rides/).click();
  await expect(dayChip(page, /^Thu, Feb 4, 1 hidden/)).toBeVisible();
  await expect(shown(page, 'No rides yet for this route')).toBeVisible();
  await expect(shown(page, 'Filters hide 1 ride on a nearby day')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(dayChip(page, /^Thu, Feb 4, 1 ride from \$41/)).toBeVisible();
});

test('rides are filtered by arrival, luggage and first pickup', async ({open, world}) => {
  const post = async (options: TripOptions) => world.postTrip(await world.driver(), options);
  await post({luggage: 'suitcase'});
  await post({luggage: 'backpack', priceCents: 2200, from: 'Binghamton, NY'});
  await post({hoursAhead: 79, priceCents: 3000});
  const page = await open(await world.student());
  await searchFor(page, 'Binghamton, NY', 'New York City');
  await expect(rideCards(page).filter({hasText: '$40'})).toContainText('Suitcase');

  await button(page, 'Filters').click();
  await page.getByRole('switch', {name: 'Arrive by'}).click();
  await expect(button(page, 'Show 2 rides')).toBeVisible();
  await page.getByLabel('Latest arrival').fill('23:30');
  await expect(button(page, 'Show 3 rides')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', {name: 'Picks me up first'}).click();
  await button(page, 'Show 1 ride').click();
  await expectPrices(page, ['$22']);

  await button(page, 'Clear filters').click();
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', {name: 'Carry-on'}).click();
  await button(page, 'Show 1 ride').click();
  await expectPrices(page, ['$40']);
});

test('a ride weeks away is found from an empty day, and in the month', async ({open, world}) => {
  const driver = await world.driver();
  await world.postTrip(driver, {hoursAhead: 24 * 18, partWayFares: true, priceCents: 6000});
  await world.postTrip(driver, {hoursAhead: 24 * 39, priceCents: 2500});
  const page = await open(await world.student());
  await searchFor(page, 'Ithaca, NY', 'Binghamton, NY');
  await expect(shown(page, 'No rides yet for this route')).toBeVisible();
  await button(page, /Fri, Feb 19.*The next day with a ride/).click();
  await expectPrices(page, ['$15']);

  await changeSearch(page, async () => {
    await button(page, /^Date:/).click();
    const day = (name: string) => page.getByRole('dialog').getByRole('radio', {name});
    await expect(day('Fri, Feb 19, 1 ride from $15')).toBeChecked();
    await expect(button(page, 'Previous month')).toBeDisabled();
    await expectAccessible(page);
    await button(page, 'Next month').click();
    await day('Fri, Mar 12, 1 ride from $25').click();
  });
  await expectPrices(page, ['$25']);
});

test('her own seat is marked in results, and pinned on the day', async ({open, world}) => {
  const {driver, rider, booking} = await heldBooking(world);
  const lastSeat = await world.postTrip(driver, {hoursAhead: 96, blockedSeats: [3, 4, 5]});
  await world.book(rider, lastSeat);
  const page = await open(rider);
  const pinned = page.getByTestId('next-ride');
  await searchFor(page, 'Ithaca, NY', 'New York City');
  await expect(rideCards(page)).toContainText('You have a seat');
  await expect(pinned).toBeHidden();
  await dayChip(page, /^Fri, Feb 5/).click();
  await expect(pinned).toContainText('Fri, Feb 5');

  await world.setClock('2027-02-04T12:00:00Z');
  await open(driver);
  await expect(pinned).toContainText('You drive: Ithaca → New York City');
  await open(rider);
  await button(page, 'Your ride: Ithaca to New York City, Today, 10:00 AM').click();
  await expect(page).toHaveURL(new RegExp(booking.id));
});
