import {shownRating, type KnownTerms} from '@carpool/core';
import type {Services} from '../../platform/services';
import type {Viewer} from '../members';
import {studentNumber, type OpenAlert} from './alert-table';
import {suitedBy} from './suited';

const READ_DRIVER = {
  name: 'demand-driver',
  text: `select driver_rating_avg as rating,
    to_json(array(select other_id from blocked_pairs where one_id = $1)) as blocked
    from users where id = $1`,
};

/**
 * Which alerts a driver may count: not her own, those of anyone blocked either way, or those whose
 * filters rule out her or her car.
 */
export async function countableBy({db, clock}: Services, driver: Viewer, terms: KnownTerms) {
  const [facts] = await db.prepared<{rating: number | null; blocked: string[]}>(READ_DRIVER, [
    driver.id,
  ]);
  const hidden = new Set([driver.id, ...facts!.blocked].map(studentNumber));
  const now = clock.now().getTime();
  const suits = suitedBy({
    driverRating: shownRating(facts!.rating),
    driverSchoolId: driver.schoolId,
    seatsFree: terms.seats,
    luggage: terms.luggage === 'unstated' ? null : terms.luggage,
  });
  return (alert: OpenAlert) => alert.endsAt > now && suits(alert) && !hidden.has(alert.student);
}
