import {sql} from 'kysely';
import type {Db} from '../db/database';
import {chatPath} from './thread';

/** Erases what a student wrote, with the dots and the notices that quote it. */
export async function forgetMessages(trx: Db, userId: string): Promise<void> {
  const written = await trx
    .selectFrom('messages')
    .select('bookingId')
    .distinct()
    .where('senderId', '=', userId)
    .execute();
  const bookingIds = written.map(({bookingId}) => bookingId);
  await trx.deleteFrom('messages').where('senderId', '=', userId).execute();
  await trx
    .deleteFrom('unreadThreads')
    .where(row => row('userId', '=', userId).or('bookingId', '=', sql<string>`any(${bookingIds})`))
    .execute();
  await trx
    .deleteFrom('notices')
    .where('kind', '=', 'message')
    .where('path', '=', sql<string>`any(${bookingIds.map(chatPath)})`)
    .execute();
}
