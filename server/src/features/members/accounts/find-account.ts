import type {Db} from '../../../platform/db/database';

export const findAccount = (db: Db, key: string) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'passwordHash', 'suspendedAt'])
    .where('emailKey', '=', key)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
