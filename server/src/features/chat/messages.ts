import type {Message, MessagesQuery, SendEvent} from '@carpool/core';
import type {Db} from '../../platform/db/database';
import {spendQuota} from '../../platform/http/quota';
import {invalid} from '../../platform/http/errors';
import type {Services} from '../../platform/services';
import {MESSAGES_PER_PAGE, MESSAGES_SENT} from './limits';
import {loadOpenThread, lockThread, type ChatUser, type Thread} from './thread';
import {tellRecipient} from './unread';

/** The page that follows `after`; otherwise the one that precedes `before`, or the latest. */
export async function readMessages(
  db: Db,
  {bookingId, viewerId}: ChatUser,
  {after, before}: MessagesQuery,
): Promise<{messages: Message[]; hasMore: boolean}> {
  let query = db
    .selectFrom('messages')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .orderBy('id', after ? 'asc' : 'desc')
    .limit(MESSAGES_PER_PAGE + 1);
  if (after) query = query.where('id', '>', Number(after));
  if (before) query = query.where('id', '<', Number(before));
  const rows = await query.execute();
  const page = rows.slice(0, MESSAGES_PER_PAGE);
  return {
    messages: (after ? page : page.reverse()).map(({id, senderId, body, sentAt, clientId}) => ({
      id: String(id),
      senderId,
      body,
      sentAt: sentAt.toISOString(),
      clientId: senderId === viewerId ? clientId : undefined,
    })),
    hasMore: rows.length > MESSAGES_PER_PAGE,
  };
}

export async function latestMessageId(db: Db, bookingId: string): Promise<string> {
  const latest = await db
    .selectFrom('messages')
    .select('id')
    .where('bookingId', '=', bookingId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return String(latest?.id ?? 0);
}

/** A clientId that this student has already used in this thread stores nothing more. */
export async function storeMessage(services: Services, user: ChatUser, event: SendEvent) {
  const {bookingId, viewerId: senderId} = user;
  if (event.bookingId.toLowerCase() !== bookingId) {
    throw invalid({bookingId: 'This socket belongs to another booking'});
  }
  await spendQuota(services, MESSAGES_SENT, senderId);
  const thread = await loadOpenThread(services, user);
  await services.db.transaction().execute(trx => insertMessage(services, trx, thread, event));
}

export async function insertMessage(
  services: Services,
  trx: Db,
  thread: Thread,
  {clientId, body}: Pick<SendEvent, 'clientId' | 'body'>,
): Promise<void> {
  const {bookingId, viewerId: senderId} = thread;
  await lockThread(trx, bookingId);
  const stored = await trx
    .insertInto('messages')
    .values({bookingId, senderId, clientId, body, sentAt: services.clock.now()})
    .onConflict(repeat => repeat.doNothing())
    .returning(['id', 'body'])
    .executeTakeFirst();
  if (stored) await tellRecipient(services, trx, thread, stored);
}
