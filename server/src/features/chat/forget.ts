import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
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
  await trx.deleteFrom('unreadThreads').where('userId', '=', userId).execute();
  await forgetThreadNews(trx, bookingIds);
}

/** Erases the dots and notices of threads. A notice quotes its message, so it can't outlast it. */
export async function forgetThreadNews(db: Db, bookingIds: string[]): Promise<void> {
  await db
    .deleteFrom('unreadThreads')
    .where('bookingId', '=', sql<string>`any(${bookingIds})`)
    .execute();
  await db
    .deleteFrom('notices')
    .where('kind', '=', 'message')
    .where('path', '=', sql<string>`any(${bookingIds.map(chatPath)})`)
    .execute();
}
