import {
  emailKey,
  RESET_LINK_LIFE,
  shift,
  type LinkRequest,
  type PasswordReset,
} from '@carpool/core';
import {AT_ONCE, schedule} from '../../../platform/deadlines/schedule';
import {queueMail} from '../../../platform/mail/outbox';
import {hashToken, randomToken} from '../../../platform/secrets';
import type {Services} from '../../../platform/services';
import {findAccount} from './find-account';
import {findReset} from './links';
import {nothingToResetMail, passwordChangedMail, resetMail} from './mails';
import {admitAttempt, RESET_MAILS, resetPasswordAttempts, type Caller} from './limits';
import {hashPassword} from './passwords';
import {deadLink} from './errors';
import {endAllSessions} from './sessions';
import {selectSignUps} from './sign-up';

/** The address is looked up later, so that this takes as long with an account as without. */
export async function requestReset(services: Services, {email, next}: LinkRequest, caller: Caller) {
  const key = emailKey(email);
  if (!(await admitAttempt(services, RESET_MAILS, key, caller))) return;
  const request = services.secrets.seal(next ? `${key} ${next}` : key);
  await schedule(services.db, 'send_reset_link', request, AT_ONCE);
}

/** Earlier links stay good, or a stranger could spoil each one by asking for the next. */
export async function sendResetLink(services: Services, sealedRequest: string) {
  const [key = '', next] = services.secrets.unseal(sealedRequest).split(' ');
  const now = services.clock.now();
  await services.db.transaction().execute(async trx => {
    const account = await findAccount(trx, key);
    if (account) {
      const token = randomToken();
      await trx
        .insertInto('passwordResets')
        .values({tokenHash: hashToken(token), userId: account.id, createdAt: now})
        .execute();
      return queueMail(services, trx, {
        to: account.email,
        ownerId: account.id,
        expiresAt: shift(now, RESET_LINK_LIFE),
        ...resetMail(services, token, next),
      });
    }
    const signUp = await selectSignUps(trx, key, now).select('email').limit(1).executeTakeFirst();
    if (signUp)
      await queueMail(services, trx, {to: signUp.email, ...nothingToResetMail(services, next)});
  });
}

export async function resetPassword(
  services: Services,
  {token, password}: PasswordReset,
  ip: string,
) {
  const tokenHash = hashToken(token);
  const {userId} = await findReset(services, token);
  const passwordHash = await hashPassword(password);

  const key = await services.db.transaction().execute(async trx => {
    const user = await trx
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .returning(['email', 'emailKey'])
      .executeTakeFirstOrThrow(deadLink);
    const spent = await trx
      .deleteFrom('passwordResets')
      .where('userId', '=', userId)
      .returning('tokenHash')
      .execute();
    if (!spent.some(link => link.tokenHash === tokenHash)) throw deadLink();
    await endAllSessions(trx, userId);
    await queueMail(services, trx, {
      to: user.email,
      ownerId: userId,
      ...passwordChangedMail(services),
    });
    return user.emailKey;
  });
  await resetPasswordAttempts(services, key, ip);
}
