import {domainsOf, emailSchema} from '@carpool/core';
import type {Db} from '../../platform/db/database';

/** Takes a domain, with or without its @, or a whole address. */
function parseDomain(typed: string): string {
  const {data: address} = emailSchema.safeParse(`student@${typed.trim().split('@').at(-1)}`);
  if (!address) throw new Error(`"${typed}" is not a domain such as staff.school.edu`);
  return domainsOf(address)[0]!;
}

export async function refuseDomain(db: Db, typed: string): Promise<string> {
  const emailDomain = parseDomain(typed);
  await db
    .insertInto('refusedDomains')
    .values({emailDomain})
    .onConflict(known => known.doNothing())
    .execute();
  return `Addresses at or under ${emailDomain} can't sign up. Present accounts stay.`;
}

export async function allowDomain(db: Db, typed: string): Promise<string> {
  const domain = parseDomain(typed);
  await db
    .deleteFrom('refusedDomains')
    .where('emailDomain', '=', domain)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Error(`${domain} is not among the domains you refused`));
  return `${domain} is no longer refused.`;
}

export async function listRefusedDomains(db: Db): Promise<string> {
  const rows = await db.selectFrom('refusedDomains').selectAll().orderBy('emailDomain').execute();
  return rows.map(({emailDomain}) => emailDomain).join('\n') || 'You have refused no domains.';
}
