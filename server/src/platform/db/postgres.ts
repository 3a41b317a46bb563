import type {PostgresPoolClient} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import {columnParsers, createDatabase, type Database, type PreparedStatement} from './database';
import {DATABASE_LIMITS, type DatabaseLimits} from './limits';
import {createLockQueue} from './lock-queue';
import {NO_REPLY} from './outage';
import {createListener} from './postgres-listener';

const POOL_SIZE = 10;
/** Connections that transactions which wait for locks must leave to all other work. */
const RESERVED = 3;

export const connectionTo = (url: string, limits?: DatabaseLimits): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: (limits ?? DATABASE_LIMITS).reply,
  query_timeout: limits?.reply,
  // A database host that vanishes closes none of its connections.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

/** Sent as statements, since PgBouncer refuses them as start-up parameters. */
const sessionSettings = (limits?: DatabaseLimits) =>
  Object.entries({
    // A server that freezes would keep its trip locked for all the others.
    idle_in_transaction_session_timeout: 60_000,
    // Compiling a plan takes longer than any query here, and a large table's estimates set it off.
    jit: 'off',
    ...(limits && {lock_timeout: limits.lock, statement_timeout: limits.statement}),
  })
    .map(([name, value]) => `set ${name} = ${value}`)
    .join(';');

/** Kysely returns every connection to the pool, even one that has stalled, unless it is closed. */
function closedOnStall(client: pg.PoolClient) {
  const query = (text: string, values: unknown[]) =>
    client.query(text, values).catch((error: Error) => {
      if (error.message === NO_REPLY) void client.end();
      throw error;
    });
  return {query, release: () => client.release()} as unknown as PostgresPoolClient;
}

/** Without `limits`, statements take as long as they need, as migrations and bulk loads do. */
export function openPostgres(url: string, log: Logger, limits?: DatabaseLimits): Database {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(columnParsers)) types.setTypeParser(Number(oid), parse);
  const pool = new pg.Pool({
    ...connectionTo(url, limits),
    max: POOL_SIZE,
    types,
    // Unheard, error events would end the process whenever PostgreSQL restarts.
    onConnect: client => client.on('error', () => undefined).query(sessionSettings(limits)),
  });
  pool.on('error', err => log.warn({err}, 'Lost an idle database connection'));
  const listening = limits ?? DATABASE_LIMITS;
  const listener = createListener(connectionTo(url, listening), listening.heartbeat, log);
  return createDatabase(
    {connect: () => pool.connect().then(closedOnStall), end: () => pool.end()},
    {
      prepared: async <Row>(statement: PreparedStatement, values: unknown[]) =>
        (await pool.query({...statement, values})).rows as Row[],
      queued: limits ? createLockQueue(POOL_SIZE - RESERVED, limits.lock) : (_, work) => work(),
      listen: listener.listen,
      async close() {
        await listener.close();
        await pool.end();
      },
    },
  );
}
