import {MINUTE, shift} from '@carpool/core';
import {suspendedLetter} from '../members/accounts/letters';
import {endAllSessions} from '../members/accounts/sessions';
import {withdrawFromRides} from '../rides/bookings/withdraw';
import type {Db} from '../../platform/db/database';
import {schedule} from '../../platform/deadlines/schedule';
import {notFound} from '../../platform/http/errors';
import {queueMail} from '../../platform/mail/outbox';
import type {Services} from '../../platform/services';

const selectStanding = (db: Db, userId: string) =>
  db.selectFrom('users').select(['email', 'suspendedAt', 'deletedAt']).where('id', '=', userId);

/**
 * Locks a student out and cancels their future rides with full refunds. It also works on a deleted
 * account, whose address then can't sign up again. Repeating it is harmless.
 */
export async function suspendUser(services: Services, userId: string): Promise<void> {
  const now = services.clock.now();
  await services.db.transaction().execute(async trx => {
    const user = await selectStanding(trx, userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('person'));
    if (user.suspendedAt) return;
    await trx.updateTable('users').set({suspendedAt: now}).where('id', '=', userId).execute();
    await endAllSessions(trx, userId);
    if (!user.deletedAt) await queueMail(services, trx, {to: user.email, ...suspendedLetter()});
    // Runs again shortly, in case this process dies or a booking was in flight.
    await schedule(trx, 'finish_suspension', userId, shift(now, MINUTE));
  });
  await finishSuspension(services, userId);
}

export async function finishSuspension(services: Services, userId: string): Promise<void> {
  const user = await selectStanding(services.db, userId).executeTakeFirst();
  if (user?.suspendedAt) await withdrawFromRides(services, userId, 'suspended');
}

/** Lets them sign in, or sign up, again. Cancelled rides stay cancelled. */
export async function reinstateUser({db}: Pick<Services, 'db'>, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({suspendedAt: null})
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('person'));
}
