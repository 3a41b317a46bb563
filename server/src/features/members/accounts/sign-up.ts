import {DAY, emailKey, shift, VERIFY_LINK_LIFE, type SignUp} from '@carpool/core';
import type {Db, Trx} from '../../../platform/db/database';
import {queueMail} from '../../../platform/mail/outbox';
import {wasSuspended} from './former-addresses';
import {hashToken, randomToken} from '../../../platform/secrets';
import type {Services} from '../../../platform/services';
import {checkEligibility} from './eligibility';
import {findAccount} from './find-account';
import {alreadyJoinedMail, suspendedMail, verifyMail} from './mails';
import {SIGN_UP_MAILS, spendAttempt} from './limits';
import {hashPassword} from './passwords';

/** Longer than its link lasts, so that a late student can ask for another without retyping. */
export const SIGN_UP_LIFE = 7 * DAY;

type Applicant = Omit<SignUp, 'password'> & {passwordHash: string; schoolId: string};

/** An address's unverified sign-ups. */
export const selectSignUps = (db: Db, key: string, now: Date) =>
  db
    .selectFrom('signUps')
    .where('emailKey', '=', key)
    .where('createdAt', '>', shift(now, -SIGN_UP_LIFE));

/**
 * The sign-up is stored even when the address is taken, though its link is then never sent:
 * otherwise, signing in with its password would tell a stranger which case it was.
 */
async function storeAndMail(services: Services, trx: Trx, applicant: Applicant) {
  const key = emailKey(applicant.email);
  const token = randomToken();
  await trx
    .insertInto('signUps')
    .values({
      ...applicant,
      emailKey: key,
      tokenHash: hashToken(token),
      createdAt: services.clock.now(),
    })
    .execute();
  const account = await findAccount(trx, key);
  const suspended = await wasSuspended(services, trx, key);
  let mail = account ? alreadyJoinedMail(services) : verifyMail(services, token);
  if (suspended || account?.suspendedAt) mail = suspendedMail();
  await queueMail(services, trx, {
    to: account?.email ?? applicant.email,
    ownerId: account?.id,
    expiresAt: shift(services.clock.now(), VERIFY_LINK_LIFE),
    ...mail,
  });
}

export async function signUp(services: Services, {password, ...details}: SignUp, ip: string) {
  const schoolId = await checkEligibility(services.db, details, services.clock.now());
  await spendAttempt(services, SIGN_UP_MAILS, emailKey(details.email), ip);
  const applicant = {...details, schoolId, passwordHash: await hashPassword(password)};
  await services.db.transaction().execute(trx => storeAndMail(services, trx, applicant));
}

/** Sends a fresh link for the latest sign-up. Earlier links, which may arrive late, stay good. */
export async function resendLink(services: Services, email: string, ip: string) {
  const key = emailKey(email);
  await spendAttempt(services, SIGN_UP_MAILS, key, ip);
  await services.db.transaction().execute(async trx => {
    const latest = await selectSignUps(trx, key, services.clock.now())
      .select(['email', 'passwordHash', 'name', 'year', 'schoolId', 'dob'])
      .orderBy('id', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (latest) await storeAndMail(services, trx, latest);
  });
}
