import {sql} from 'kysely';
import type {Db} from '../db/database';

interface Claim {
  kinds: string[];
  now: Date;
  upToId?: number;
  /** Milliseconds, on the database's own clock. */
  lease: number;
}

export interface Claimed {
  id: number;
  kind: string;
  subjectId: string;
  revision: number;
  failures: number;
  newestId: number;
}

const leaseEnd = (lease: number) => sql<Date>`now() + ${lease} * interval '1 millisecond'`;

// Each kind is read from its own part of the index, so a backlog of one slows no other.
const claimable = (now: Date) => sql`from deadlines
  where kind = wanted and due_at <= ${now} and (leased_until is null or leased_until < now())`;

export async function dueKinds(db: Db, kinds: string[], now: Date): Promise<string[]> {
  const {rows} = await sql<{wanted: string}>`
    select wanted from unnest(${kinds}::text[]) wanted,
    lateral (select ${claimable(now)} order by due_at limit 1) next`.execute(db);
  return rows.map(({wanted}) => wanted);
}

/** Leases the earliest deadline that is due, so that no other worker takes it. */
export async function claimNext(db: Db, claim: Claim): Promise<Claimed | undefined> {
  const {kinds, now, upToId = Number.MAX_SAFE_INTEGER, lease} = claim;
  const {rows} = await sql<Claimed>`
    update deadlines set leased_until = ${leaseEnd(lease)} where id = (
      select id from unnest(${kinds}::text[]) wanted, lateral (
        select id, due_at ${claimable(now)} and id <= ${upToId}
        order by due_at, id limit 1 for update skip locked) next
      order by due_at, id limit 1)
    returning id, kind, subject_id, revision, failures,
      (select max(id) from deadlines) as newest_id`.execute(db);
  return rows[0];
}

export const renewLease = (db: Db, id: number, lease: number) =>
  db
    .updateTable('deadlines')
    .set({leasedUntil: leaseEnd(lease)})
    .where('id', '=', id)
    .where('leasedUntil', 'is not', null)
    .execute();
