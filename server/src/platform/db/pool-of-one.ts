import {Mutex} from 'async-mutex';
import type {PostgresPool, PostgresPoolClient} from 'kysely';

/** A pool around one connection, whose callers take turns. */
export function poolOfOne(
  query: (sql: string, values: unknown[]) => Promise<unknown>,
): PostgresPool {
  const turns = new Mutex();
  return {
    connect: async () => ({query, release: await turns.acquire()}) as unknown as PostgresPoolClient,
    end: () => turns.waitForUnlock(),
  };
}
