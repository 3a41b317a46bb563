import {beforeAll, expect, it} from 'vitest';
import {copyTrip, searchAs} from '../../../test/searching';
import {useWorld} from '../../../test/use-world';

const world = useWorld();
const [ITHACA, NYC] = ['Ithaca, NY', 'New York City'];
const date = '2027-02-05';
const departAt = `${date}T15:00:00Z`;
let rider, out, back;

beforeAll(async () => {
  rider = await world.student();
  out = await world.postTrip(await world.driver(), {from: ITHACA, to: NYC, departAt});
  back = await world.postTrip(await world.driver(), {from: NYC, to: ITHACA, departAt});
});

const search = (from, to, rest = {}) => searchAs(world, rider, from, to, {date, ...rest});

it.each([
  ['Edison, NJ', 24],
  ['Hicksville, NY', 30],
  ['Stamford, CT', 39],
])('a ride to New York gets a rider close to %s, about %i miles short', async (town, miles) => {
  const {trips, nearTrips, days, nextDate} = await search(ITHACA, town);
  expect(nearTrips).toMatchObject([{id: out.id, pickup: {milesAway: 0}}]);
  expect(Math.abs(nearTrips[0].dropoff.milesAway - miles)).toBeLessThan(0.15 * miles);
  expect([trips, days[3].count, nextDate]).toEqual([[], 0, null]);
});

it('gives the miles to the pickup on the way back, and not the ride the wrong way', async () => {
  const {nearTrips} = await search('Stamford, CT', ITHACA);
  expect(nearTrips).toMatchObject([{id: back.id, dropoff: {milesAway: 0}}]);
  expect(nearTrips[0].pickup.milesAway).toBeGreaterThan(35);
});

it.each([
  [ITHACA, 'Philadelphia'],
  [ITHACA, NYC],
])('lists no close ride from %s to %s', async (from, to) => {
  expect((await search(from, to)).nearTrips).toEqual([]);
});

it('lists ten at most, under the seats and filters, and with the first page only', async () => {
  const {db} = world.services;
  await copyTrip(db, out.id, Array(12).fill({priceCents: 2000, seatsFree: 1}));
  const direct = await world.postTrip(await world.driver(), {to: 'Edison, NJ', departAt});
  await copyTrip(db, direct.id, Array(20).fill({}));
  const closeRides = async rest => (await search(ITHACA, 'Edison, NJ', rest)).nearTrips;
  const {nearTrips, nextCursor} = await search(ITHACA, 'Edison, NJ');
  expect(nearTrips).toHaveLength(10);
  expect(await closeRides({cursor: nextCursor})).toEqual([]);
  expect(await closeRides({seats: 2})).toMatchObject([{id: out.id}]);
  expect(await closeRides({maxPriceCents: 1999})).toEqual([]);
});
