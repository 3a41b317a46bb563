import {AWAITING_BOARDING, NAME_LOCKED, UPCOMING_TRIP, type ProfileChanges} from '@carpool/core';
import type {Db} from '../../../platform/db/database';
import {ApiError} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';

/** A departed trip still counts: riders may be waiting further along the road. */
export async function hasUpcomingRide(db: Db, userId: string): Promise<boolean> {
  const driving = db
    .selectFrom('trips')
    .select('id')
    .where('driverId', '=', userId)
    .where('status', 'in', UPCOMING_TRIP);
  const riding = db
    .selectFrom('bookings')
    .select('id')
    .where('riderId', '=', userId)
    .where('status', 'in', AWAITING_BOARDING);
  return (await driving.unionAll(riding).limit(1).executeTakeFirst()) !== undefined;
}

export async function editProfile(
  {db, clock}: Services,
  userId: string,
  {name, year, bio}: ProfileChanges,
): Promise<void> {
  if ([name, year, bio].every(change => change === undefined)) return;
  await db.transaction().execute(async trx => {
    const current = await trx
      .selectFrom('users')
      .select('name')
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!current) return;
    if (name !== undefined && name !== current.name && (await hasUpcomingRide(trx, userId))) {
      throw new ApiError(409, 'name_locked', NAME_LOCKED, {name: NAME_LOCKED});
    }
    await trx
      .updateTable('users')
      .set({name, year, bio, yearConfirmedAt: year && clock.now()})
      .where('id', '=', userId)
      .execute();
  });
}
