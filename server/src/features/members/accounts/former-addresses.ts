import type {Db} from '../../../platform/db/database';
import {defineEvent} from '../../../platform/events';
import type {Services} from '../../../platform/services';

/** A deleted student signed up again. What stood against their former accounts moves to the new one. */
export const studentRejoined = defineEvent<{userId: string; formerIds: string[]}>();

const addressHash = ({secrets}: Services, key: string) => secrets.keyedHash('address', key);

/** Keeps enough of a deleted account's address to know it again, but not to read it. */
export async function rememberAddress(services: Services, db: Db, userId: string, key: string) {
  await db
    .insertInto('formerAddresses')
    .values({userId, addressHash: addressHash(services, key)})
    .onConflict(known => known.doNothing())
    .execute();
}

/** Whether the address had an account that is both deleted and suspended, in either order. */
export async function wasSuspended(services: Services, db: Db, key: string): Promise<boolean> {
  const suspended = await db
    .selectFrom('formerAddresses')
    .innerJoin('users', 'users.id', 'formerAddresses.userId')
    .select('users.id')
    .where('addressHash', '=', addressHash(services, key))
    .where('suspendedAt', 'is not', null)
    .executeTakeFirst();
  return suspended !== undefined;
}

/** Ties a new account to the deleted ones that had its address. */
export async function linkFormerAccounts(services: Services, trx: Db, userId: string, key: string) {
  const formers = await trx
    .updateTable('formerAddresses')
    .from('users')
    .set({rejoinedId: userId})
    .whereRef('users.id', '=', 'userId')
    .where('addressHash', '=', addressHash(services, key))
    .returning(['users.id', 'users.createdAt', 'users.formerIds'])
    .execute();
  if (formers.length === 0) return;
  const formerIds = formers
    .sort((a, b) => a.formerIds.length - b.formerIds.length || +a.createdAt - +b.createdAt)
    .map(({id}) => id);
  await trx.updateTable('users').set({formerIds}).where('id', '=', userId).execute();
  await studentRejoined.emit(services, trx, {userId, formerIds});
}

/** The account that a person has now: the same one, unless they deleted it and rejoined. */
export async function currentAccountId(db: Db, userId: string): Promise<string> {
  const former = await db
    .selectFrom('formerAddresses')
    .select('rejoinedId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return former?.rejoinedId ?? userId;
}
