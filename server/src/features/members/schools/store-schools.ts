import type {Selectable} from 'kysely';
import type {Trx} from '../../../platform/db/database';
import type {Tables} from '../../../platform/db/tables';

type School = Selectable<Tables['schools']> & {domains: string[]};

/** Adds or updates each by its id, and replaces its domains. */
export async function storeSchools(trx: Trx, schools: School[]) {
  const ids = schools.map(({id}) => id);
  await trx
    .insertInto('schools')
    .values(schools.map(({domains, ...row}) => row))
    .onConflict(known =>
      known.column('id').doUpdateSet(({ref}) => ({
        name: ref('excluded.name'),
        active: ref('excluded.active'),
        lat: ref('excluded.lat'),
        lng: ref('excluded.lng'),
        timeZone: ref('excluded.timeZone'),
        aliases: ref('excluded.aliases'),
      })),
    )
    .execute();
  await trx.deleteFrom('schoolDomains').where('schoolId', 'in', ids).execute();
  await trx
    .insertInto('schoolDomains')
    .values(
      schools.flatMap(({id, domains}) => domains.map(emailDomain => ({emailDomain, schoolId: id}))),
    )
    .execute();
}
