import type {Db} from '../db/database';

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
