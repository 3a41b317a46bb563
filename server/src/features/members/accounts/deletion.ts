import {FORMER_STUDENT} from '@carpool/core';
import type {Db} from '../../../platform/db/database';
import {defineEvent} from '../../../platform/events';
import {deviceOf} from '../../../platform/http/devices';
import {forbidden, invalid} from '../../../platform/http/errors';
import {discardMailOf, queueMail} from '../../../platform/mail/outbox';
import type {Services} from '../../../platform/services';
import {replacePhoto} from '../profiles/photos';
import {rememberAddress} from './former-addresses';
import {admitAttempt, PASSWORD_GUESSES} from './limits';
import {deletedMail} from './mails';
import {passwordMatches} from './passwords';
import {endAllSessions} from './sessions';

/** Each feature erases what it holds about the person. It can fire twice for one account. */
export const accountDeleted = defineEvent<{userId: string}>();

/** Gives the account, if its password is right and it may be deleted. */
export async function confirmPassword(services: Services, id: string, given: string, ip: string) {
  const account = await services.db
    .selectFrom('users')
    .select(['id', 'email', 'emailKey', 'passwordHash', 'isSample'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (account.isSample) throw forbidden('sample_account', "A sample account can't be deleted");
  const device = deviceOf(services.secrets, account.emailKey);
  await admitAttempt(services, PASSWORD_GUESSES, account.emailKey, {ip, device});
  if (await passwordMatches(account.passwordHash, given)) return account;
  throw invalid({password: "That isn't your password"}, 'wrong_password');
}

/** The first step of deletion: signs the student out for good and frees their address. */
export async function closeAccount(
  services: Services,
  trx: Db,
  {id, email, emailKey}: {id: string; email: string; emailKey: string},
): Promise<void> {
  const closed = await trx
    .updateTable('users')
    .set({deletedAt: services.clock.now(), email: '', emailKey: `deleted:${id}`, passwordHash: ''})
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (closed.numUpdatedRows === 0n) return;
  await rememberAddress(services, trx, id, emailKey);
  await trx.deleteFrom('signUps').where('emailKey', '=', emailKey).execute();
  await discardMailOf(trx, id);
  await queueMail(services, trx, {to: email, ...deletedMail()});
  await endAllSessions(trx, id);
}

/** The last step. The user's row goes last, since other transactions lock trips before users. */
export const eraseAccount = (services: Services, userId: string) =>
  services.db.transaction().execute(async trx => {
    await accountDeleted.emit(services, trx, {userId});
    await trx
      .updateTable('users')
      .set({name: FORMER_STUDENT, dob: '1900-01-01', bio: '', payoutAccountId: null})
      .where('id', '=', userId)
      .execute();
    await replacePhoto(services, trx, userId, null);
    await discardMailOf(trx, userId);
    await endAllSessions(trx, userId);
    await trx.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  });
