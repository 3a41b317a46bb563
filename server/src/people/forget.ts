import type {Db} from '../db/database';

/** Erases a deleted student's photo and words. The stars they gave still count for others. */
export async function forgetProfile(trx: Db, userId: string): Promise<void> {
  await trx.updateTable('users').set({bio: '', photoUrl: null}).where('id', '=', userId).execute();
  await trx.deleteFrom('photos').where('userId', '=', userId).execute();
  await trx
    .updateTable('ratings')
    .set({comment: null})
    .where(rating => rating('raterId', '=', userId).or('rateeId', '=', userId))
    .execute();
}
