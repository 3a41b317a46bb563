import {DAY, shift, type PersonCard, type Role} from '@carpool/core';
import {sql} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Db} from '../../../platform/db/database';
import {runPrepared} from '../../../platform/db/run-prepared';
import {monthOf, selectReviews, toReview} from './reviews';
import type {Services} from '../../../platform/services';
import {selectPeople} from './person';
import type {Reader} from './withheld';

const CANCELLATIONS_COUNT_FOR = 365 * DAY;

/** Cancelling a trip that nobody had booked lets nobody down, so it isn't counted. */
const cancelledTripsSince = (since: Date) => sql<number>`(
  select count(*) from trips
  where driver_id = any(users.former_ids || users.id) and let_riders_down and cancelled_at > ${since})`;

const rodeWith = (viewerId: string) => sql<boolean>`exists (
  select from companions
  where first_id = least(users.id, ${viewerId}) and second_id = greatest(users.id, ${viewerId}))`;

const latestWrittenReview = (db: Db, role: Role, reader: Reader) =>
  jsonObjectFrom(
    selectReviews(db, sql.ref<string>('users.id'), reader)
      .where('ratings.role', '=', role)
      .where('ratings.comment', 'is not', null)
      .limit(sql.lit(1)),
  );

/** Full cards of people in one role, as one viewer sees them, in one query however many there are. */
export async function loadCards(
  {db, clock}: Services,
  userIds: string[],
  viewerId: string,
  role: Role = 'driver',
): Promise<Map<string, PersonCard>> {
  if (userIds.length === 0) return new Map();
  const now = clock.now();
  // The subquery hides how many ids there are, so that one plan serves every call.
  const query = selectPeople(db)
    .select([
      monthOf('users.createdAt', 'schools.timeZone').as('memberSince'),
      cancelledTripsSince(shift(now, -CANCELLATIONS_COUNT_FOR)).as('cancelledTrips'),
      rodeWith(viewerId).as('rodeTogether'),
      sql<boolean>`users.deleted_at is not null`.as('isDeleted'),
      latestWrittenReview(db, role, {id: viewerId, now}).as('latestReview'),
    ])
    .where('users.id', '=', sql<string>`any((select ${userIds}::text[])::text[])`);
  const rows = await runPrepared(db, 'load-cards', query);
  return new Map(
    rows.map(row => [
      row.id,
      {...row, latestReview: row.latestReview && toReview(row.latestReview)},
    ]),
  );
}
