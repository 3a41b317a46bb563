import type {Db} from '../../../platform/db/database';
import {invalid, notFound} from '../../../platform/http/errors';

/** Deleted accounts count: leaving doesn't escape a report. */
export async function checkOtherUser(db: Db, viewerId: string, userId: string): Promise<void> {
  if (userId === viewerId) throw invalid({userId: "That's your own account"});
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('person'));
}
