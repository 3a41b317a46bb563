import type {Db} from '../../platform/db/database';
import {AT_ONCE, schedule, unschedule} from '../../platform/deadlines/schedule';

/** Stored with every change that moves money, so a crash at any later point only delays it. */
export const settleSoon = (db: Db, bookingId: string) =>
  schedule(db, 'settle_booking', bookingId, AT_ONCE);

/** Moves a booking's one deadline to the earliest of these, or removes it if there is none. */
export async function settleAgainAt(db: Db, bookingId: string, times: (Date | null | undefined)[]) {
  const [earliest] = times.filter(time => time != null).sort((a, b) => a.getTime() - b.getTime());
  if (earliest) return schedule(db, 'settle_booking', bookingId, earliest);
  await unschedule(db, 'settle_booking', bookingId);
}
