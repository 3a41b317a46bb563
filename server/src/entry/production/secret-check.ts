import type {Services} from '../../platform/services';

/** A database remembers the first secret that opens it: another could not read what that one sealed. */
export async function ownsSecret({db, secrets}: Services): Promise<boolean> {
  const fingerprint = secrets.keyedHash('secret-check', '');
  await db
    .insertInto('secretCheck')
    .values({fingerprint})
    .onConflict(known => known.doNothing())
    .execute();
  const first = await db.selectFrom('secretCheck').select('fingerprint').executeTakeFirstOrThrow();
  return first.fingerprint === fingerprint;
}
