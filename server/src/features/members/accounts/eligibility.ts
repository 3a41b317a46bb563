import {ageProblem, closestListings, domainsOf, isAlumniAddress, type SignUp} from '@carpool/core';
import type {Db} from '../../../platform/db/database';
import {invalid} from '../../../platform/http/errors';

async function isRefused(db: Db, email: string): Promise<boolean> {
  const refused = await db
    .selectFrom('refusedDomains')
    .select('emailDomain')
    .where('emailDomain', 'in', domainsOf(email))
    .executeTakeFirst();
  return refused !== undefined || isAlumniAddress(email);
}

async function activeSchools(db: Db, email: string) {
  const listings = await db
    .selectFrom('schoolDomains')
    .innerJoin('schools', 'schools.id', 'schoolDomains.schoolId')
    .select(['id', 'name', 'timeZone', 'active', 'emailDomain'])
    .where('emailDomain', 'in', domainsOf(email))
    .orderBy('name')
    .execute();
  return closestListings(email, listings).filter(school => school.active);
}

export const isSchoolAddress = async (db: Db, email: string) =>
  (await activeSchools(db, email)).length > 0;

/** The active schools that an address can belong to, or a 422 that says why there are none. */
export async function schoolsFor(db: Db, email: string) {
  if (await isRefused(db, email)) {
    throw invalid({email: 'Carpool is for current students. Use your student address.'});
  }
  const schools = await activeSchools(db, email);
  if (schools.length === 0) throw invalid({email: "Your school isn't participating yet"});
  return schools;
}

/** Gives the applicant's school, once their address and age allow an account there. */
export async function checkEligibility(
  db: Db,
  {email, dob, schoolId}: Pick<SignUp, 'email' | 'dob' | 'schoolId'>,
  now: Date,
): Promise<string> {
  const schools = await schoolsFor(db, email);
  const [school, another] = schools.filter(({id}) => schoolId === undefined || id === schoolId);
  if (!school || another) throw invalid({schoolId: 'Choose your campus'});
  const problem = ageProblem(dob, now, school.timeZone);
  if (problem) throw invalid({dob: problem});
  return school.id;
}
