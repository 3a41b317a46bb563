import type {Db} from '../../../platform/db/database';
import type {Services} from '../../../platform/services';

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
