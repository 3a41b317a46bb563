import {accountDeleted} from '../members';

/** Comments by and about a deleted student are erased. The stars still count. */
export const forgetComments = accountDeleted.subscribe(async (_, trx, {userId}) => {
  await trx
    .updateTable('ratings')
    .set({comment: null})
    .where('comment', 'is not', null)
    .where(rating => rating('raterId', '=', userId).or('rateeId', '=', userId))
    .execute();
});
