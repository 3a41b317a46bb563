import {MINUTE, shift} from '@carpool/core';
import {deletedLetter} from '../members/accounts/letters';
import {PASSWORD_GUESSES, spendTry} from '../members/accounts/limits';
import {passwordMatches} from '../members/accounts/passwords';
import {endAllSessions} from '../members/accounts/sessions';
import {forgetAlerts} from '../alerts/forget';
import {withdrawFromRides} from '../rides/bookings/withdraw';
import {forgetMessages} from '../chat/forget';
import {schedule} from '../../platform/deadlines/schedule';
import {forbidden, invalid} from '../../platform/http/errors';
import {queueMail} from '../../platform/mail/outbox';
import {forgetProfile} from '../members/profiles/forget';
import type {Services} from '../../platform/services';
import {rememberAddress} from '../members/accounts/former-addresses';
import {checkNothingOwed} from './money-owed';

export async function deleteAccount(
  services: Services,
  userId: string,
  password: string,
  ip: string,
) {
  const {db} = services;
  const now = services.clock.now();
  const user = await db
    .selectFrom('users')
    .select(['email', 'emailKey', 'passwordHash', 'isSample'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (user.isSample) throw forbidden('sample_account', "A sample account can't be deleted");
  await spendTry(services, PASSWORD_GUESSES, user.emailKey, ip);
  if (!(await passwordMatches(user.passwordHash, password))) {
    throw invalid({password: "That isn't your password"}, 'wrong_password');
  }
  await checkNothingOwed(db, userId, now);

  await db.transaction().execute(async trx => {
    const closed = await trx
      .updateTable('users')
      .set({deletedAt: now, email: '', emailKey: `deleted:${userId}`, passwordHash: ''})
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    if (closed.numUpdatedRows === 0n) return;
    await rememberAddress(services, trx, userId, user.emailKey);
    await trx.deleteFrom('signUps').where('emailKey', '=', user.emailKey).execute();
    await endAllSessions(trx, userId);
    await queueMail(services, trx, {to: user.email, ...deletedLetter()});
    // Runs again shortly, in case this process dies or a booking was in flight.
    await schedule(trx, 'finish_deletion', userId, shift(now, MINUTE));
  });
  await finishDeletion(services, userId).catch(err =>
    services.log.error({err, userId}, 'Deletion was interrupted and will be retried'),
  );
}

/** Rides go first: their notices name the person, and their payouts need the bank account. */
export async function finishDeletion(services: Services, userId: string): Promise<void> {
  await withdrawFromRides(services, userId, 'deleted');
  await services.db.transaction().execute(async trx => {
    await trx
      .updateTable('users')
      .set({name: 'Former student', dob: '1900-01-01', payoutAccountId: null})
      .where('id', '=', userId)
      .execute();
    await forgetProfile(trx, userId);
    await forgetMessages(trx, userId);
    await forgetAlerts(trx, userId);
    for (const table of ['notices', 'alerts', 'sessions', 'passwordResets'] as const) {
      await trx.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await trx.deleteFrom('cars').where('ownerId', '=', userId).execute();
    await trx
      .deleteFrom('blocks')
      .where(block => block('blockerId', '=', userId).or('blockedId', '=', userId))
      .execute();
  });
  // A pickup note may hold a home address. Apart, since trips are locked before people elsewhere.
  await services.db
    .updateTable('trips')
    .set({pickupNote: ''})
    .where('driverId', '=', userId)
    .where('pickupNote', '<>', '')
    .execute();
}
