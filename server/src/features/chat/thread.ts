import {firstName, tripWindows, type ClosedReason} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
import {forbidden, notFound, unauthenticated} from '../../platform/http/errors';
import type {Services} from '../../platform/services';

/** A booking's thread, as its rider or its driver stands in it. */
export interface Thread {
  bookingId: string;
  viewerId: string;
  viewerName: string;
  otherId: string;
  closesAt: Date;
  closedReason: ClosedReason | null;
}

/** A signed-in student at one thread. */
export interface Visitor {
  bookingId: string;
  viewerId: string;
  sessionHash: string;
}

export const chatPath = (bookingId: string) => `bookings/${bookingId}/chat`;

const CLOSED_MESSAGES: Record<ClosedReason, string> = {
  not_booked: 'Chat opens once the seat is booked',
  ended: 'This chat closed 7 days after departure',
  blocked: 'You blocked this person, so this chat is closed',
  unavailable: 'This chat is closed',
};

interface Standing {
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
const FIND_STANDING = {
  name: 'find-chat-standing',
  text: `select b.id as "bookingId", b.depart_at as "departAt", b.held_at is not null as booked,
           me.name as "viewerName", other.id as "otherId",
           coalesce(me.suspended_at, me.deleted_at) is null
             and exists (select from sessions where token_hash = $3) as "signedIn",
           coalesce(other.suspended_at, other.deleted_at) is not null or exists (
             select from blocks where blocker_id = other.id and blocked_id = me.id) as "otherGone",
           exists (select from blocks where blocker_id = me.id and blocked_id = other.id) as blocked
         from bookings b
         join users me on me.id = $2
         join users other on other.id = case when b.rider_id = $2 then b.driver_id else b.rider_id end
         where b.id = $1 and (b.rider_id = $2 or (b.driver_id = $2 and b.held_at is not null))`,
};

function whyClosed({booked, blocked, otherGone}: Standing, ended: boolean): ClosedReason | null {
  if (!booked) return 'not_booked';
  if (ended) return 'ended';
  if (blocked) return 'blocked';
  return otherGone ? 'unavailable' : null;
}

async function loadThread({db, clock}: Services, visitor: Visitor): Promise<Thread> {
  const {bookingId, viewerId, sessionHash} = visitor;
  const [found] = await db.prepared<Standing>(FIND_STANDING, [bookingId, viewerId, sessionHash]);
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
export async function loadReadableThread(services: Services, visitor: Visitor): Promise<Thread> {
  const thread = await loadThread(services, visitor);
  if (thread.closedReason === 'ended') throw refusal('ended');
  return thread;
}

export async function loadOpenThread(services: Services, visitor: Visitor): Promise<Thread> {
  const thread = await loadThread(services, visitor);
  if (thread.closedReason) throw refusal(thread.closedReason);
  return thread;
}

/** Writers take turns until they commit, so a thread's ids become visible in rising order. */
export async function lockThread(trx: Db, bookingId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${bookingId}, 0))`.execute(trx);
}
