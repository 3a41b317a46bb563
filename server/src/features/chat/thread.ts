import {firstName, tripWindows, type ClosedReason} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
import {forbidden, notFound, unauthenticated} from '../../platform/http/errors';
import type {Services} from '../../platform/services';

/** A booking's thread, as its rider or its driver sees it. */
export interface Thread {
  bookingId: string;
  viewerId: string;
  viewerName: string;
  otherId: string;
  closesAt: Date;
  closedReason: ClosedReason | null;
}

/** A signed-in student who asks for a thread. */
export interface ChatUser {
  bookingId: string;
  viewerId: string;
  sessionHash: string;
}

export const chatPath = (bookingId: string) => `bookings/${bookingId}/chat`;

/** SQL on `notices`: the one that tells this person of a thread's latest message. */
export const isThreadNotice = (bookingId: string, userId: string) =>
  sql<boolean>`kind = 'message' and path = ${chatPath(bookingId)} and user_id = ${userId}`;

const CLOSED_MESSAGES: Record<ClosedReason, string> = {
  not_booked: 'Chat opens once the seat is booked',
  ended: 'This chat closed 7 days after departure',
  blocked: 'You blocked this person, so this chat is closed',
  unavailable: 'This chat is closed',
};

interface ThreadRow {
  bookingId: string;
  departAt: Date;
  booked: boolean;
  viewerName: string;
  signedIn: boolean;
  otherId: string;
  otherGone: boolean;
  blocked: boolean;
}

// Asked before every message is stored or delivered. A driver learns of a booking once it is held.
const FIND_THREAD = {
  name: 'find-thread',
  text: `select b.id as "bookingId", b.depart_at as "departAt", b.held_at is not null as booked,
           me.name as "viewerName", other.id as "otherId",
           not me.is_closed and exists (select from sessions where token_hash = $3) as "signedIn",
           other.is_closed or exists (
             select from blocked_pairs where one_id = other.id and other_id = me.id) as "otherGone",
           exists (select from blocks where blocker_id = me.id and blocked_id = other.id) as blocked
         from bookings b
         join users me on me.id = $2
         join users other on other.id = case when b.rider_id = $2 then b.driver_id else b.rider_id end
         where b.id = $1 and (b.rider_id = $2 or (b.driver_id = $2 and b.held_at is not null))`,
};

function whyClosed({booked, blocked, otherGone}: ThreadRow, ended: boolean): ClosedReason | null {
  if (!booked) return 'not_booked';
  if (ended) return 'ended';
  if (blocked) return 'blocked';
  return otherGone ? 'unavailable' : null;
}

export async function loadThread({db, clock}: Services, user: ChatUser): Promise<Thread> {
  const {bookingId, viewerId, sessionHash} = user;
  const [found] = await db.prepared<ThreadRow>(FIND_THREAD, [bookingId, viewerId, sessionHash]);
  if (!found) throw notFound('booking');
  if (!found.signedIn) throw unauthenticated();
  const closesAt = tripWindows(found.departAt).chatClosesAt;
  return {
    bookingId: found.bookingId,
    viewerId,
    viewerName: firstName(found.viewerName),
    otherId: found.otherId,
    closesAt,
    closedReason: whyClosed(found, clock.now() >= closesAt),
  };
}

const refusal = (reason: ClosedReason) => forbidden('chat_closed', CLOSED_MESSAGES[reason]);

/** A thread that closed early can be read until its time is up, so that it can be reported. */
export async function loadReadableThread(services: Services, user: ChatUser): Promise<Thread> {
  const thread = await loadThread(services, user);
  if (thread.closedReason === 'ended') throw refusal('ended');
  return thread;
}

export async function loadOpenThread(services: Services, user: ChatUser): Promise<Thread> {
  const thread = await loadThread(services, user);
  if (thread.closedReason) throw refusal(thread.closedReason);
  return thread;
}

/** One writer at a time, until it commits, so a thread's ids become visible in rising order. */
export async function lockThread(trx: Db, bookingId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${bookingId}, 0))`.execute(trx);
}
