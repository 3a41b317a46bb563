import {sql} from 'kysely';
import type {Db} from '../db/database';
import type {DeadlineKind, DeadlinePayloads} from './kinds';

/** Due whatever the clock says, and ahead of the dated work in its round. */
export const AT_ONCE = new Date(0);

/** `schedule` as a write, for `writeTogether`. */
export const scheduleWrite = <Kind extends DeadlineKind>(
  db: Db,
  kind: Kind,
  subjectId: DeadlinePayloads[Kind],
  dueAt: Date,
) =>
  db
    .insertInto('deadlines')
    .values({kind, subjectId, dueAt})
    .onConflict(existing =>
      existing.columns(['kind', 'subjectId']).doUpdateSet({
        dueAt,
        failures: 0,
        scheduledAt: sql`now()`,
        revision: sql`deadlines.revision + 1`,
      }),
    );

/**
 * Stores work in the caller's transaction, so that it exists exactly when its cause does.
 * A subject has one deadline of each kind: scheduling it again moves it.
 */
export async function schedule<Kind extends DeadlineKind>(
  db: Db,
  kind: Kind,
  subjectId: DeadlinePayloads[Kind],
  dueAt: Date,
): Promise<void> {
  await scheduleWrite(db, kind, subjectId, dueAt).execute();
}

const deleteDeadline = (db: Db, kind: DeadlineKind, subjectId: string) =>
  db.deleteFrom('deadlines').where('kind', '=', kind).where('subjectId', '=', subjectId);

export async function unschedule<Kind extends DeadlineKind>(
  db: Db,
  kind: Kind,
  subjectId: DeadlinePayloads[Kind],
): Promise<void> {
  await deleteDeadline(db, kind, subjectId).execute();
}

/** Lets a handler's transaction happen once. False if the deadline has been moved, or already taken. */
export async function takeIfDue<Kind extends DeadlineKind>(
  trx: Db,
  kind: Kind,
  subjectId: DeadlinePayloads[Kind],
  now: Date,
): Promise<boolean> {
  const taken = deleteDeadline(trx, kind, subjectId).where('dueAt', '<=', now);
  return (await taken.executeTakeFirstOrThrow()).numDeletedRows > 0n;
}
