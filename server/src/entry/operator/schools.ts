import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';

export const listSchools = (db: Db) =>
  db
    .selectFrom('schools')
    .leftJoin('schoolDomains', 'schoolDomains.schoolId', 'schools.id')
    .selectAll('schools')
    .select(sql<string[]>`array_remove(array_agg(email_domain), null)`.as('domains'))
    .groupBy('schools.id')
    .orderBy('name')
    .execute();

export type ListedSchool = Awaited<ReturnType<typeof listSchools>>[number];

export const describeSchool = ({id, active, name, state, domains}: ListedSchool): string =>
  [id, active ? 'active' : 'inactive', name, state, domains.join(' ')].join('\t');

/** Finds the school by its id, whole name or domain, and refuses to choose among several. */
export async function setSchoolActive(db: Db, query: string, active: boolean) {
  const wanted = query.trim().toLowerCase();
  const matches = (await listSchools(db)).filter(({id, name, domains}) =>
    [id, name.toLowerCase(), ...domains].includes(wanted),
  );
  const [school, another] = matches;
  if (!school) throw new Error(`No school has the id, name or domain "${query}"`);
  if (another) {
    throw new Error(
      ['Several schools match. Give one id:', ...matches.map(describeSchool)].join('\n'),
    );
  }
  await db.updateTable('schools').set({active}).where('id', '=', school.id).execute();
  return {...school, active};
}
