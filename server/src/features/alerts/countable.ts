import {hasRoomFor, shownRating, type KnownTerms} from '@carpool/core';
import type {Services} from '../../platform/services';
import type {Viewer} from '../members';
import {studentNumber, type OpenAlert} from './alert-table';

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
  const [rating, now] = [shownRating(facts!.rating), clock.now().getTime()];
  const {seats: seatsFree = Infinity, luggage: room = 'suitcase'} = terms;
  return ({student, endsAt, needs: {seats, onlySchoolId, filters}}: OpenAlert) =>
    endsAt > now &&
    seats <= seatsFree &&
    (filters.minRating ?? 0) <= rating &&
    (onlySchoolId === null || onlySchoolId === driver.schoolId) &&
    (!filters.luggage || (room !== 'unstated' && hasRoomFor(room, filters.luggage))) &&
    !hidden.has(student);
}
