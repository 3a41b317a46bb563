import type {Db} from '../../../platform/db/database';
import {forbidden, notFound} from '../../../platform/http/errors';

export function requireDriver(trip: {driverId: string}, viewerId: string): void {
  if (trip.driverId !== viewerId) throw forbidden('not_the_driver', 'Only the driver can do this');
}

/** For a caller that hasn't loaded the trip. */
export async function requireDriverOf(db: Db, tripId: string, viewerId: string): Promise<void> {
  const trip = await db
    .selectFrom('trips')
    .select('driverId')
    .where('id', '=', tripId)
    .executeTakeFirstOrThrow(() => notFound('trip'));
  requireDriver(trip, viewerId);
}
