import {dayIn, MINUTE} from '@carpool/core';
import {beforeAll, describe, expect, it} from 'vitest';
import {searchAs} from '../../../test/searching';
import {useWorld} from '../../../test/use-world';

const world = useWorld();
const NYC = 'New York City';
const date = '2027-02-05';
const departAt = `${date}T15:00:00Z`;
let rider, driver;

beforeAll(async () => {
  [rider, driver] = [await world.student(), await world.driver()];
});

const matchOf = async (trip, from, to, day = date) =>
  (await searchAs(world, rider, from, to, {date: day})).trips.find(({id}) => id === trip.id);

describe.each([
  {
    trip: {from: 'Ithaca, NY', to: NYC},
    shown: [
      ['Ithaca, NY', NYC],
      ['Cornell', NYC],
      ['Binghamton, NY', NYC],
      ['Binghamton University', NYC],
      ['Scranton, PA', 'Newark, NJ'],
      ['Ithaca, NY', 'Scranton, PA'],
      ['Ithaca, NY', 'Brooklyn'],
    ],
    hidden: [
      [NYC, 'Binghamton, NY'],
      ['Scranton, PA', 'Binghamton, NY'],
      ['Syracuse, NY', NYC],
      ['Ithaca, NY', 'Philadelphia'],
      ['Hoboken, NJ', 'Brooklyn'],
    ],
  },
  {
    trip: {from: 'Cornell', to: NYC},
    shown: [
      ['Ithaca, NY', NYC],
      ['Binghamton University', 'Columbia University'],
      ['Binghamton, NY', 'jfk'],
    ],
    hidden: [[NYC, 'Cornell']],
  },
  {
    trip: {from: 'Ithaca, NY', to: NYC, stopsOnTheWay: false},
    shown: [['Cornell', 'Brooklyn']],
    hidden: [['Binghamton, NY', NYC]],
  },
  {
    trip: {from: 'Boston', to: NYC},
    shown: [
      ['Hartford, CT', NYC],
      ['Cambridge, MA', 'New Haven, CT'],
    ],
    hidden: [['Boston', 'Northport, NY']],
  },
  {
    trip: {from: 'Austin', to: 'Dallas'},
    shown: [
      ['Waco', 'Dallas'],
      ['Round Rock', 'Waco'],
      ['Temple, TX', 'Irving, TX'],
    ],
    hidden: [['College Station', 'Dallas']],
  },
])('a trip posted as $trip', ({trip: options, shown, hidden}) => {
  let trip;
  beforeAll(async () => {
    trip = await world.postTrip(await world.driver(), {...options, departAt});
  });

  it.each(shown)('is shown from %s to %s', async (from, to) => {
    expect(await matchOf(trip, from, to)).toBeDefined();
  });

  it.each(hidden)('is not shown from %s to %s', async (from, to) => {
    expect(await matchOf(trip, from, to)).toBeUndefined();
  });
});

it('finds a ride to a via place', async () => {
  const options = {from: 'Kerrville, TX', to: 'Lorena, TX', viaIds: [world.place('Austin, TX').id]};
  const trip = await world.postTrip(await world.driver(), {...options, departAt});
  expect(await matchOf(trip, 'Kerrville, TX', 'Austin, TX')).toMatchObject({
    dropoff: {place: {name: 'Austin'}, milesAway: 0},
  });
});

it('picks up in Binghamton about an hour after leaving Ithaca', async () => {
  const trip = await world.postTrip(driver, {departAt});
  const match = await matchOf(trip, 'Binghamton, NY', NYC);
  expect(match).toMatchObject({
    origin: {name: 'Ithaca'},
    pickup: {place: {name: 'Binghamton'}, milesAway: 0},
    dropoff: {place: {name: NYC}, milesAway: 0, at: trip.stops.at(-1).at},
    driver: {name: 'Dana Driver', year: 'junior', school: 'Cornell University', ratingAvg: null},
    priceCents: 4000,
    goodPrice: trip.goodPrice,
    seatsFree: 4,
  });
  const minutes = (Date.parse(match.pickup.at) - Date.parse(departAt)) / MINUTE;
  expect(minutes).toBeGreaterThan(45);
  expect(minutes).toBeLessThan(80);
});

describe('days and time zones', () => {
  it('lists a 10 pm Eastern trip on its local day only', async () => {
    const trip = await world.postTrip(driver, {departAt: '2027-02-10T22:00:00-05:00'});
    expect(await matchOf(trip, 'Ithaca, NY', NYC, '2027-02-10')).toBeDefined();
    expect(await matchOf(trip, 'Ithaca, NY', NYC, '2027-02-11')).toBeUndefined();
  });

  it('lists a pickup after midnight on the day of the pickup', async () => {
    const trip = await world.postTrip(driver, {departAt: '2027-02-12T23:30:00-05:00'});
    expect(await matchOf(trip, 'Binghamton, NY', NYC, '2027-02-12')).toBeUndefined();
    expect(await matchOf(trip, 'Binghamton, NY', NYC, '2027-02-13')).toBeDefined();
  });

  it("finds tonight's 11 pm trip at 6:30 pm in Los Angeles", async () => {
    world.clock.set(new Date('2027-02-01T18:30:00-08:00'));
    const journey = {from: 'ucla', to: 'San Diego'};
    const trip = await world.postTrip(driver, {...journey, departAt: '2027-02-01T23:00:00-08:00'});
    expect(await matchOf(trip, 'ucla', 'San Diego', '2027-02-01')).toBeDefined();
  });

  it('leaves Chicago in Central time and reaches Indianapolis in Eastern', async () => {
    const trip = await world.postTrip(await world.driver(), {
      from: 'Chicago',
      to: 'Indianapolis',
      departAt,
    });
    expect(await matchOf(trip, 'Chicago', 'Indianapolis')).toMatchObject({
      pickup: {place: {timeZone: 'America/Chicago'}},
      dropoff: {place: {timeZone: 'America/Indiana/Indianapolis'}},
    });
  });

  it('keeps the hours of a 23-hour day', async () => {
    const [noon, late, next] = [
      await world.postTrip(driver, {departAt: '2027-03-14T12:00:00-04:00'}),
      await world.postTrip(driver, {departAt: '2027-03-14T23:59:00-04:00'}),
      await world.postTrip(await world.driver(), {departAt: '2027-03-15T00:00:00-04:00'}),
    ];
    const listed = async (day, timeOfDay) =>
      (await searchAs(world, rider, 'Ithaca, NY', NYC, {date: day, timeOfDay})).trips.map(
        ({id}) => id,
      );
    expect(await listed('2027-03-14', 'morning')).toEqual([]);
    expect(await listed('2027-03-14', 'afternoon')).toEqual([noon.id]);
    expect(await listed('2027-03-14', 'evening')).toEqual([late.id]);
    expect(await listed('2027-03-15', 'morning')).toEqual([next.id]);
  });

  it('offers no pickup more than 10 hours after the start', async () => {
    const trip = await world.postTrip(await world.driver(), {from: NYC, to: 'Denver', departAt});
    const listedFrom = async ({place, at}) => {
      const query = {origin: place.id, date: dayIn(at, place.timeZone)};
      const {trips} = await searchAs(world, rider, NYC, 'Denver', query);
      return trips.some(({id}) => id === trip.id);
    };
    expect(await listedFrom(trip.stops.findLast(({minutes}) => minutes <= 600))).toBe(true);
    expect(await listedFrom(trip.stops.find(({minutes}) => minutes > 660))).toBe(false);
  });
});
