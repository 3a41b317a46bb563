import {shift, VERIFY_LINK_LIFE, type Session, type Verification} from '@carpool/core';
import {loadMe} from '../profiles/person';
import {wasSuspended} from './former-addresses';
import {hashToken} from '../../../platform/secrets';
import type {Services} from '../../../platform/services';
import {checkEligibility} from './eligibility';
import {resetPasswordAttempts, PASSWORD_GUESSES, spendAttempt} from './limits';
import {passwordMatches} from './passwords';
import {deadLink, wrongPassword} from './errors';
import {startSession} from './sessions';

/** The link proves the mailbox, and the password proves that its owner made this sign-up. */
export async function verifySignUp(
  services: Services,
  {token, password}: Verification,
  ip: string,
): Promise<Session> {
  const {db} = services;
  const now = services.clock.now();
  const tokenHash = hashToken(token);
  const applicant = await db
    .selectFrom('signUps')
    .select(['email', 'emailKey', 'passwordHash', 'name', 'year', 'schoolId', 'dob'])
    .where('tokenHash', '=', tokenHash)
    .where('createdAt', '>', shift(now, -VERIFY_LINK_LIFE))
    .executeTakeFirst();
  if (!applicant || (await wasSuspended(services, db, applicant.emailKey))) throw deadLink();

  await spendAttempt(services, PASSWORD_GUESSES, tokenHash, ip);
  if (!(await passwordMatches(applicant.passwordHash, password))) {
    throw wrongPassword("That isn't the password of this sign-up. Try again, or sign up afresh.");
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
    return {userId: user.id, token: await startSession(trx, user.id, now)};
  });
  await resetPasswordAttempts(services, applicant.emailKey, ip);
  return {token: started.token, user: await loadMe(services, started.userId)};
}
