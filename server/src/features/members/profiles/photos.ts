import type {Db} from '../../../platform/db/database';
import {notFound} from '../../../platform/http/errors';
import {randomToken, type Secrets} from '../../../platform/secrets';
import type {Services} from '../../../platform/services';

const TOKEN_LENGTH = 32;
const SIGNATURE_LENGTH = 11;

/** The signature grants nothing. It tells a real address from a made-up one without a query. */
const signed = (secrets: Secrets, token: string) =>
  token + secrets.keyedHash('photo', token).slice(0, SIGNATURE_LENGTH);

export const isSigned = (secrets: Secrets, address: string): boolean =>
  address === signed(secrets, address.slice(0, -SIGNATURE_LENGTH));

/** Each photo gets a new address, so caches may keep it for good and the old address stops working. */
export async function replacePhoto(
  {secrets}: Services,
  trx: Db,
  userId: string,
  jpeg: Buffer | null,
): Promise<void> {
  const token = randomToken().slice(0, TOKEN_LENGTH);
  // Updating the student first makes simultaneous changes take turns.
  const student = await trx
    .updateTable('users')
    .set({photoUrl: jpeg && `/photos/${signed(secrets, token)}`})
    .where('id', '=', userId)
    .returning('deletedAt')
    .executeTakeFirstOrThrow();
  if (jpeg && student.deletedAt) throw notFound('student');
  await trx.deleteFrom('photos').where('userId', '=', userId).execute();
  if (jpeg) await trx.insertInto('photos').values({userId, token, jpeg}).execute();
}

export async function loadPhoto({db, secrets}: Services, address: string): Promise<Buffer> {
  const {jpeg} = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('token', '=', isSigned(secrets, address) ? address.slice(0, -SIGNATURE_LENGTH) : address)
    .executeTakeFirstOrThrow(() => notFound('photo'));
  return Buffer.from(jpeg);
}

/** Runs once, after an upgrade from 1.0.0. Its unsigned addresses still load. */
export async function signPhotos({db, secrets}: Services): Promise<void> {
  for (const {userId, token} of await db
    .selectFrom('photos')
    .select(['userId', 'token'])
    .execute()) {
    await db
      .updateTable('users')
      .set({photoUrl: `/photos/${signed(secrets, token)}`})
      .where('id', '=', userId)
      .where('photoUrl', '=', `/photos/${token}`)
      .execute();
  }
}
