import type {Db} from '../../platform/db/database';
import {AT_ONCE, schedule} from '../../platform/deadlines/schedule';

const KIND = 'settle_booking';

/** Stored with every change that moves money, so a crash at any later point only delays it. */
export const settleSoon = (db: Db, bookingId: string) => schedule(db, KIND, bookingId, AT_ONCE);

/** Moves a booking's one deadline to the earliest of these, or removes it if there is none. */
export async function settleAgainAt(db: Db, bookingId: string, times: (Date | null | undefined)[]) {
  const [earliest] = times.filter(time => time != null).sort((a, b) => a.getTime() - b.getTime());
  if (earliest) return schedule(db, KIND, bookingId, earliest);
  await db
    .deleteFrom('deadlines')
    .where('kind', '=', KIND)
    .where('subjectId', '=', bookingId)
    .execute();
}
