import type {Db} from '../../../platform/db/database';
import {replacePhoto} from './photos';

/** Erases a deleted student's photo and words. The stars they gave still count for others. */
export async function forgetProfile(trx: Db, userId: string): Promise<void> {
  await replacePhoto(trx, userId, null);
  await trx.updateTable('users').set({bio: ''}).where('id', '=', userId).execute();
  await trx
    .updateTable('ratings')
    .set({comment: null})
    .where('comment', 'is not', null)
    .where(rating => rating('raterId', '=', userId).or('rateeId', '=', userId))
    .execute();
}
