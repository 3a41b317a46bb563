import pg from 'pg';
import {afterAll, beforeAll, onTestFinished} from 'vitest';
import {startPostgres} from '../postgres';
import {createWorld} from '../world';
import {restore} from './backup';
import type {Facts} from './scene';

/** Gives a test file a PostgreSQL, and today's server on a dump that is restored into it. */
export function useRestoring() {
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  beforeAll(async () => {
    postgres = await startPostgres();
  });
  afterAll(() => postgres?.remove());

  return {
    createDatabase: () => postgres.createDatabase(),
    /** `beforeUpgrade` is SQL that adds to what the release stored. */
    async openRestored(dump: string, facts: Facts, beforeUpgrade?: string) {
      const databaseUrl = await postgres.createDatabase();
      restore(dump, databaseUrl);
      if (beforeUpgrade) {
        const client = new pg.Client(databaseUrl);
        await client.connect();
        await client.query(beforeUpgrade).finally(() => client.end());
      }
      const world = await createWorld({databaseUrl, secret: facts.secret});
      onTestFinished(world.close);
      world.clock.set(new Date(facts.now));
      return world;
    },
  };
}
