import type {PostedTrips, Trip} from '@carpool/core';
import type {Student} from '../server/test/world';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {intercept, setOffline} from './network';
import {chooseDeparture, choosePlace, nextUntil, priceField, reachPrice} from './posting';

async function tripsOf(driver: Student) {
  const {trips} = (await driver.get<PostedTrips>('/me/trips')).body;
  return Promise.all(trips.map(async ({id}) => (await driver.get<Trip>(`/trips/${id}`)).body));
}

test('a first-time driver adds a car and a bank, and publishes once', async ({world, open}) => {
  const student = await world.student({name: 'Maya Chen'});
  const page = await open(student, 'drive');
  await expect(button(page, 'From: Cornell University')).toBeVisible();
  await button(page, 'Next').click();
  await expect(shown(page, "Choose where you're going")).toBeInViewport();
  await expectAccessible(page);

  await choosePlace(page, 'To', 'New York City');
  await chooseDeparture(page, '2027-02-04', '15:00');
  await button(page, /stops on the way/).click();
  await page.getByRole('switch', {name: 'Scranton'}).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await nextUntil(page, 'Which seats can riders book?');

  await button(page, 'Add your car').click();
  await page.getByLabel('Make and model').fill('Honda Fit');
  await page.getByLabel('Color').fill('Red');
  await page.getByRole('radio', {name: '4 seats'}).click();
  await expectAccessible(page);
  await button(page, 'Save car').click();
  await expect(button(page, 'Seat 1, driver')).toBeDisabled();
  for (const seat of [2, 3, 4]) await button(page, `Seat ${seat}, free`).click();
  await button(page, 'Next').click();
  await expect(shown(page, 'Leave at least one seat for riders')).toBeInViewport();
  await expectAccessible(page);
  for (const seat of [2, 4]) await button(page, `Seat ${seat}, blocked`).click();

  await nextUntil(page, 'Ready to publish?');
  await expect(page.getByTestId('person-card')).toContainText('Maya Chen');
  await page.getByLabel('Pickup note').fill('Outside Olin Library');
  await expectAccessible(page);
  await button(page, 'Connect a payout account').click();
  await button(page, 'Connect bank').click();
  await expect(button(page, 'Connect a payout account')).toBeHidden();
  await button(page, 'Publish').dblclick();
  await expect(shown(page, 'My trip')).toBeVisible();
  await expect(button(page, 'Seat 3, blocked')).toBeVisible();
  await expectAccessible(page);

  const trips = await tripsOf(student);
  expect(trips).toMatchObject([
    {departAt: '2027-02-04T20:00:00.000Z', seatsFree: 2, pickupNote: 'Outside Olin Library'},
  ]);
  const stops = trips[0]?.stops.map(({place}) => place.name);
  expect(stops).toContain('Binghamton');
  expect(stops).not.toContain('Scranton');
});

test('a weekly driver repeats a route, in the week after its latest trip', async ({
  world,
  open,
}) => {
  const driver = await world.driver();
  await world.postTrip(driver, {priceCents: 3000});
  await world.postTrip(driver, {priceCents: 3200, hoursAhead: 72 + 7 * 24});
  const page = await open(driver, 'drive');
  await button(page, /^Ithaca to New York City, Thursday, 10:00 AM/).click();
  await expect(button(page, 'Day: Thu, Feb 18')).toBeVisible();
  await nextUntil(page, 'Set your seat price');
  await expect(priceField(page)).toHaveValue('32');
});

test('a trip whose car was removed can be repeated in a smaller one', async ({world, open}) => {
  const driver = await world.driver({layout: 7});
  await world.postTrip(driver, {blockedSeats: [3, 7]});
  await driver.delete(`/cars/${driver.carId}`);
  await driver.post('/cars', {model: 'Kia Rio', color: 'Gray', layout: 5});
  const page = await open(driver, 'drive');
  await button(page, /^Ithaca to New York City, Thursday/).click();
  await expect(button(page, 'Day: Thu, Feb 11')).toBeVisible();
  await nextUntil(page, 'Ready to publish?');
  await expect(shown(page, '3 seats for riders')).toBeVisible();
});

test('a saved car can be removed, and the next one takes its place', async ({world, open}) => {
  const driver = await world.driver();
  await world.advance(1000);
  await driver.post('/cars', {model: 'Kia Carnival', color: 'Gray', layout: 7});
  const page = await open(driver, 'drive');
  await choosePlace(page, 'To', 'New York City');
  await chooseDeparture(page, '2027-02-04', '15:00');
  await nextUntil(page, 'Which seats can riders book?');
  await button(page, 'Seat 7, free').click();

  await button(page, 'Car: Gray Kia Carnival').click();
  await button(page, 'Remove Gray Kia Carnival').click();
  await expectAccessible(page);
  await button(page, /^Remove$/).click();
  await expect(button(page, 'Car: Blue Honda Civic')).toBeVisible();
  await nextUntil(page, 'Ready to publish?');
  await expect(shown(page, '4 seats for riders')).toBeVisible();
  expect((await driver.get('/cars')).body).toMatchObject({cars: [{id: driver.carId}]});
});

