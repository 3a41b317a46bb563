import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
import {accountDeleted} from '../members';
import {chatPath} from './thread';

/** Erases what a student wrote, with the unread marks and the notices that quote it. */
export const forgetMessages = accountDeleted.subscribe(async (_, trx, {userId}) => {
  const written = await trx
    .deleteFrom('messages')
    .where('senderId', '=', userId)
    .returning('bookingId')
    .execute();
  await trx.deleteFrom('unreadThreads').where('userId', '=', userId).execute();
  await clearUnread(trx, [...new Set(written.map(({bookingId}) => bookingId))]);
});

/** Erases the unread marks and notices of threads. A notice quotes its message, so it can't outlast it. */
export async function clearUnread(db: Db, bookingIds: string[]): Promise<void> {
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
