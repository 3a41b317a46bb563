import {DAY, shift, type PersonCard, type Role} from '@carpool/core';
import {sql} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Db} from '../../../platform/db/database';
import {runPrepared} from '../../../platform/db/run-prepared';
import {monthOf, selectReviews, toReview} from './reviews';
import type {Services} from '../../../platform/services';
import {absenceCountsFrom} from './absences';
import {selectPeople} from './person';
import type {Reader} from './withheld';

const MARKS_COUNT_FOR = 365 * DAY;

/** Deleting an account and rejoining clears no mark. */
const EVERY_ACCOUNT = sql`any(users.former_ids || users.id)`;

/** Cancelling a trip that nobody had booked lets nobody down, so it isn't counted. */
const cancelledTrips = (now: Date) => sql<number>`(
  select count(*) from trips where driver_id = ${EVERY_ACCOUNT}
    and let_riders_down and cancelled_at > ${shift(now, -MARKS_COUNT_FOR)})`;

const missedAs = (role: Role, now: Date) => sql<number>`(
  select count(distinct trip_id) from absences
  where absent_id = ${EVERY_ACCOUNT} and role = ${sql.lit(role)}
    and claimed_at > ${shift(now, -MARKS_COUNT_FOR)} and ${absenceCountsFrom} <= ${now})`;

const rodeWith = (viewerId: string) => sql<boolean>`exists (
  select from companions
  where first_id = least(users.id, ${viewerId}) and second_id = greatest(users.id, ${viewerId}))`;

const latestWrittenReview = (db: Db, role: Role, reader: Reader) =>
  jsonObjectFrom(
    selectReviews(db, sql.ref<string>('users.id'), reader)
      .where('ratings.role', '=', sql.lit(role))
      .where('ratings.comment', 'is not', null)
      .limit(sql.lit(1)),
  );

// The subquery hides how many ids there are, so that one plan serves every call.
const selectCards = (db: Db, role: Role, userIds: string[], reader: Reader) =>
  selectPeople(db)
    .select([
      sql.lit(role).as('role'),
      monthOf('users.createdAt', 'schools.timeZone').as('memberSince'),
      cancelledTrips(reader.now).as('cancelledTrips'),
      missedAs('driver', reader.now).as('missedTrips'),
      missedAs('rider', reader.now).as('missedRides'),
      rodeWith(reader.id).as('rodeTogether'),
      sql<boolean>`users.deleted_at is not null`.as('isDeleted'),
      latestWrittenReview(db, role, reader).as('latestReview'),
    ])
    .where('users.id', '=', sql<string>`any((select ${userIds}::text[])::text[])`);

/** Full cards of drivers and riders as one viewer sees them, in one query however many there are. */
export async function loadPersonCards(
  {db, clock}: Services,
  userIds: Record<Role, string[]>,
  viewerId: string,
): Promise<Record<Role, Map<string, PersonCard>>> {
  const cards = {driver: new Map<string, PersonCard>(), rider: new Map<string, PersonCard>()};
  if (userIds.driver.length + userIds.rider.length === 0) return cards;
  const reader = {id: viewerId, now: clock.now()};
  const query = selectCards(db, 'driver', userIds.driver, reader).unionAll(
    selectCards(db, 'rider', userIds.rider, reader),
  );
  for (const {role, latestReview, ...row} of await runPrepared(db, 'load-person-cards', query)) {
    cards[role].set(row.id, {...row, latestReview: latestReview && toReview(latestReview)});
  }
  return cards;
}

export const loadDriverCard = async (services: Services, userId: string, viewerId: string) =>
  (await loadPersonCards(services, {driver: [userId], rider: []}, viewerId)).driver.get(userId);