test("times are the origin's, and daylight saving is explained", async ({world, open}) => {
  const driver = await world.driver({domain: 'ucla.edu'});
  const page = await open(driver, 'drive');
  await choosePlace(page, 'To', 'Honolulu');
  await expect(shown(page, "We can't find a road between these places")).toBeVisible();
  await choosePlace(page, 'To', 'San Diego');

  await chooseDeparture(page, '2027-02-01', '07:30');
  await button(page, 'Next').click();
  await expect(shown(page, 'Leave at least 1 hour from now')).toBeVisible();

  await chooseDeparture(page, '2027-03-14', '02:30');
  await button(page, 'Next').click();
  await expect(shown(page, "There's no 2:30 AM that day")).toBeVisible();

  await chooseDeparture(page, '2027-11-07', '01:30');
  await button(page, 'Next').click();
  await expect(shown(page, 'Choose the first or the second 1:30 AM')).toBeVisible();
  await page.getByRole('radio', {name: 'Second 1:30 AM PST'}).click();
  await nextUntil(page, 'Ready to publish?');
  await button(page, 'Publish').click();
  await expect(shown(page, 'My trip')).toBeVisible();
  expect(await tripsOf(driver)).toMatchObject([{departAt: '2027-11-07T09:30:00.000Z'}]);
});

test('a draft survives going offline, a lost answer and a restart', async ({world, open}) => {
  const driver = await world.driver();
  const page = await open(driver, 'drive');
  await reachPrice(page);
  await nextUntil(page, 'Ready to publish?');
  await page.getByLabel('Pickup note').fill('North gate');

  await setOffline(page, true);
  await button(page, 'Publish').click();
  await expect(page.getByRole('main').getByRole('alert')).toContainText("You're offline");
  await setOffline(page, false);
  await page.reload();
  await expect(page.getByLabel('Pickup note')).toHaveValue('North gate');

  await intercept(
    page,
    '**/trips',
    route => route.fetch().then(() => route.fulfill({status: 504})),
    {
      times: 1,
    },
  );
  await expect(shown(page, '4 seats for riders')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Your trip is live')).toBeVisible();
  expect(await tripsOf(driver)).toMatchObject([{pickupNote: 'North gate'}]);
});

test('My trip edits the time, seats and note, then posts again and the return', async ({
  world,
  open,
}) => {
  const driver = await world.driver();
  const trip = await world.postTrip(driver, {priceCents: 2750, blockedSeats: [4]});
  const page = await open(driver, `drive/${trip.id}`);
  const sheet = page.getByRole('dialog');
  const save = async () => {
    await button(page, 'Save').click();
    await expect(sheet).toBeHidden();
  };

  await button(page, 'Change time').click();
  await sheet.getByLabel('Departure time').fill('16:30');
  await save();
  await button(page, 'Block or free seats').click();
  await sheet.getByRole('button', {name: 'Seat 2, free'}).click();
  await save();
  await button(page, 'Edit pickup note').click();
  await sheet.getByRole('textbox').fill('Green Street garage');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await save();
  await expect(shown(page, 'Green Street garage')).toBeVisible();

  await button(page, 'Post again').click();
  await expect(button(page, 'Day: Thu, Feb 11')).toBeVisible();
  await nextUntil(page, 'Ready to publish?');
  await button(page, 'Publish').click();

  await button(page, 'Post the return').click();
  await expect(button(page, 'From: New York City')).toBeVisible();
  await chooseDeparture(page, '2027-02-14', '12:00');
  await nextUntil(page, 'Set your seat price');
  await expect(priceField(page)).toHaveValue('27.50');
  await nextUntil(page, 'Ready to publish?');
  await button(page, 'Publish').click();
  await expect(shown(page, 'My trip')).toBeVisible();

  const carried = {priceCents: 2750, seatsFree: 2, carId: driver.carId};
  const out = {...carried, origin: trip.origin, pickupNote: 'Green Street garage'};
  expect(await tripsOf(driver)).toMatchObject([
    {...out, departAt: '2027-02-04T21:30:00.000Z'},
    {...out, departAt: '2027-02-11T21:30:00.000Z'},
    {...carried, origin: trip.dest, dest: trip.origin, pickupNote: ''},
  ]);
});
