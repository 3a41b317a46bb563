import {accountDeleted, studentRejoined} from '../members';

/** Comments by and about a deleted student are erased. The stars still count. */
export const forgetComments = accountDeleted.subscribe(async (_, trx, {userId}) => {
  await trx
    .updateTable('ratings')
    .set({comment: null})
    .where('comment', 'is not', null)
    .where(rating => rating('raterId', '=', userId).or('rateeId', '=', userId))
    .execute();
});

export const moveRatings = studentRejoined.subscribe(async (_, trx, {userId, formerIds}) => {
  await trx
    .updateTable('ratings')
    .set({rateeId: userId})
    .where('rateeId', 'in', formerIds)
    .execute();
});
