import type {Services} from '../../platform/services';
import {boxOf, withPlaces} from './locations';

/**
 * Runs once, after an upgrade from 1.0.0, whose alerts have no position. Until then they are
 * matched against every trip, and count as near no campus.
 */
export async function locateAlerts({db, geography}: Services): Promise<void> {
  const alerts = await db.selectFrom('alerts').select(['id', 'originId', 'destId']).execute();
  for (const {id, origin, dest} of withPlaces(geography, alerts)) {
    await db
      .updateTable('alerts')
      .set({originBox: boxOf([origin]), destBox: boxOf([dest])})
      .where('id', '=', id)
      .execute();
  }
}
