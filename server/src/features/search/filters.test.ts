import {addDays, DAY, shift} from '@carpool/core';
import {beforeEach, expect, it} from 'vitest';
import {copyTrip, searchAs, searchUrl} from '../../../test/searching';
import {useWorld} from '../../../test/use-world';

const world = useWorld();
const [ITHACA, NYC] = ['Ithaca, NY', 'New York City'];
let date = '2027-02-01';
let rider, driver, trip, db;

// Each test has a week and a trip of its own.
beforeEach(async () => {
  db = world.services.db;
  date = addDays(date, 7);
  [rider, driver] = [await world.student(), await world.driver()];
  trip = await world.postTrip(driver, {departAt: `${date}T15:00:00Z`, priceCents: 4000});
});

const search = (rest = {}, from = ITHACA, to = NYC) =>
  searchAs(world, rider, from, to, {date, ...rest});
const listed = async (...asked) => (await search(...asked)).trips.map(({id}) => id);
const daysLater = days => shift(new Date(trip.departAt), days * DAY);
const getMonth = rest =>
  rider.get(searchUrl({origin: trip.origin.id, dest: trip.dest.id, ...rest}, '/trips/calendar'));

it('"arrive by" goes by the clocks at the drop-off, on the searched day', async () => {
  const post = async time =>
    world.postTrip(await world.driver(), {
      from: 'Chicago',
      to: 'Indianapolis',
      departAt: `${date}T${time}-06:00`,
    });
  const [morning] = [await post('08:00'), await post('23:00')];
  const arrivingBy = arriveBy => listed({arriveBy}, 'Chicago', 'Indianapolis');
  expect(await arrivingBy('11:30')).toEqual([]);
  expect(await arrivingBy('12:30')).toEqual([morning.id]);
  expect(await arrivingBy('23:59')).toEqual([morning.id]);
});

it('luggage keeps rides with at least that much room, and none that says nothing', async () => {
  const [small, large] = await copyTrip(db, trip.id, [
    {luggage: 'backpack'},
    {luggage: 'suitcase'},
  ]);
  expect(await listed({luggage: 'backpack'})).toEqual([small, large].sort());
  expect((await search({luggage: 'carry_on'})).trips).toMatchObject([
    {id: large, luggage: 'suitcase'},
  ]);
});

it('the rating filter and Top rated go by stars earned as a driver', async () => {
  const passenger = await world.student();
  const [neverDrove] = await copyTrip(db, trip.id, [{driverId: passenger.id}]);
  const rate = ({id}, stars) => db.updateTable('users').set(stars).where('id', '=', id).execute();
  await rate(driver, {ratingSum: 21, ratingCount: 5, driverRatingSum: 1, driverRaters: 1});
  await rate(passenger, {ratingSum: 50, ratingCount: 10});
  expect(await listed({minRating: 4})).toEqual([]);
  expect((await search({sort: 'top_rated'})).trips).toMatchObject([
    {id: trip.id, driver: {ratingAvg: 4.2, driverRatingAvg: 1, driverRaters: 1}},
    {id: neverDrove, driver: {ratingAvg: 5, driverRatingAvg: null}},
  ]);
});

it('the fare for her own leg is shown, counted, sorted and filtered by', async () => {
  const [partWay] = await copyTrip(db, trip.id, [{partWayFares: true, priceCents: 4500}]);
  const leg = ['Scranton, PA', NYC];
  const {trips, days} = await search({sort: 'cheapest'}, ...leg);
  expect(trips).toMatchObject([
    {id: partWay, priceCents: 2400, seatPriceCents: 4500},
    {id: trip.id, priceCents: 4000, seatPriceCents: 4000},
  ]);
  expect(days[3].fromCents).toBe(2400);
  expect(await listed({maxPriceCents: 2400}, ...leg)).toEqual([partWay]);
  expect(await listed({sort: 'cheapest'})).toEqual([trip.id, partWay]);
});

it('$27 is a good price from Cornell to New York, and not to Binghamton', async () => {
  await world.succeeded(driver.patch(`/trips/${trip.id}`, {priceCents: 2700}));
  const rideTo = async to => (await search({}, 'Cornell', to)).trips;
  expect(await rideTo(NYC)).toMatchObject([{priceCents: 2700, goodPrice: true}]);
  expect(await rideTo('Binghamton, NY')).toMatchObject([{priceCents: 2700, goodPrice: false}]);
});

it('a part-way fare is the same in search and on the booking', async () => {
  await world.succeeded(driver.patch(`/trips/${trip.id}`, {partWayFares: true}));
  const [{priceCents, pickup, dropoff}] = (await search({}, 'Binghamton, NY', 'Newark, NJ')).trips;
  const stops = {pickupId: pickup.place.id, dropoffId: dropoff.place.id};
  const booking = await world.succeeded(
    rider.post(`/trips/${trip.id}/bookings`, {seat: 2, cardToken: 'tok_ok', ...stops}),
  );
  expect(priceCents).toBeLessThan(4000);
  expect(booking.fareCents).toBe(priceCents);
});

it('marks the ride on which she has a seat, for her alone and until she cancels', async () => {
  const booking = await world.book(rider, trip);
  const marks = async who =>
    (await searchAs(world, who, ITHACA, NYC, {date})).trips.map(({myBookingId}) => myBookingId);
  const other = await world.student();
  expect(await Promise.all([marks(rider), marks(other)])).toEqual([[booking.id], [null]]);
  await world.succeeded(rider.post(`/bookings/${booking.id}/cancel`));
  expect(await marks(rider)).toEqual([null]);
});

it.each([
  ['arriveBy', '24:00'],
  ['arriveBy', '9:30'],
  ['luggage', 'piano'],
  ['mySchool', 'maybe'],
])('names the field when %s is %s', async (field, value) => {
  const wanted = {origin: trip.origin.id, dest: trip.dest.id, date, [field]: value};
  const {status, body} = await rider.get(searchUrl(wanted));
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

it('a month gives each of its days, and refuses one that is over, far off or not a month', async () => {
  const {body} = await getMonth({month: '2027-02'});
  expect(body.days).toHaveLength(28);
  expect(body.days[7]).toEqual({date: '2027-02-08', count: 1, fromCents: 4000, hiddenByFilters: 0});
  for (const month of ['2027-01', '2999-12', '1000-01', '2027-13', '2027-02-01']) {
    expect(Object.keys((await getMonth({month})).body.error.fields)).toEqual(['month']);
  }
});

it('an empty day says what the filters hide around it, and the next day with a ride', async () => {
  await copyTrip(db, trip.id, [
    {departAt: daysLater(1)},
    {departAt: daysLater(200), priceCents: 3000},
  ]);
  const dayBefore = addDays(date, -1);
  const {days, nextDate} = await search({date: dayBefore, maxPriceCents: 3900});
  expect(days.map(({hiddenByFilters}) => hiddenByFilters)).toEqual([0, 0, 0, 0, 1, 1, 0]);
  expect(nextDate).toBe(addDays(date, 200));
  expect((await search({date: dayBefore})).nextDate).toBe(date);
  expect((await search()).nextDate).toBeNull();
  expect((await search({maxPriceCents: 2000})).nextDate).toBeNull();
});
