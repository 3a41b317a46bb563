import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import type {Trx} from '../db/database';
import type {Services} from '../services';
import {checkSchools, nameKey, siteKey, type CheckedSchool} from './check-schools';
import type {TypedSchool} from './school-entry';
import {listSchools, type ListedSchool} from './schools';

export interface SchoolChange {
  outcome: 'added' | 'updated' | 'unchanged';
  school: ListedSchool;
  /** It gained a domain outside .edu, so it is inactive until the operator has looked. */
  needsReview: boolean;
}

/** A name and state identify a school. Where several share both, the position tells them apart. */
function matchStored(schools: CheckedSchool[], stored: ListedSchool[]) {
  const bySite = new Map(stored.map(school => [siteKey(school), school]));
  const [givenNames, storedNames] = [schools.map(nameKey), stored.map(nameKey)];
  const isSole = (names: string[], name: string) => names.indexOf(name) === names.lastIndexOf(name);
  return (school: CheckedSchool): ListedSchool | undefined => {
    const name = nameKey(school);
    const atSite = bySite.get(siteKey(school));
    if (atSite || !isSole(givenNames, name) || !isSole(storedNames, name)) return atSite;
    return stored[storedNames.indexOf(name)];
  };
}

function planChange(given: CheckedSchool, before?: ListedSchool): SchoolChange {
  const needsReview = given.domains.some(
    domain => !domain.endsWith('.edu') && !before?.domains.includes(domain),
  );
  const school = {
    ...given,
    id: before?.id ?? randomUUID(),
    aliases: given.aliases ?? before?.aliases ?? [],
    active: !needsReview && (before?.active ?? true),
  };
  if (!before) return {outcome: 'added', school, needsReview};
  const same = isDeepStrictEqual(school, {...before, domains: [...before.domains].sort()});
  return {outcome: same ? 'unchanged' : 'updated', school, needsReview};
}

async function store(trx: Trx, {domains, ...row}: ListedSchool) {
  await trx
    .insertInto('schools')
    .values(row)
    .onConflict(known => known.column('id').doUpdateSet(row))
    .execute();
  await trx.deleteFrom('schoolDomains').where('schoolId', '=', row.id).execute();
  await trx
    .insertInto('schoolDomains')
    .values(domains.map(emailDomain => ({emailDomain, schoolId: row.id})))
    .execute();
}

/** Saves all of the schools or none. Schools that aren't mentioned stay as they are. */
export async function saveSchools(
  {db, geography}: Pick<Services, 'db' | 'geography'>,
  typed: TypedSchool[],
  {dryRun = false} = {},
): Promise<SchoolChange[]> {
  const schools = checkSchools(geography, typed);
  return db.transaction().execute(async trx => {
    // Two imports at once would each add the same school. Reads and sign-ups carry on.
    await sql`lock table schools in share row exclusive mode`.execute(trx);
    const storedAs = matchStored(schools, await listSchools(trx));
    const changes = schools.map(school => planChange(school, storedAs(school)));
    for (const {outcome, school} of changes) {
      if (!dryRun && outcome !== 'unchanged') await store(trx, school);
    }
    return changes;
  });
}
