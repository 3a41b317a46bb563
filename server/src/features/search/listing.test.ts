import {addDays, HOUR, searchResultsSchema, shift} from '@carpool/core';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {copyTrip, searchAs, searchUrl} from '../../../test/searching';
import {useWorld} from '../../../test/use-world';
import {loadCampuses} from '../members/schools/campuses';

const world = useWorld();
const [FROM, TO] = ['Ithaca, NY', 'New York City'];
let date = '2027-02-01';
let rider, driver, trip, db;

// Each test has a week and a trip of its own.
beforeEach(async () => {
  db = world.services.db;
  date = addDays(date, 7);
  [rider, driver] = [await world.student(), await world.driver()];
  trip = await world.postTrip(driver, {departAt: `${date}T15:00:00Z`});
});

const search = (parameters = {}, who = rider) =>
  searchAs(world, who, FROM, TO, {date, ...parameters});
const listed = async (parameters, who) => (await search(parameters, who)).trips.map(({id}) => id);
const changeDriver = change =>
  db.updateTable('users').set(change).where('id', '=', driver.id).execute();

describe('what is left out', () => {
  it('any field that the schema does not name', async () => {
    const fromCampus = await world.postTrip(await world.driver(), {
      from: 'Cornell',
      departAt: trip.departAt,
    });
    const results = await search();
    expect(results.trips.map(({id}) => id).sort()).toEqual([trip.id, fromCampus.id].sort());
    expect(results).toEqual(searchResultsSchema.parse(results));
  });

  it("the rider's own trip", async () => {
    expect(await listed()).toEqual([trip.id]);
    expect(await listed({}, driver)).toEqual([]);
  });

  it('a trip that has left by the clock, even for a later pickup', async () => {
    world.clock.set(shift(new Date(trip.departAt), -1));
    expect(await listed()).toEqual([trip.id]);
    world.clock.set(new Date(trip.departAt));
    const results = await searchAs(world, rider, 'Scranton, PA', TO, {date});
    expect(results.trips).toEqual([]);
    expect(results.days[3]).toEqual({date, count: 0, fromCents: null, hiddenByFilters: 0});
  });

  it('a cancelled trip', async () => {
    expect(await listed()).toEqual([trip.id]);
    await world.succeeded(driver.post(`/trips/${trip.id}/cancel`));
    expect(await listed()).toEqual([]);
  });

  it('a trip with too few seats, until one frees up', async () => {
    await world.succeeded(driver.patch(`/trips/${trip.id}`, {blockedSeats: [3, 4, 5]}));
    expect(await listed({seats: 2})).toEqual([]);
    expect((await search({seats: 1})).trips).toMatchObject([{seatsFree: 1}]);
    const friend = await world.student();
    const booking = await world.book(friend, trip);
    expect(await listed()).toEqual([]);
    await world.succeeded(friend.post(`/bookings/${booking.id}/cancel`));
    expect(await listed()).toEqual([trip.id]);
  });

  it("a suspended driver's trip", async () => {
    expect(await listed()).toEqual([trip.id]);
    await changeDriver({suspendedAt: world.clock.now()});
    expect(await listed()).toEqual([]);
  });

  it('a trip of someone blocked either way, and only for those two', async () => {
    const [blocked, bystander] = [await world.student(), await world.student()];
    const createdAt = world.clock.now();
    await db
      .insertInto('blocks')
      .values([
        {blockerId: rider.id, blockedId: driver.id, createdAt},
        {blockerId: driver.id, blockedId: blocked.id, createdAt},
      ])
      .execute();
    const lists = await Promise.all([rider, blocked, bystander].map(who => listed({}, who)));
    expect(lists).toEqual([[], [], [trip.id]]);
  });
});

it('shows a new price, name and rating at once, and nothing private', async () => {
  await search();
  await world.succeeded(driver.patch(`/trips/${trip.id}`, {priceCents: 1500}));
  await changeDriver({name: '李明', ratingSum: 9, ratingCount: 2});
  const {trips, days} = await search();
  expect(trips).toMatchObject([
    {priceCents: 1500, goodPrice: true, driver: {name: '李明', ratingAvg: 4.5, ratingCount: 2}},
  ]);
  expect(days[3]).toEqual({date, count: 1, fromCents: 1500, hiddenByFilters: 0});
  expect(JSON.stringify(trips)).not.toMatch(/@cornell|2005-04-12/);
});

