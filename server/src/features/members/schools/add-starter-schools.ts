import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import type {Services} from '../../../platform/services';
import {loadCampuses} from './campuses';
import {starterSchools} from './starter-schools';
import {storeSchools} from './store-schools';

/** Fills an empty list of schools, and leaves any other alone. */
export async function addStarterSchools(services: Services): Promise<void> {
  const {db, geography} = services;
  const schools = starterSchools.map(school => ({
    ...school,
    id: randomUUID(),
    active: true,
    timeZone: geography.nearestTown(school).timeZone,
  }));
  await db.transaction().execute(async trx => {
    // Processes that start at once take turns, and only the first finds the list empty.
    await sql`lock table schools in share row exclusive mode`.execute(trx);
    if (await trx.selectFrom('schools').select('id').limit(1).executeTakeFirst()) return;
    await storeSchools(trx, schools);
  });
  await loadCampuses(services);
}
