import {sql, type OperationNodeSource} from 'kysely';
import type {Db} from './database';

/** An insert, update or delete that is built but not yet run. */
export type Write = OperationNodeSource;

/** Runs writes in one round trip. None sees another's changes, so no two may touch one row. */
export async function writeTogether(db: Db, writes: Write[]): Promise<void> {
  if (writes.length === 0) return;
  const parts = writes.map((write, index) => sql`${sql.id(`write${index}`)} as (${write})`);
  await sql`with ${sql.join(parts)} select`.execute(db);
}
