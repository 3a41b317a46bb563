import type {Db} from '../../../platform/db/database';
import {invalid, notFound} from '../../../platform/http/errors';
import {currentAccountId} from './former-addresses';

/** The account that a block or a report falls on. Deleting one escapes neither. */
export async function findOtherUser(db: Db, viewerId: string, userId: string): Promise<string> {
  const {id} = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', await currentAccountId(db, userId))
    .executeTakeFirstOrThrow(() => notFound('person'));
  if (id === viewerId) throw invalid({userId: "That's your own account"});
  return id;
}
