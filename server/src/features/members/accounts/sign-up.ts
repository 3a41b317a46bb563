import {
  DAY,
  emailKey,
  HOUR,
  shift,
  VERIFY_LINK_LIFE,
  type LinkRequest,
  type SignUp,
} from '@carpool/core';
import type {Db, Trx} from '../../../platform/db/database';
import {queueMail} from '../../../platform/mail/outbox';
import {wasSuspended} from './former-addresses';
import {hashToken, randomToken} from '../../../platform/secrets';
import type {Services} from '../../../platform/services';
import {checkEligibility, isSchoolAddress} from './eligibility';
import {findAccount} from './find-account';
import {
  alreadyJoinedMail,
  signUpExpiredMail,
  suspendedMail,
  verifyMail,
  type MailContent,
} from './mails';
import {admitAttempt, SIGN_UP_MAILS, spendAttempt} from './limits';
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

/** Mails `ifFree`, or why the address can't have a new account. */
async function mailApplicant(
  services: Services,
  db: Db,
  {email, next}: LinkRequest,
  ifFree: MailContent,
) {
  const key = emailKey(email);
  const account = await findAccount(db, key);
  let mail = account ? alreadyJoinedMail(services, next) : ifFree;
  if (account?.suspendedAt || (await wasSuspended(services, db, key))) mail = suspendedMail();
  await queueMail(services, db, {
    to: account?.email ?? email,
    ownerId: account?.id,
    expiresAt: shift(services.clock.now(), VERIFY_LINK_LIFE),
    ...mail,
  });
}

/**
 * The sign-up is stored even when the address is taken, though its link is then never sent:
 * otherwise, signing in with its password would tell a stranger which case it was.
 */
async function storeAndMail(services: Services, trx: Trx, {next, ...applicant}: Applicant) {
  const token = randomToken();
  await trx
    .insertInto('signUps')
    .values({
      ...applicant,
      emailKey: emailKey(applicant.email),
      tokenHash: hashToken(token),
      createdAt: services.clock.now(),
    })
    .execute();
  await mailApplicant(
    services,
    trx,
    {email: applicant.email, next},
    verifyMail(services, token, next),
  );
}

export async function signUp(services: Services, {password, ...details}: SignUp, ip: string) {
  const schoolId = await checkEligibility(services.db, details, services.clock.now());
  await spendAttempt(services, SIGN_UP_MAILS, emailKey(details.email), ip);
  const applicant = {...details, schoolId, passwordHash: await hashPassword(password)};
  await services.db.transaction().execute(trx => storeAndMail(services, trx, applicant));
}

const latestSignUp = ({clock}: Services, db: Db, key: string) =>
  selectSignUps(db, key, clock.now())
    .select(['email', 'passwordHash', 'name', 'year', 'schoolId', 'dob', 'createdAt'])
    .orderBy('id', 'desc')
    .limit(1);

/** Sends a fresh link for the latest sign-up. Earlier links, which may arrive late, stay good. */
export async function resendLink(services: Services, {email, next}: LinkRequest, ip: string) {
  const key = emailKey(email);
  if (!(await admitAttempt(services, SIGN_UP_MAILS, key, {ip}))) return;
  await services.db.transaction().execute(async trx => {
    const latest = await latestSignUp(services, trx, key).executeTakeFirst();
    if (latest) return storeAndMail(services, trx, {...latest, next});
    if (await isSchoolAddress(trx, email)) {
      await mailApplicant(services, trx, {email, next}, signUpExpiredMail(services, next));
    }
  });
}

/** For a student who signs in unverified, and is then told to look for a link. */
export const renewLink = (services: Services, key: string, passwordHash: string, next?: string) =>
  services.db.transaction().execute(async trx => {
    const latest = await latestSignUp(services, trx, key)
      .where('passwordHash', '=', passwordHash)
      .executeTakeFirst();
    if (latest && latest.createdAt <= shift(services.clock.now(), -HOUR)) {
      await storeAndMail(services, trx, {...latest, next});
    }
  });
