import type {Place} from '@carpool/core';
import {Mutex} from 'async-mutex';
import {sql} from 'kysely';
import type {Services} from '../../../platform/services';

export const campusId = (schoolId: string) => `campus:${schoolId}`;

/** Schools are never deleted while they have students, so every student has a campus. */
export function campusOf({geography}: Services, schoolId: string): Place {
  const campus = geography.place(campusId(schoolId));
  if (!campus) throw new Error(`No campus is loaded for school ${schoolId}`);
  return campus;
}

/** Inactive schools stay places: their students still have trips and bookings. */
export async function loadCampuses({db, geography}: Services): Promise<void> {
  const schools = await db
    .selectFrom('schools')
    .select(['id', 'name', 'state', 'lat', 'lng', 'timeZone', 'aliases'])
    .select(
      sql<string[]>`array(select email_domain from school_domains where school_id = schools.id)`.as(
        'domains',
      ),
    )
    .orderBy('id')
    .execute();
  geography.setCampuses(schools.map(school => ({...school, id: campusId(school.id)})));
}

/** Keeps this process's places in step with the operator's changes. */
export async function followCampuses(services: Services): Promise<void> {
  const reloads = new Mutex();
  const reload = () =>
    reloads
      .runExclusive(() => loadCampuses(services))
      .catch(err => services.log.error({err}, 'Could not reload campuses'));
  await services.db.listen('schools_changed', {
    onMessage: reload,
    onReconnect: reload,
    onClose: () => reloads.waitForUnlock(),
  });
  await loadCampuses(services);
}
