import type {Db} from '../../../platform/db/database';

/** Makes one student's requests take turns, with each other and with the closing of the account. */
export const lockUser = (trx: Db, id: string) =>
  trx
    .selectFrom('users')
    .select(['isClosed', 'payoutAccountId'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
