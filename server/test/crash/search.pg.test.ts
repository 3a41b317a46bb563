import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {startPostgres} from '../postgres';
import {searchAs} from '../searching';
import {createWorld} from '../world';

test('search sees a change whose transaction id was given out twice, across a crash', async () => {
  // A rollback is not flushed, so a crash forgets its id. The delay keeps it unflushed for the test.
  const postgres = await startPostgres({fsync: 'off', wal_writer_delay: '10s'});
  onTestFinished(postgres.remove);
  const world = await createWorld({databaseUrl: await postgres.createDatabase()});
  onTestFinished(world.close);
  world.services.log.level = 'silent';
  const {db} = world.services;
  const [rider, driver] = [await world.student(), await world.driver()];
  const trip = await world.postTrip(driver, {departAt: '2027-02-04T15:00:00Z'});
  const prices = async () => {
    const {trips} = await searchAs(world, rider, 'Ithaca, NY', 'New York City', {
      date: '2027-02-04',
    });
    return trips.map(({priceCents}) => priceCents);
  };
  const rollBack = async count => {
    for (let done = 0; done < count; done++) {
      await sql`begin; select pg_current_xact_id(); rollback`.execute(db);
    }
  };

  await rollBack(20);
  expect(await prices()).toEqual([4000]);
  postgres.crash();
  postgres.start();
  await expect.poll(async () => (await driver.get('/me')).status, {timeout: 20_000}).toBe(200);
  await world.succeeded(driver.patch(`/trips/${trip.id}`, {priceCents: 2000}));
  await rollBack(40);
  expect(await prices()).toEqual([2000]);
});
