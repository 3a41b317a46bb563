import {randomUUID} from 'node:crypto';
import {spendQuota} from '../../platform/http/quota';
import type {Services} from '../../platform/services';
import {requireDriverOf} from '../rides';
import {MESSAGES_SENT} from './limits';
import {insertMessage} from './messages';
import {loadThread, type ChatUser} from './thread';

/** Puts the driver's message in the thread of each rider who is booked or on board. Gives how many. */
export async function messageRiders(
  services: Services,
  driver: Omit<ChatUser, 'bookingId'>,
  tripId: string,
  body: string,
): Promise<number> {
  const {db} = services;
  await requireDriverOf(db, tripId, driver.viewerId);
  await spendQuota(services, MESSAGES_SENT, driver.viewerId);

  const bookings = await db
    .selectFrom('bookings')
    .select('id')
    .where('tripId', '=', tripId)
    .where('status', 'in', ['held', 'boarded'])
    .orderBy('id')
    .execute();
  const threads = await Promise.all(
    bookings.map(({id}) => loadThread(services, {...driver, bookingId: id})),
  );
  const open = threads.filter(({closedReason}) => !closedReason);
  await db.transaction().execute(async trx => {
    for (const thread of open)
      await insertMessage(services, trx, thread, {clientId: randomUUID(), body});
  });
  return open.length;
}
