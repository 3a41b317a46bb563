import type {Db} from '../../../platform/db/database';
import type {RoadRoute} from '../../../geo/geography';
import {hashToken} from '../../../platform/secrets';

/** The id of the stored route, which trips that drive the same way share. */
export async function saveRoute(db: Db, route: RoadRoute): Promise<number> {
  const {miles, minutes, via, polyline} = route;
  const stops = JSON.stringify(route.stops);
  const fingerprint = hashToken(polyline + stops);
  await db
    .insertInto('routes')
    .values({fingerprint, miles, minutes, via, polyline, stops})
    .onConflict(existing => existing.column('fingerprint').doNothing())
    .execute();
  const {id} = await db
    .selectFrom('routes')
    .select('id')
    .where('fingerprint', '=', fingerprint)
    .executeTakeFirstOrThrow();
  return id;
}
