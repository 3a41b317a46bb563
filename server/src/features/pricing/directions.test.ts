import {DAY, type Directions, type ErrorBody} from '@carpool/core';
import {expect, test} from 'vitest';
import {useWorld} from '../../../test/use-world';
import type {Student, TripOptions} from '../../../test/world';

const world = useWorld();

async function directions(from: string, to: string, query = '', viewer?: Student) {
  const path = `/directions?origin=${world.place(from).id}&dest=${world.place(to).id}${query}`;
  return (await (viewer ?? (await world.student())).get<Directions & ErrorBody>(path)).body;
}

async function carry(trip: TripOptions, driver?: Student & {carId: string}) {
  const by = driver ?? (await world.driver());
  const posted = await world.postTrip(by, {hoursAhead: 2, ...trip});
  await world.board(by, await world.book(await world.student(), posted));
  return {...posted, by};
}

test('a drive has its line, stops and a price from its road miles', async () => {
  const drive = await directions('Ithaca, NY', 'New York City');
  expect(drive).toMatchObject({
    via: 'I-81',
    suggestion: {reason: 'distance', centsPerMile: 15, limit: null},
  });
  expect(drive.suggestedPriceCents).toBe(Math.round(drive.miles * 0.15) * 100);
  expect(drive.stops.map(({place}) => place.name)).toContain('Scranton');
  expect(drive.otherPrices).toBeUndefined();
});

test('the suggestion says when an end of the range decided it', async () => {
  expect(await directions('Ithaca, NY', 'Syracuse, NY')).toMatchObject({
    suggestedPriceCents: 1500,
    suggestion: {limit: 'min', lowCents: 1500, highCents: 1725},
  });
  expect(await directions('Ithaca, NY', 'Chicago')).toMatchObject({
    suggestedPriceCents: 6000,
    suggestion: {limit: 'max', lowCents: 5100, highCents: 6000},
  });
});

test('places with no road between them, and a place to itself, are refused', async () => {
  expect((await directions('Honolulu', 'Hilo')).error).toMatchObject({
    code: 'no_route',
    message: "We can't find a road between these places",
  });
  expect((await directions('Boston', 'Boston')).error.code).toBe('same_place');
});

test("with a date, it gives the fares that a rider's search would list, each driver once", async () => {
  const me = await world.driver();
  const route = {from: 'Ann Arbor', to: 'Chicago', departAt: '2027-02-05T22:00:00-05:00'};
  const post = async (options: TripOptions) =>
    world.postTrip(await world.driver(), {...route, ...options});
  const twice = await world.driver();
  await world.postTrip(twice, {...route, priceCents: 5000});
  await world.postTrip(twice, {...route, priceCents: 4500, departAt: '2027-02-05T06:00:00-05:00'});
  await post({priceCents: 3000});
  await post({from: 'Ypsilanti', priceCents: 3000});
  await world.postTrip(me, route);
  await post({from: 'Chicago', to: 'Ann Arbor'});
  await post({to: 'Kalamazoo'});

  const pricesOn = async (date: string) =>
    (await directions(route.from, route.to, `&date=${date}`, me)).otherPrices;
  expect(await pricesOn('2027-02-05')).toEqual([
    {priceCents: 3000, rides: 2},
    {priceCents: 4500, rides: 1},
  ]);
  for (const date of ['2027-02-06', '1000-01-01', '2999-12-31'])
    expect(await pricesOn(date)).toEqual([]);
});

test('a car that passes through counts, at its fare for the leg', async () => {
  const departAt = '2027-02-12T10:00:00-05:00';
  await world.postTrip(await world.driver(), {departAt, priceCents: 2000});
  const {id} = await world.postTrip(await world.driver(), {departAt, priceCents: 4000});
  await world.services.db
    .updateTable('trips')
    .set({partWayFares: true})
    .where('id', '=', id)
    .execute();
  const {otherPrices} = await directions('Binghamton, NY', 'New York City', '&date=2027-02-12');
  expect(otherPrices).toEqual([
    {priceCents: 2000, rides: 1},
    {priceCents: 3200, rides: 1},
  ]);
});

test('a part-way fare is learned for its own leg, and not for the whole trip', async () => {
  const fares = [];
  for (let drivers = 0; drivers < 5; drivers++) {
    const driver = await world.driver();
    const trip = await world.postTrip(driver, {
      hoursAhead: 2,
      priceCents: 6000,
      partWayFares: true,
    });
    const seat = {seat: 2, cardToken: 'tok_ok', pickupId: world.place('Scranton, PA').id};
    const booking = await world.succeeded(
      (await world.student()).post(`/trips/${trip.id}/bookings`, seat),
    );
    await world.board(driver, booking);
    fares.push(booking.fareCents);
  }
  expect(fares[0]).toBeLessThan(3500);
  expect((await directions('Scranton, PA', 'New York City')).suggestedPriceCents).toBe(fares[0]);
  expect((await directions('Ithaca, NY', 'New York City')).suggestion.reason).toBe('distance');
});

test('five drivers who carried riders near both ends make the median the suggestion, for 180 days', async () => {
  const route = {from: 'Austin, TX', to: 'Dallas'};
  const suggested = () => directions(route.from, route.to);
  const {by: regular} = await carry({...route, priceCents: 2000});
  await carry({...route, priceCents: 2100, hoursAhead: 4}, regular);
  await carry({from: 'University of Texas at Austin', to: 'Irving, TX', priceCents: 4000});
  await carry({from: 'Dallas', to: 'Austin, TX', priceCents: 4500});
  await carry({...route, priceCents: 5000});

  // None of these is a fifth driver: too far off, never boarded, and refunded.
  await carry({from: 'Waco', to: 'Dallas', priceCents: 1500});
  await world.book(await world.student(), await world.postTrip(await world.driver(), route));
  const refunded = await carry({...route, priceCents: 1500});
  await world.succeeded(refunded.by.post(`/trips/${refunded.id}/cancel`));
  expect((await suggested()).suggestion.reason).toBe('distance');

  await carry({...route, priceCents: 6000});
  expect(await suggested()).toMatchObject({
    suggestedPriceCents: 4250,
    suggestion: {reason: 'recent_fares', limit: null, lowCents: 3613, highCents: 4887},
  });
  expect((await world.postTrip(await world.driver(), {...route, priceCents: 3600})).goodPrice).toBe(
    true,
  );

  await world.advance(179 * DAY);
  expect((await suggested()).suggestion.reason).toBe('recent_fares');
  await world.advance(DAY);
  expect((await suggested()).suggestion.reason).toBe('distance');
});
