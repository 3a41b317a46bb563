import type {Page} from '@playwright/test';
import type {Bookings} from '@carpool/core';
import type {Student} from '../server/test/world';
import {expectAccessible} from './accessibility';
import {dayChip, rideCards, searchFor, TRIP_DAY} from './finding';
import {button, expect, shown, test, UNHURRIED} from './fixtures';
import {fillTestCard, holdsOf, tapSeat} from './paying';

const gap = (page: Page) => page.getByTestId('gap').filter({visible: true});

async function pay(page: Page, rider: Student, amount: string) {
  await fillTestCard(page);
  await button(page, `Pay ${amount}`).click();
  await expect(shown(page, "You're booked")).toBeVisible();
  return (await rider.get<Bookings>('/me/bookings')).body.bookings[0]!;
}

test('a rider books a close ride, knowing the gap, then finds the way back', async ({
  open,
  otherPhone,
  world,
}) => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver, {luggage: 'suitcase'});
  await world.postTrip(driver, {from: 'New York City', to: 'Ithaca, NY', hoursAhead: 96});
  const page = await open(rider);
  await searchFor(page, 'Ithaca, NY', 'Edison, NJ');
  await expect(shown(page, 'No rides yet for this route')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Gets you close'})).toBeVisible();
  await expect(gap(page)).toBeInViewport();
  const sentence = await shown(page, /^Drops you in Newark, 2\d mi from Edison$/).innerText();
  await expectAccessible(page);
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', {name: 'Suitcase'}).click();
  await button(page, 'Show 1 ride').click();

  await rideCards(page).click();
  await expect(page.getByRole('img', {name: 'Ithaca to Newark, with Edison marked'})).toBeVisible();
  await expect(shown(page, 'A suitcase each')).toBeVisible();
  await expectAccessible(page);
  const details = page.getByTestId('gap').filter({hasText: 'You make your own way'});
  await expect(details).toHaveText(`${sentence}You make your own way from there.`);

  // The link keeps her stops, but where she is really going is no business of its reader.
  const friend = await otherPhone();
  await open(await world.student(), page.url().split('/app/')[1], friend);
  await expect(friend.getByRole('heading', {name: 'Ithaca to Newark'})).toBeVisible();
  await expect(friend.getByText('Edison')).toHaveCount(0);

  for (const [stop, said] of [
    ['New York City, NY', /Drops you in New York City, 3\d mi from Edison/],
    ['Newark, NJ', sentence],
  ] as const) {
    await button(page, 'Change drop-off').click(UNHURRIED);
    await page.getByRole('radio', {name: stop}).click();
    await expect(details).toContainText(said);
  }
  await tapSeat(page, 2);
  await page.reload();
  await expect(gap(page)).toContainText(sentence);
  const booking = await pay(page, rider, '$40.00');
  expect(booking.dropoff.place.name).toBe('Newark');

  await button(page, 'Find the way back').click();
  await expect(button(page, 'Change search: Edison to Ithaca, Fri, Feb 5')).toBeVisible();
  await expect(gap(page)).toContainText(/Picks you up in Newark, 2\d mi from Edison/);

  await world.succeeded(driver.post(`/trips/${trip.id}/cancel`));
  await world.postTrip(await world.driver(), {priceCents: 2500});
  await open(undefined, `bookings/${booking.id}`);
  await button(page, 'Find another ride').click();
  await expect(button(page, 'Change search: Ithaca to Edison')).toBeVisible();
  await expect(dayChip(page, TRIP_DAY)).toBeChecked();
  await expect(rideCards(page)).toContainText('$25');
});

test('the days with only close rides are marked, and an empty day offers the next', async ({
  open,
  world,
}) => {
  await world.postTrip(await world.driver());
  await world.postTrip(await world.driver(), {departAt: '2027-03-12T15:00:00Z'});
  const page = await open(await world.student());
  await searchFor(page, 'Ithaca, NY', 'Edison, NJ', /^Thu, Feb 4, 1 gets close$/);
  await dayChip(page, /^Fri, Feb 5, No rides$/).click();
  await button(page, /^Fri, Mar 12.*gets you close/).click();
  await expect(rideCards(page)).toContainText('Drops you in Newark');

  await button(page, /^Change search:/).click();
  await button(page, /^Date/).click();
  await expect(page.getByRole('dialog').getByRole('radio', {name: /1 gets close/})).toBeChecked();
});

test("a rider books a ride that passes her town by the driver's choice", async ({open, world}) => {
  const viaIds = [world.place('Austin, TX').id];
  await world.postTrip(await world.driver(), {from: 'Kerrville, TX', to: 'Lorena, TX', viaIds});
  const rider = await world.student({domain: 'utexas.edu'});
  const page = await open(rider);
  await searchFor(page, 'Kerrville, TX', 'Austin, TX');
  await expect(rideCards(page)).toContainText('Part of Kerrville → Lorena');
  await rideCards(page).click();
  await tapSeat(page, 2);
  expect((await pay(page, rider, '$40.00')).dropoff.place.id).toBe(viaIds[0]);
});

test('a rider changes a stop and pays the new fare', async ({open, world}) => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver, {partWayFares: true});
  const page = await open(rider);
  await searchFor(page, 'Ithaca, NY', 'Binghamton, NY');
  await expect(dayChip(page, /^Thu, Feb 4, 1 ride from \$15$/)).toBeChecked();
  await expect(rideCards(page)).toContainText(/\$15.*Fare for part of a \$40 trip/);

  await rideCards(page).click();
  await expect(page.getByTestId('fare')).toHaveText('$15');
  await button(page, 'Change drop-off').click();
  await page.getByRole('radio', {name: /Scranton, PA.*\$19/}).click();
  await expect(page.getByTestId('fare')).toHaveText('$19');
  await expect(shown(page, /you ride 10\d of 22\d mi. The whole trip costs \$40/)).toBeVisible();

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share this ride').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Ithaca → Scranton, .*\$19 a seat.*dropoffId=/s,
  );

  await tapSeat(page, 2);
  await expect(page.getByTestId('fare-receipt')).toContainText(
    /Seat price\$40\.00Part of the way.*21\.00.*Total\$19\.00/,
  );
  await world.succeeded(driver.patch(`/trips/${trip.id}`, {priceCents: 3500}));
  await pay(page, rider, '$19.00');
  await expect(shown(page, 'The price dropped from $19.00 to $17.00')).toBeVisible();
  await expect(page.getByTestId('receipt')).toContainText('Fare$17.00');
  expect(await holdsOf(world)).toMatchObject([{amountCents: 1700}]);
  await world.advance(0);
  expect((await world.mailTo(rider.email))[0]?.text).toMatch(
    /Ithaca to Scranton.*\$17\.00 is held/,
  );
});

test('"Good price" goes by her own leg', async ({open, world}) => {
  const trip = await world.postTrip(await world.driver(), {priceCents: 2200});
  const page = await open(await world.student(), `trips/${trip.id}`);
  await expect(shown(page, 'Good price')).toBeVisible();
  await button(page, 'Change drop-off').click();
  await page.getByRole('radio', {name: 'Binghamton, NY'}).click();
  await expect(page.getByRole('heading', {name: 'Ithaca to Binghamton'})).toBeVisible();
  await expect(page.getByTestId('fare')).toHaveText('$22');
  await expect(shown(page, 'Good price')).toBeHidden();
});
