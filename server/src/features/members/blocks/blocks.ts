import type {Db} from '../../../platform/db/database';
import {conflict} from '../../../platform/http/errors';
import {selectPeople} from '../profiles/person';
import {checkOtherUser} from '../profiles/other-user';

/** Every search reads a student's blocks, and the list comes in one page. */
const MAX_BLOCKS = 200;

/** A block works both ways, whoever made it. */
export async function isBlockedBetween(db: Db, oneId: string, otherId: string): Promise<boolean> {
  const pair = [oneId, otherId];
  const block = await db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', 'in', pair)
    .where('blockedId', 'in', pair)
    .executeTakeFirst();
  return block !== undefined;
}

export const listBlocked = (db: Db, blockerId: string) =>
  selectPeople(db)
    .innerJoin('blocks', 'blocks.blockedId', 'users.id')
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('users.id')
    .execute();

export async function block(db: Db, blockerId: string, blockedId: string, now: Date) {
  await checkOtherUser(db, blockerId, blockedId);
  const others = await db
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '<>', blockedId)
    .execute();
  if (others.length >= MAX_BLOCKS) {
    throw conflict('too_many_blocks', `You can block ${MAX_BLOCKS} people. Unblock someone first.`);
  }
  await db
    .insertInto('blocks')
    .values({blockerId, blockedId, createdAt: now})
    .onConflict(existing => existing.doNothing())
    .execute();
}

export async function unblock(db: Db, blockerId: string, blockedId: string) {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export async function forgetBlocks(db: Db, userId: string) {
  await db
    .deleteFrom('blocks')
    .where(row => row('blockerId', '=', userId).or('blockedId', '=', userId))
    .execute();
}
