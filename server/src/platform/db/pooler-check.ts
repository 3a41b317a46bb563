import pg from 'pg';
import {DATABASE_LIMITS} from './limits';
import {connectionTo} from './postgres';

const ROUNDS = 3;

/**
 * Whether a connection keeps its session between transactions, as LISTEN and prepared statements
 * need. Behind a pooler in transaction mode, a listener that is idle hears nothing.
 */
export async function keepsSessions(url: string): Promise<boolean> {
  const connect = () => new pg.Client(connectionTo(url, DATABASE_LIMITS)).on('error', () => {});
  const [listener, sender] = [connect(), connect()];
  const channel = pg.escapeIdentifier(crypto.randomUUID());
  let heard = 0;
  listener.on('notification', () => (heard += 1));
  try {
    await listener.connect();
    await sender.connect();
    await listener.query(`listen ${channel}`);
    for (let round = 0; round < ROUNDS; round++) {
      await sender.query(`notify ${channel}`);
      // PostgreSQL delivers what is pending before it answers.
      await listener.query('select');
    }
    await listener.query(`unlisten ${channel}`);
    return heard === ROUNDS;
  } finally {
    await Promise.all([listener.end(), sender.end()]);
  }
}
