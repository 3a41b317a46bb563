import type {Db} from '../../../platform/db/database';
import {notFound} from '../../../platform/http/errors';
import {queueMail} from '../../../platform/mail/outbox';
import type {Services} from '../../../platform/services';
import {currentAccountId} from './former-addresses';
import {lockUser} from './lock-user';
import {suspendedMail} from './mails';
import {endAllSessions} from './sessions';

/** Locks a student out. On a deleted account, it stops the address from signing up again. */
export async function suspendAccount(services: Services, trx: Db, userId: string): Promise<void> {
  const user = await lockUser(trx, userId);
  if (user.suspendedAt) return;
  const suspendedAt = services.clock.now();
  await trx.updateTable('users').set({suspendedAt}).where('id', '=', userId).execute();
  await endAllSessions(trx, userId);
  if (!user.deletedAt)
    await queueMail(services, trx, {to: user.email, ownerId: userId, ...suspendedMail()});
}

/** Lets them sign in, or sign up, again. Cancelled rides stay cancelled. */
export async function reinstateUser({db}: Pick<Services, 'db'>, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({suspendedAt: null})
    .where('id', 'in', [userId, await currentAccountId(db, userId)])
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('person'));
}
