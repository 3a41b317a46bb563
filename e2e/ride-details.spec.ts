import type {Bookings} from '@carpool/core';
import {expectAccessible} from './accessibility';
import {rideCards, searchFor} from './finding';
import {button, expect, shown, test} from './fixtures';
import {tapSeat} from './paying';

const NOTE = 'Outside the library';

test('a rider in Binghamton books the car from Ithaca to New York', async ({open, world}) => {
  const driver = await world.driver();
  const trip = await world.postTrip(driver, {pickupNote: NOTE});
  const page = await open(await world.student());
  await searchFor(page, 'Binghamton, NY', 'Brooklyn, NY');
  await expect(rideCards(page)).toContainText(/Thu, Feb 4 • about (10:5|11:[01])[05]\sAM/);
  await expect(rideCards(page)).toContainText(/\d mi from Brooklyn/);

  await rideCards(page).click();
  const map = page.getByRole('img', {name: 'route from Binghamton to New York City'});
  await expect(map.getByText('Scranton').first()).toBeVisible();
  await expect(shown(page, 'Agree the spot in chat')).toBeVisible();
  await tapSeat(page, 2);
  await button(page, 'Continue to payment').click();
  await button(page, 'Use test card').click();
  await button(page, /^Pay \$40/).click();
  await expect(page).toHaveURL(/bookings\//);
  await expect(shown(page, 'Binghamton, NY')).toBeVisible();

  const {bookings} = await world.succeeded(driver.get<Bookings>(`/trips/${trip.id}/bookings`));
  expect(bookings).toMatchObject([
    {pickup: {place: {name: 'Binghamton'}}, dropoff: {place: {name: 'New York City'}}},
  ]);
  await open(driver, `drive/${trip.id}`);
  await expect(shown(page, /Binghamton/)).toBeVisible();
});

test('acceptance check 4: a blocked seat is not selectable', async ({open, world}) => {
  const trip = await world.postTrip(await world.driver(), {blockedSeats: [3]});
  await world.book(await world.student({name: 'Priya Shah'}), trip, {seat: 4});
  const page = await open(await world.student(), `trips/${trip.id}`);

  await button(page, 'Choose a seat').click();
  const blocked = button(page, 'Seat 3, blocked');
  await expect(blocked).toBeInViewport();
  await expect(blocked).toBeDisabled();
  await blocked.click({force: true});
  await expect(button(page, /^Seat 4.*Priya.*Junior, Cornell University/)).toBeDisabled();
  await expect(page).toHaveURL(new RegExp(`${trip.id}$`));
  await expectAccessible(page);

  await tapSeat(page, 2);
  await expect(page).toHaveURL(/checkout\/2/);
});

test('a seat stays under a finger that lands as the page stops scrolling', async ({
  open,
  world,
}) => {
  const trip = await world.postTrip(await world.driver());
  const page = await open(await world.student(), `trips/${trip.id}`);
  await expect(button(page, 'Choose a seat')).toBeVisible();
  const scrollToEnd = (seat: Element) => {
    seat.scrollIntoView();
    return seat.getBoundingClientRect().toJSON() as DOMRect;
  };
  const {x, y} = await button(page, 'Seat 2, free').evaluate(scrollToEnd);
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await expect(button(page, 'Choose a seat')).toBeHidden();
  await page.mouse.up();
  await expect(page).toHaveURL(/checkout\/2/);
  await button(page, /^Back$/).click();
  expect(await button(page, 'Seat 2, free').boundingBox()).toMatchObject({x, y});
});

test('a seat can be tapped as soon as "Choose a seat" shows it', async ({open, page, world}) => {
  await page.emulateMedia({reducedMotion: 'no-preference'});
  const trip = await world.postTrip(await world.driver());
  await open(await world.student(), `trips/${trip.id}`);
  const seat = button(page, 'Seat 2, free');
  const firstSeenAt = (element: Element) =>
    new Promise<DOMRect>(seen => {
      const look = () => seen(element.getBoundingClientRect().toJSON());
      addEventListener('scroll', look, {capture: true, once: true});
    });
  await seat.waitFor();
  const [{x, y}] = await Promise.all([
    seat.evaluate(firstSeenAt),
    button(page, 'Choose a seat').click(),
  ]);
  await expect(button(page, 'Choose a seat')).toBeHidden();
  await page.mouse.click(x + 20, y + 20, {delay: 100});
  await expect(page).toHaveURL(/checkout\/2/);
});

test('the stops can be changed, and the note belongs to the origin', async ({open, world}) => {
  const trip = await world.postTrip(await world.driver(), {pickupNote: NOTE});
  const page = await open(await world.student(), `trips/${trip.id}?pickupId=nowhere`);
  await expect(shown(page, NOTE)).toBeVisible();
  await expect(shown(page, 'via I-81')).toBeVisible();

  await button(page, 'Change drop-off').click();
  await page.getByRole('radio', {name: 'Scranton, PA'}).click();
  await button(page, 'Change pickup').click();
  await expect(page.getByRole('radio', {name: 'Ithaca, NY'})).toBeChecked();
  await expectAccessible(page);
  await expect(page.getByRole('radio', {name: /Scranton, PA|New York City/})).toHaveCount(0);
  await page.getByRole('radio', {name: 'Binghamton, NY'}).click();

  await expect(page.getByRole('img', {name: 'route from Binghamton to Scranton'})).toBeVisible();
  await expect(shown(page, 'Agree the spot in chat')).toBeVisible();
  await expect(shown(page, NOTE)).toBeHidden();
});

test('the seat map is fresh on return from Checkout', async ({open, world}) => {
  const trip = await world.postTrip(await world.driver());
  const page = await open(await world.student(), `trips/${trip.id}`);
  await tapSeat(page, 2);
  await world.book(await world.student({name: 'Priya Shah'}), trip);
  await button(page, /^Back$/).click();
  await expect(button(page, /^Seat 2.*Priya/)).toBeDisabled();
});

test('a trip that cannot be booked says why and where to go', async ({open, world}) => {
  const [driver, rider, stranger] = [
    await world.driver(),
    await world.student(),
    await world.student(),
  ];
  const trip = await world.postTrip(driver, {blockedSeats: [3, 4, 5]});
  const calledOff = await world.postTrip(driver, {hoursAhead: 96});
  const booking = await world.book(rider, trip);
  await world.succeeded(driver.post(`/trips/${calledOff.id}/cancel`));

  async function expectStanding(who: typeof rider, id: string, title: string, next: string) {
    const page = await open(who, `trips/${id}`);
    await expect(shown(page, title)).toBeVisible();
    await expect(button(page, next)).toBeVisible();
    await expect(button(page, /^Choose a seat|^Change/)).toHaveCount(0);
  }
  await expectStanding(driver, trip.id, 'This is your trip', 'Manage trip');
  await expectStanding(rider, trip.id, 'You have a seat on this ride', 'View booking');
  await expectStanding(stranger, trip.id, 'This ride is full', 'Find another ride');
  await expectStanding(stranger, calledOff.id, 'This ride was cancelled', 'Find another ride');
  await expectStanding(stranger, crypto.randomUUID(), "We couldn't load this", 'Find another ride');
  await world.succeeded(driver.post(`/bookings/${booking.id}/remove`));
  await expectStanding(rider, trip.id, 'The driver removed you', 'Find another ride');
  await world.setClock(trip.departAt);
  await expectStanding(stranger, trip.id, 'This ride has left', 'Find another ride');
});

test('a trip that has been seen stays readable offline', async ({open, world}) => {
  const trip = await world.postTrip(await world.driver(), {pickupNote: NOTE});
  const page = await open(await world.student());
  await rideCards(page).click();
  await expect(shown(page, 'Dana Driver')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(trip.id);

  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.reload();
  await expect(shown(page, 'Showing saved details')).toBeVisible();
  await expect(shown(page, NOTE)).toBeVisible();
  await expect(shown(page, 'Dana Driver')).toBeVisible();
});

test.describe('viewed from Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('Chicago to Indianapolis leaves in Central time and arrives in Eastern', async ({
    open,
    world,
  }) => {
    await world.postTrip(await world.driver(), {from: 'Chicago, IL', to: 'Indianapolis, IN'});
    const page = await open(await world.student({domain: 'ucla.edu'}));
    await searchFor(page, 'Chicago, IL', 'Indianapolis, IN');
    await expect(rideCards(page)).toContainText('Thu, Feb 4 • 9:00 AM CST');
    await expect(rideCards(page)).toContainText(/about (12|1):\d[05]\sPM EST/);

    await rideCards(page).click();
    await expect(shown(page, 'Pickup · 9:00 AM CST')).toBeVisible();
    await expect(shown(page, /Drop-off · about (12|1):\d\d PM EST/)).toBeVisible();
  });
});
