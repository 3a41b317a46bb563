import {domainsOf, HOUR, MINUTE} from '@carpool/core';
import {deviceOf} from '../../../platform/http/devices';
import {TryLater} from '../../../platform/http/errors';
import {resetQuota, spendQuota, type Quota} from '../../../platform/http/quota';
import {networkOf} from '../../../platform/http/rate-limits';
import type {Services} from '../../../platform/services';
import {findAccount} from './find-account';

/**
 * A limit on what can be tried against one e-mail address, whether or not it has an account.
 * One network can't use up the whole, and the account's known devices have a count of their own.
 */
interface AccountLimit extends Quota {
  limitPerCaller: number;
  /** For all e-mail addresses together: room for a campus that joins on one day. */
  limitPerNetwork: number;
}

export const PASSWORD_GUESSES: AccountLimit = {
  name: 'password-guesses',
  limit: 30,
  limitPerCaller: 10,
  limitPerNetwork: 6000,
  window: 10 * MINUTE,
  message: 'Too many tries. Wait 10 minutes, or reset your password.',
};

const mailLimit = (name: string): AccountLimit => ({
  name,
  limit: 12,
  limitPerCaller: 5,
  limitPerNetwork: 6000,
  window: HOUR,
  message: 'Too many e-mails were asked for. Check your inbox and spam, or try again in an hour.',
});
export const SIGN_UP_MAILS = mailLimit('sign-up-mails');
export const RESET_MAILS = mailLimit('reset-mails');

const BUSY_NETWORK = 'Too many tries from your network. Try again later, or use mobile data.';

export interface Caller {
  ip: string;
  device?: string;
}

const spendCallerQuota = (services: Services, whole: AccountLimit, subject: string) =>
  spendQuota(services, {...whole, limit: whole.limitPerCaller}, subject);

export async function spendAttempt(
  services: Services,
  whole: AccountLimit,
  key: string,
  ip: string,
) {
  const network = networkOf(ip);
  await spendCallerQuota(services, whole, `${key} ${network}`);
  await spendQuota(
    services,
    {...whole, limit: whole.limitPerNetwork, message: BUSY_NETWORK},
    network,
  );
  await spendQuota(services, whole, key);
}

async function couldHaveAccount({db}: Services, key: string) {
  const listed = db
    .selectFrom('schoolDomains')
    .select('schoolId')
    .where('emailDomain', 'in', domainsOf(key));
  return Boolean((await listed.limit(1).executeTakeFirst()) ?? (await findAccount(db, key)));
}

/**
 * Counts an attempt on an address that anyone can type. False means that it is no school's and no
 * account's: that costs its network nothing, so the caller must do no work for it.
 */
export async function admitAttempt(
  services: Services,
  whole: AccountLimit,
  key: string,
  {ip, device}: Caller,
) {
  if (device === deviceOf(services.secrets, key)) {
    try {
      await spendCallerQuota(services, whole, `${key} known`);
      return true;
    } catch (error) {
      // A shared computer is a known device too, so past that count she is still any caller.
      if (!(error instanceof TryLater)) throw error;
    }
  }
  const isPossible = await couldHaveAccount(services, key);
  if (isPossible) await spendAttempt(services, whole, key, ip);
  else await spendCallerQuota(services, whole, `${key} ${networkOf(ip)}`);
  return isPossible;
}

export async function resetPasswordAttempts(services: Services, key: string, ip: string) {
  await resetQuota(services, PASSWORD_GUESSES, key, `${key} ${networkOf(ip)}`, `${key} known`);
}
