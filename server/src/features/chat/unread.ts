import {isUpcomingBooking, isUpcomingTrip, shift, tripWindows, type TripList} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
import {writeTogether} from '../../platform/db/write-together';
import {schedule, scheduleWrite} from '../../platform/deadlines/schedule';
import type {Services} from '../../platform/services';
import {markNoticesRead, notify} from '../notices';
import {tripChanged} from '../rides';
import {chatPath, isThreadNotice, lockThread, type Thread} from './thread';
import {MAIL_UNREAD_AFTER} from './unread-mail';

const PREVIEW_LENGTH = 120;
const MAX_UNREAD_THREADS = 200;

function preview(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${start}…` : start;
}

/** Marks the thread unread for the other person, with one notice a thread: each message replaces the one before. */
export async function tellRecipient(
  services: Services,
  trx: Db,
  {bookingId, otherId: userId, viewerName, closesAt}: Thread,
  message: {id: number; body: string},
): Promise<void> {
  const mailAt = shift(services.clock.now(), MAIL_UNREAD_AFTER);
  const unread = await trx
    .insertInto('unreadThreads')
    .values({bookingId, userId, closesAt, mailAt, lastMessageId: message.id})
    .onConflict(row =>
      row.columns(['bookingId', 'userId']).doUpdateSet({
        lastMessageId: message.id,
        mailAt: sql`coalesce(unread_threads.mail_at, ${mailAt})`,
      }),
    )
    .returning(sql<boolean>`mail_at = ${mailAt}`.as('isFirst'))
    .executeTakeFirstOrThrow();
  await trx.deleteFrom('notices').where(isThreadNotice(bookingId, userId)).execute();
  await notify(services, trx, {
    userId,
    kind: 'message',
    title: `Message from ${viewerName}`,
    body: preview(message.body),
    path: chatPath(bookingId),
  });
  await writeTogether(trx, [
    scheduleWrite(trx, 'end_thread', bookingId, closesAt),
    ...(unread.isFirst
      ? [scheduleWrite(trx, 'mail_unread', `${bookingId} ${userId}`, mailAt)]
      : []),
  ]);
}

/** A cancelled rider's thread is still open, and closes by the trip's new time. */
export const followTripTime = tripChanged.subscribe(async (_, trx, {trip, before}) => {
  if (trip.departAt.getTime() === before.departAt.getTime()) return;
  const closesAt = tripWindows(trip.departAt).chatClosesAt;
  await trx
    .updateTable('unreadThreads')
    .set({closesAt})
    .where('bookingId', 'in', trx.selectFrom('bookings').select('id').where('tripId', '=', trip.id))
    .execute();
  const written = await trx
    .selectFrom('messages')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .select('bookingId')
    .distinct()
    .where('tripId', '=', trip.id)
    .execute();
  for (const {bookingId} of written) await schedule(trx, 'end_thread', bookingId, closesAt);
});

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
      .where(isThreadNotice(bookingId, viewerId))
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
      const ahead = riding ? isUpcomingBooking({status}) : isUpcomingTrip({status: tripStatus});
      return {kind: riding ? 'bookings' : 'posted', when: ahead ? 'upcoming' : 'past'};
    }),
  };
}
