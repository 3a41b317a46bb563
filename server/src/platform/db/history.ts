import type {Database} from './database';

// For a process that keeps a copy of some rows exact. Triggers log each change with its transaction.

/** A point in the database's history. */
export interface Position {
  /** Which transactions have committed. */
  snapshot: string;
  /** Changes when PostgreSQL crashes or fails over. */
  epoch: string | null;
}

/** SQL: the columns of the present position. */
export const POSITION =
  'pg_current_snapshot()::text as snapshot, (select id from search_epoch) as epoch';

// Transactions commit out of order, so "since" means those that the last snapshot couldn't see.
// The upper bound passes over ids from another cluster, which a restored dump brings.
const UNSEEN = `(
  select pg_snapshot_xmax($1), pg_snapshot_xmax(pg_current_snapshot())
  union all select id, id from pg_snapshot_xip($1) id) unseen (first, last)`;

/**
 * SQL: a log's changes since the snapshot in $1, as `c`. Ranges that the planner can't look into
 * always use the index, and need only one plan.
 */
export const unseenIn = (log: string) => `${UNSEEN}, lateral (
  select * from ${log} where changed_in between first and last offset 0) c`;

const READ_POSITION = {
  name: 'search-position',
  text: `insert into search_epoch default values on conflict (is_only_row) do update set id = search_epoch.id
    returning pg_current_snapshot()::text as snapshot, id as epoch`,
};

export async function readPosition(db: Database): Promise<Position> {
  return (await db.prepared<Position>(READ_POSITION, []))[0]!;
}

const nextTransaction = ({snapshot}: Position) => BigInt(snapshot.split(':')[1]!);

/** After a crash, a failover or a restore, PostgreSQL may give out transaction ids a second time. */
export const followsFrom = (earlier: Position, later: Position): boolean =>
  later.epoch === earlier.epoch && nextTransaction(later) >= nextTransaction(earlier);
