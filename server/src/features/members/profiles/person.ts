import {shouldConfirmYear, type Me} from '@carpool/core';
import type {Db} from '../../../platform/db/database';
import {runPrepared} from '../../../platform/db/run-prepared';
import {campusOf} from '../schools/campuses';
import type {Services} from '../../../platform/services';

/** Rows shaped as the API's Person. Add a `where` on `users`. */
export const selectPeople = (db: Db) =>
  db
    .selectFrom('users')
    .innerJoin('schools', 'schools.id', 'users.schoolId')
    .select([
      'users.id',
      'users.name',
      'users.year',
      'schools.name as school',
      'users.schoolId',
      'users.photoUrl',
      'users.ratingAvg',
      'users.ratingCount',
      'users.driverRatingAvg',
      'users.driverRaters',
      'users.ridesAsDriver',
      'users.ridesAsRider',
      'users.isSample',
    ]);

export async function loadMe(services: Services, userId: string): Promise<Me> {
  const query = selectPeople(services.db)
    .select(['email', 'emailVerified', 'dob', 'bio', 'payoutAccountId', 'yearConfirmedAt'])
    .where('users.id', '=', userId);
  const [found] = await runPrepared(services.db, 'load-me', query);
  if (!found) throw new Error(`No student has the id ${userId}`);
  const {payoutAccountId, yearConfirmedAt, ...me} = found;
  return {
    ...me,
    campus: campusOf(services, me.schoolId),
    hasPayoutAccount: payoutAccountId !== null,
    shouldConfirmYear: shouldConfirmYear(yearConfirmedAt, services.clock.now()),
  };
}
