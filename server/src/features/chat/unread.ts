import type {TripList} from '@carpool/core';
import {UPCOMING} from '../rides/bookings/rules';
import type {Db} from '../../platform/db/database';
import {schedule} from '../../platform/deadlines/schedule';
import {markNoticesRead} from '../notices/list';
import {notify} from '../notices/notify';
import type {Services} from '../../platform/services';
import {chatPath, lockThread, type Thread} from './thread';

const PREVIEW_LENGTH = 120;
const MAX_UNREAD_THREADS = 200;

function preview(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${start}…` : start;
}

/** Gives the other person a dot, and one notice a thread: each message replaces the one before. */
export async function tellRecipient(
  services: Services,
  trx: Db,
  {bookingId, otherId: userId, viewerName, closesAt}: Thread,
  message: {id: number; body: string},
): Promise<void> {
  const path = chatPath(bookingId);
  await trx
    .insertInto('unreadThreads')
    .values({bookingId, userId, closesAt, lastMessageId: message.id})
    .onConflict(row =>
      row.columns(['bookingId', 'userId']).doUpdateSet({lastMessageId: message.id}),
    )
    .execute();
  await trx
    .deleteFrom('notices')
    .where('kind', '=', 'message')
    .where('path', '=', path)
    .where('userId', '=', userId)
    .execute();
  await notify(services, trx, {
    userId,
    kind: 'message',
    title: `Message from ${viewerName}`,
    body: preview(message.body),
    path,
  });
  await schedule(trx, 'end_thread', bookingId, closesAt);
}

/** A message that came after `upTo` keeps the thread unread. */
export const markThreadRead = (
  {db, clock}: Services,
  {bookingId, viewerId}: Thread,
  upTo: number,
) =>
  db.transaction().execute(async trx => {
    await lockThread(trx, bookingId);
    const {numDeletedRows} = await trx
      .deleteFrom('unreadThreads')
      .where('bookingId', '=', bookingId)
      .where('userId', '=', viewerId)
      .where('lastMessageId', '<=', upTo)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) return;
    await markNoticesRead(trx, viewerId, clock.now())
      .where('kind', '=', 'message')
      .where('path', '=', chatPath(bookingId))
      .execute();
  });

export async function listUnreadThreads({db, clock}: Services, userId: string) {
  const threads = await db
    .selectFrom('unreadThreads')
    .innerJoin('bookings', 'bookings.id', 'unreadThreads.bookingId')
    .innerJoin('trips', 'trips.id', 'bookings.tripId')
    .select(['bookingId', 'tripId', 'riderId', 'bookings.status', 'trips.status as tripStatus'])
    .where('userId', '=', userId)
    .where('closesAt', '>', clock.now())
    .orderBy('closesAt')
    .limit(MAX_UNREAD_THREADS)
    .execute();
  return {
    bookingIds: threads.map(({bookingId}) => bookingId),
    tripIds: [...new Set(threads.map(({tripId}) => tripId))],
    lists: threads.map(({riderId, status, tripStatus}): TripList => {
      const riding = riderId === userId;
      const over = riding
        ? !UPCOMING.some(upcoming => upcoming === status)
        : tripStatus === 'completed' || tripStatus === 'cancelled';
      return {kind: riding ? 'bookings' : 'posted', when: over ? 'past' : 'upcoming'};
    }),
  };
}
