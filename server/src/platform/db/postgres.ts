import pg from 'pg';
import type {Logger} from 'pino';
import {columnParsers, createDatabase, type Database, type PreparedStatement} from './database';
import {createListener} from './postgres-listener';

const TIMEOUTS = {
  connectionTimeoutMillis: 10_000,
  // A database host that vanishes closes none of its connections.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Nor does a server that freezes, which would keep a trip locked for all the others.
  idle_in_transaction_session_timeout: 60_000,
};

export function openPostgres(url: string, log: Logger, poolSize = 10): Database {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(columnParsers)) types.setTypeParser(Number(oid), parse);
  const connection = {connectionString: url, ...TIMEOUTS};
  const pool = new pg.Pool({...connection, max: poolSize, types});
  // Unheard, these events would end the process whenever PostgreSQL restarts.
  pool.on('error', err => log.warn({err}, 'Lost an idle database connection'));
  pool.on('connect', client => client.on('error', () => undefined));
  const listener = createListener(connection, log);
  return createDatabase(pool, {
    prepared: async <Row>(statement: PreparedStatement, values: unknown[]) =>
      (await pool.query({...statement, values})).rows as Row[],
    listen: listener.listen,
    async close() {
      await listener.close();
      await pool.end();
    },
  });
}
