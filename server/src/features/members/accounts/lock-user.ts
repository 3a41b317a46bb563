import type {Db} from '../../../platform/db/database';
import {notFound} from '../../../platform/http/errors';

/** Makes one student's requests take turns, with each other and with the closing of the account. */
export const lockUser = (trx: Db, id: string) =>
  trx
    .selectFrom('users')
    .select(['email', 'isClosed', 'suspendedAt', 'deletedAt', 'payoutAccountId'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('person'));
