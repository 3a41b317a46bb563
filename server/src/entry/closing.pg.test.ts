import {once} from 'node:events';
import {request} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {startPostgres} from '../../test/postgres';
import {createWorld} from '../../test/world';

let postgres: Awaited<ReturnType<typeof startPostgres>>;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres?.remove());

describe.each(['PostgreSQL', 'PGlite'])('closing a server on %s', kind => {
  const open = async () =>
    createWorld({databaseUrl: kind === 'PostgreSQL' ? await postgres.createDatabase() : undefined});

  test('finishes a booking whose caller has left', async () => {
    const world = await open();
    const {gateway, db} = world.services;
    const [rider, trip] = [await world.student(), await world.postTrip(await world.driver())];
    const booking = request(`${await world.listen()}/trips/${trip.id}/bookings`, {
      method: 'POST',
      headers: {authorization: `Bearer ${rider.token}`, 'content-type': 'application/json'},
    }).on('error', () => undefined);
    // Only the request itself may settle this booking.
    await world.workers.stop();

    const {hold} = gateway;
    const closing = new Promise(resolve => {
      vi.spyOn(gateway, 'hold').mockImplementation(async terms => {
        booking.destroy();
        resolve(world.close());
        await once(world.app.server, 'close');
        await sleep(100);
        return hold(terms);
      });
    });
    const {close} = world.services.db;
    let stored;
    vi.spyOn(world.services.db, 'close').mockImplementation(async () => {
      stored = await db.selectFrom('bookings').select('status').execute();
      await close();
    });
    booking.end(JSON.stringify({seat: 2, cardToken: 'tok_ok'}));
    await closing;
    expect(stored).toEqual([{status: 'held'}]);
  });

  test('finishes the reloads of campuses that it has begun', async () => {
    const {services, close} = await open();
    const errors = vi.spyOn(services.log, 'error');
    const reloads = vi.spyOn(services.geography, 'setCampuses');
    await sql`select pg_notify('schools_changed', n::text) from generate_series(1, 50) n`.execute(
      services.db,
    );
    await vi.waitFor(() => expect(reloads).toHaveBeenCalled(), {interval: 1, timeout: 30_000});
    await close();
    expect(reloads.mock.calls.length).toBeGreaterThanOrEqual(50);
    expect(errors).not.toHaveBeenCalled();
  });
});