it('counts the days either side under the same filters, and says how many they hide', async () => {
  const departAt = shift(new Date(trip.departAt), 24 * HOUR);
  await copyTrip(db, trip.id, [{priceCents: 2000}, {departAt}, {departAt, priceCents: 2500}]);
  const {days, hiddenByFilters} = await search({maxPriceCents: 3000});
  expect(days.map(({count}) => count)).toEqual([0, 0, 0, 1, 1, 0, 0]);
  expect(days[4]).toEqual({date: addDays(date, 1), count: 1, fromCents: 2500, hiddenByFilters: 1});
  expect(hiddenByFilters).toBe(1);
});

it('neither repeats nor skips a ride when others come and go between pages', async () => {
  const all = [trip.id, ...(await copyTrip(db, trip.id, Array(30).fill({})))];
  const first = await search({sort: 'cheapest'});
  await copyTrip(db, trip.id, Array(3).fill({priceCents: 1500}));
  const lastSeen = first.trips.at(-1).id;
  await db.updateTable('trips').set({status: 'cancelled'}).where('id', '=', lastSeen).execute();
  const second = await search({sort: 'cheapest', cursor: first.nextCursor});
  expect([...first.trips, ...second.trips].map(({id}) => id)).toEqual(all.sort());
  expect(second.nextCursor).toBeNull();
});

it('makes as many queries for a page of 20 cards as for a page of one', async () => {
  async function queriesFor(cards) {
    await search();
    const spies = [
      vi.spyOn(world.services.db, 'prepared'),
      vi.spyOn(db.getExecutor(), 'executeQuery'),
    ];
    expect(await listed()).toHaveLength(cards);
    const count = spies.flatMap(spy => spy.mock.calls).length;
    vi.restoreAllMocks();
    return count;
  }
  expect(await queriesFor(1)).toBe(2);
  const others = await Promise.all(Array.from({length: 19}, () => world.student()));
  await copyTrip(
    db,
    trip.id,
    others.map(({id}) => ({driverId: id})),
  );
  expect(await queriesFor(20)).toBe(2);
});

it('follows a campus that is added, renamed and removed while running', async () => {
  const school = {name: 'Cayuga College', state: 'NY', lat: 42.42, lng: -76.5};
  const changeSchools = async query => {
    const row = await query.returning('id').executeTakeFirst();
    await loadCampuses(world.services);
    return row.id;
  };
  await search();
  const id = await changeSchools(
    db.insertInto('schools').values({...school, timeZone: 'America/New_York'}),
  );
  const posted = await world.postTrip(await world.driver(), {
    from: school.name,
    departAt: trip.departAt,
  });
  const originName = async () =>
    (await search()).trips.find(match => match.id === posted.id)?.origin.name;
  expect(await listed({origin: `campus:${id}`})).toContain(trip.id);
  expect(await originName()).toBe(school.name);

  await changeSchools(db.updateTable('schools').set({name: 'Lake College'}).where('id', '=', id));
  expect(await originName()).toBe('Lake College');
  // The trip was filed as heading south-east, and now leaves from beyond its destination.
  const moved = {lat: 40.91, lng: -73.12};
  await changeSchools(db.updateTable('schools').set(moved).where('id', '=', id));
  expect(await listed({origin: `campus:${id}`})).toEqual([posted.id]);
  await changeSchools(db.deleteFrom('schools').where('id', '=', id));
  const onTheWay = await searchAs(world, rider, 'Scranton, PA', TO, {date});
  expect(onTheWay.trips.map(({origin}) => origin.name)).toContain('Lake College');
});

describe('bad searches', () => {
  it.each([
    ['origin', 'town:nowhere'],
    ['dest', undefined],
    ['date', '2027-01-31'],
    ['date', '2027-02-30'],
    ['date', '0001-01-01'],
    ['date', '9999-12-31'],
    ['seats', 0],
    ['seats', 7],
    ['seats', 1.5],
    ['sort', 'fastest'],
    ['cursor', 'nonsense'],
  ])('name the field when %s is %s', async (field, value) => {
    const wanted = {origin: trip.origin.id, dest: trip.dest.id, date, [field]: value};
    const {status, body} = await rider.get(searchUrl(wanted));
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  });

  it("refuse a place to itself, another sort's cursor, and a guest", async () => {
    const wanted = {origin: trip.origin.id, dest: trip.dest.id, date};
    const refusal = async change => (await rider.get(searchUrl({...wanted, ...change}))).body.error;
    await copyTrip(db, trip.id, Array(20).fill({}));
    const {nextCursor} = await search({sort: 'earliest'});
    expect((await refusal({dest: wanted.origin})).fields).toHaveProperty('dest');
    expect((await refusal({sort: 'cheapest', cursor: nextCursor})).fields).toHaveProperty('cursor');
    expect((await world.guest.get(searchUrl(wanted))).status).toBe(401);
  });
});
