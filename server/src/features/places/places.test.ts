import {dayIn} from '@carpool/core';
import {expect, it, vi} from 'vitest';
import {useWorld} from '../../../test/use-world';

const world = useWorld();

it("finds a campus by its school's e-mail domain", () => {
  const [first] = world.services.geography.searchPlaces('utexas');
  expect(first.name).toBe('University of Texas at Austin');
});

it('builds its indexes as the server starts listening', async () => {
  const warming = vi.spyOn(world.services.geography, 'warmUp');
  await world.listen();
  await vi.waitFor(() => expect(warming).toHaveBeenCalledOnce());
});

it('marks guesses, gives counties, and says when a place is abroad', async () => {
  const student = await world.student();
  const ask = async q => (await student.get(`/places?${new URLSearchParams({q})}`)).body;
  expect((await ask('Wexford, Pa.')).places).toMatchObject([{county: 'Allegheny County'}]);
  expect((await ask('philadelpia')).places[0]).toMatchObject({name: 'Philadelphia', guess: true});
  expect(await ask('Toronto, Ontario')).toEqual({places: [], abroad: true});
});

it("puts the student's own campus first among those with its initials", async () => {
  const student = await world.student({domain: 'oregonstate.edu'});
  const {body} = await student.get('/places?q=OSU');
  expect(body.places[0].name).toBe('Oregon State University');
});

it('finds a ride to a minor place from the towns near it, also those searched before', async () => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const dropoffsFor = async (to, date) => {
    const query = {origin: world.place('Ithaca, NY').id, dest: world.place(to).id, date};
    const {body} = await rider.get(`/trips?${new URLSearchParams(query)}`);
    return body.trips.map(({dropoff}) => dropoff.place.name);
  };
  const {departAt} = world.tripBody(driver.carId);
  const date = dayIn(new Date(departAt), 'America/New_York');
  expect(await dropoffsFor('Bradford Woods, PA', date)).toEqual([]);

  await world.postTrip(driver, {to: 'Wexford, PA'});
  expect(await dropoffsFor('Bradford Woods, PA', date)).toEqual(['Wexford']);
  expect(await dropoffsFor('Wexford, PA', date)).toEqual(['Wexford']);
});
