import {HOUR} from '@carpool/core';
import {expect, it} from 'vitest';
import {searchUrl} from '../../../test/searching';
import {useWorld} from '../../../test/use-world';

const world = useWorld();
const suggestedFor = student => world.succeeded(student.get('/trips/suggested'));
const namesOf = routes => routes.map(({origin, dest}) => `${origin.name} to ${dest.name}`);

it("suggests rides from the student's campus, or else other routes", async () => {
  const [driver, cornell] = [await world.driver(), await world.student()];
  const binghamton = await world.student({domain: 'binghamton.edu'});
  const ucla = await world.student({domain: 'ucla.edu'});
  expect(await suggestedFor(cornell)).toEqual({trips: [], routes: []});

  const later = await world.postTrip(driver, {hoursAhead: 72, priceCents: 2000});
  const sooner = await world.postTrip(driver, {hoursAhead: 24, priceCents: 3000});
  const north = await world.postTrip(driver, {from: 'Cornell', to: 'Buffalo', hoursAhead: 48});
  await world.postTrip(driver, {from: 'Buffalo', to: 'Ithaca, NY', hoursAhead: 77});

  const {trips, routes} = await suggestedFor(cornell);
  expect(trips.map(({id}) => id)).toEqual([sooner.id, north.id, later.id]);
  expect(namesOf(routes)).toEqual([
    'Cornell University to New York City',
    'Cornell University to Buffalo',
  ]);
  expect(routes[0]).toMatchObject({date: '2027-02-02', fromCents: 3000});
  expect((await suggestedFor(binghamton)).trips.map(({id}) => id)).toEqual([sooner.id, later.id]);
  expect(await suggestedFor(driver)).toEqual({trips: [], routes: []});

  const elsewhere = await suggestedFor(ucla);
  expect(elsewhere.trips).toEqual([]);
  expect(namesOf(elsewhere.routes)).toEqual([
    'Ithaca to New York City',
    'Cornell University to Buffalo',
    'Buffalo to Ithaca',
  ]);
  for (const {origin, dest, date} of elsewhere.routes) {
    const {body} = await ucla.get(searchUrl({origin: origin.id, dest: dest.id, date}));
    expect(body.trips).toHaveLength(1);
  }

  await world.advance(24 * HOUR);
  expect((await suggestedFor(cornell)).trips.map(({id}) => id)).toEqual([north.id, later.id]);
});
