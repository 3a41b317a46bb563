import {accountDeleted} from '../accounts/deletion';
import {studentRejoined} from '../accounts/former-addresses';

/** Blocks against a deleted student belong to those who made them, so they stay. */
export const forgetBlocks = accountDeleted.subscribe(async (_, trx, {userId}) => {
  await trx.deleteFrom('blocks').where('blockerId', '=', userId).execute();
});

export const moveBlocks = studentRejoined.subscribe(async (_, trx, {userId, formerIds}) => {
  const moved = await trx
    .deleteFrom('blocks')
    .where('blockedId', 'in', formerIds)
    .returningAll()
    .execute();
  if (moved.length === 0) return;
  await trx
    .insertInto('blocks')
    .values(moved.map(block => ({...block, blockedId: userId})))
    .onConflict(twice => twice.doNothing())
    .execute();
});
