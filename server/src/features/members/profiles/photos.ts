import type {Db} from '../../../platform/db/database';
import {notFound} from '../../../platform/http/errors';
import {randomToken} from '../../../platform/secrets';

/** Each photo gets a new address, so caches may keep it for good and the old address stops working. */
export async function replacePhoto(trx: Db, userId: string, jpeg: Buffer | null): Promise<void> {
  const token = randomToken();
  // Updating the student first makes simultaneous changes take turns.
  const student = await trx
    .updateTable('users')
    .set({photoUrl: jpeg && `/photos/${token}`})
    .where('id', '=', userId)
    .returning('deletedAt')
    .executeTakeFirstOrThrow();
  if (jpeg && student.deletedAt) throw notFound('student');
  await trx.deleteFrom('photos').where('userId', '=', userId).execute();
  if (jpeg) await trx.insertInto('photos').values({userId, token, jpeg}).execute();
}

export async function loadPhoto(db: Db, token: string): Promise<Buffer> {
  const {jpeg} = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('token', '=', token)
    .executeTakeFirstOrThrow(() => notFound('photo'));
  return Buffer.from(jpeg);
}
