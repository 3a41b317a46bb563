import type {Session, Verification} from '@carpool/core';
import {ApiError} from '../../../platform/http/errors';
import {loadMe} from '../profiles/person';
import {hashToken} from '../../../platform/secrets';
import type {Services} from '../../../platform/services';
import {checkEligibility} from './eligibility';
import {linkFormerAccounts} from './former-addresses';
import {resetPasswordAttempts, PASSWORD_GUESSES, spendAttempt} from './limits';
import {findSignUp} from './links';
import {passwordMatches} from './passwords';
import {deadLink} from './errors';
import {startSession} from './sessions';

const WRONG_PASSWORD = "That isn't the password of this sign-up. Try again, or sign up afresh.";

/** The link proves the mailbox, and the password proves that its owner made this sign-up. */
export async function verifySignUp(
  services: Services,
  {token, password}: Verification,
  ip: string,
): Promise<Session> {
  const {db} = services;
  const now = services.clock.now();
  const applicant = await findSignUp(services, token);
  await spendAttempt(services, PASSWORD_GUESSES, hashToken(token), ip);
  if (!(await passwordMatches(applicant.passwordHash, password))) {
    throw new ApiError(401, 'wrong_password', WRONG_PASSWORD, {password: WRONG_PASSWORD});
  }
  // The school may have left since the link was sent.
  await checkEligibility(db, applicant, now);

  const started = await db.transaction().execute(async trx => {
    const user = await trx
      .insertInto('users')
      .values({...applicant, yearConfirmedAt: now, createdAt: now})
      .onConflict(taken => taken.column('emailKey').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw deadLink();
    await trx.deleteFrom('signUps').where('emailKey', '=', applicant.emailKey).execute();
    await linkFormerAccounts(services, trx, user.id, applicant.emailKey);
    return {userId: user.id, token: await startSession(trx, user.id, now)};
  });
  await resetPasswordAttempts(services, applicant.emailKey, ip);
  return {token: started.token, user: await loadMe(services, started.userId)};
}
