import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {storeSchools} from '../../features/members/schools/store-schools';
import type {Services} from '../../platform/services';
import {checkSchools, nameKey, siteKey, type CheckedSchool} from './check-schools';
import type {TypedSchool} from './school-entry';
import {listSchools, type ListedSchool} from './schools';

const SCHOOLS_PER_STATEMENT = 500;

export interface SchoolChange {
  outcome: 'added' | 'updated' | 'unchanged';
  school: ListedSchool;
  /** It gained a domain outside .edu, so it is inactive until the operator has looked. */
  needsReview: boolean;
}

const repeatedNames = (schools: {name: string; state: string}[]) =>
  schools
    .map(nameKey)
    .sort()
    .filter((name, at, names) => name === names[at - 1]);

/** A name and state identify a school. Where several share both, the position tells them apart. */
function matchStored(schools: CheckedSchool[], stored: ListedSchool[]) {
  const bySite = new Map(stored.map(school => [siteKey(school), school]));
  const byName = new Map(stored.map(school => [nameKey(school), school]));
  const shared = new Set([...repeatedNames(schools), ...repeatedNames(stored)]);
  return (school: CheckedSchool): ListedSchool | undefined =>
    bySite.get(siteKey(school)) ??
    (shared.has(nameKey(school)) ? undefined : byName.get(nameKey(school)));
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
    if (dryRun) return changes;
    const changed = changes
      .filter(({outcome}) => outcome !== 'unchanged')
      .map(({school}) => school);
    for (let at = 0; at < changed.length; at += SCHOOLS_PER_STATEMENT) {
      await storeSchools(trx, changed.slice(at, at + SCHOOLS_PER_STATEMENT));
    }
    return changes;
  });
}
