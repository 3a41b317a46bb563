import {addDays} from '@carpool/core';
import {expect, it} from 'vitest';
import {searchAs} from '../../../test/searching';
import {useWorld} from '../../../test/use-world';
import {loadCampuses} from '../members/schools/campuses';

const world = useWorld();
const [ITHACA, NYC] = ['Ithaca, NY', 'New York City'];
const date = '2027-02-05';

it('finds a new route between places that were searched before, and forgets one that has gone', async () => {
  const rider = await world.student();
  const post = async (from, to, day) => {
    const driver = await world.driver();
    const departAt = `${day}T15:00:00Z`;
    const {id} = await world.postTrip(driver, {from, to, departAt, stopsOnTheWay: false});
    return {id, cancel: () => world.succeeded(driver.post(`/trips/${id}/cancel`))};
  };
  async function found(to) {
    const {trips, nearTrips, nextDate} = await searchAs(world, rider, ITHACA, to, {date});
    return [...[trips, nearTrips].map(rides => rides.map(({id}) => id)), nextDate];
  }
  const both = async () => [await found(NYC), await found('Stamford, CT')];
  const nothing = [[], [], null];
  await post(NYC, ITHACA, date);
  await post('Stamford, CT', 'Boston', date);
  expect(await both()).toEqual([nothing, nothing]);

  const trip = await post(ITHACA, NYC, date);
  expect(await both()).toEqual([
    [[trip.id], [], null],
    [[], [trip.id], null],
  ]);
  await trip.cancel();
  expect(await both()).toEqual([nothing, nothing]);

  const later = addDays(date, 60);
  await post(ITHACA, NYC, later);
  expect(await found(NYC)).toEqual([[], [], later]);
});

it('finds the trips of a campus that has moved, from a town that was searched before', async () => {
  const {db} = world.services;
  const school = {name: 'Cayuga College', state: 'NY', timeZone: 'America/New_York'};
  const [rider, town] = [await world.student(), 'Rochester, NY'];
  const post = async (from, to) =>
    world.postTrip(await world.driver(), {from, to, departAt: `${date}T15:00:00Z`});
  const listed = async () => (await searchAs(world, rider, town, NYC, {date})).trips;
  await db
    .insertInto('schools')
    .values({...school, lat: 42.42, lng: -76.5})
    .execute();
  await loadCampuses(world.services);
  await post(town, 'Cleveland');
  const {id} = await post(school.name, NYC);
  expect(await listed()).toEqual([]);

  await db
    .updateTable('schools')
    .set({lat: 43.13, lng: -77.63})
    .where('name', '=', school.name)
    .execute();
  await loadCampuses(world.services);
  expect(await listed()).toMatchObject([{id}]);
});
