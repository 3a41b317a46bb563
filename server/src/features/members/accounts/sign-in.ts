import {emailKey, type Session, type SignIn} from '@carpool/core';
import {ApiError, forbidden} from '../../../platform/http/errors';
import {loadMe} from '../profiles/person';
import type {Services} from '../../../platform/services';
import {findAccount} from './find-account';
import {admitAttempt, PASSWORD_GUESSES, resetPasswordAttempts, type Caller} from './limits';
import {passwordMatches} from './passwords';
import {startSession} from './sessions';
import {renewLink, selectSignUps} from './sign-up';

/** Bounds the hashing that one request can cause. */
const SIGN_UPS_TRIED = 3;

const mismatch = () => new ApiError(401, 'wrong_password', "That e-mail and password don't match");

/** Gives the password's hash, if it is that of an unverified sign-up. */
async function matchSignUp({db, clock}: Services, key: string, password: string) {
  const signUps = await selectSignUps(db, key, clock.now())
    .select('passwordHash')
    .groupBy('passwordHash')
    .orderBy(({fn}) => fn.max('id'), 'desc')
    .limit(SIGN_UPS_TRIED)
    .execute();
  for (const {passwordHash} of signUps) {
    if (await passwordMatches(passwordHash, password)) return passwordHash;
  }
  return undefined;
}

export async function signIn(
  services: Services,
  {email, password, next}: SignIn,
  caller: Caller,
): Promise<Session> {
  const key = emailKey(email);
  if (!(await admitAttempt(services, PASSWORD_GUESSES, key, caller))) throw mismatch();
  const account = await findAccount(services.db, key);
  const matches = await passwordMatches(account?.passwordHash, password);
  if (!account || !matches) {
    const signUpHash = await matchSignUp(services, key, password);
    if (!signUpHash) throw mismatch();
    await renewLink(services, key, signUpHash, next);
    throw forbidden('email_unverified', 'Open the link in your inbox to verify your e-mail first');
  }
  if (account.suspendedAt) {
    const {supportEmail} = services.settings;
    const appeal = supportEmail ? `. To ask why, write to ${supportEmail}` : '';
    throw forbidden('account_suspended', `This account is suspended${appeal}`);
  }

  const token = await services.db.transaction().execute(async trx => {
    // A reset that lands while the old password is being checked must not leave a session behind.
    await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(mismatch);
    return startSession(trx, account.id, services.clock.now());
  });
  await resetPasswordAttempts(services, key, caller.ip);
  return {token, user: await loadMe(services, account.id)};
}
