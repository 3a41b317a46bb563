import type {PostgresPool, PostgresPoolClient} from 'kysely';

/** A pool around one connection, whose callers take turns. */
export function poolOfOne(
  query: (sql: string, values: unknown[]) => Promise<unknown>,
): PostgresPool {
  let lastTurn = Promise.resolve();
  return {
    connect: () =>
      new Promise(grant => {
        lastTurn = lastTurn.then(
          () => new Promise(release => grant({query, release} as unknown as PostgresPoolClient)),
        );
      }),
    end: () => lastTurn,
  };
}
