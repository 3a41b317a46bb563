import {HOUR, MINUTE} from '@carpool/core';
import {resetQuota, spendQuota, type Quota} from '../../../platform/http/quota';
import {networkOf} from '../../../platform/http/rate-limits';
import type {Services} from '../../../platform/services';

/**
 * A limit on what can be tried against one e-mail address, whether or not it has an account.
 * One network address can't use up the whole, so a lone stranger locks nobody else out.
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

export async function spendAttempt(
  services: Services,
  whole: AccountLimit,
  key: string,
  ip: string,
) {
  const network = networkOf(ip);
  await spendQuota(services, {...whole, limit: whole.limitPerCaller}, `${key} ${network}`);
  await spendQuota(
    services,
    {...whole, limit: whole.limitPerNetwork, message: BUSY_NETWORK},
    network,
  );
  await spendQuota(services, whole, key);
}

export async function resetPasswordAttempts(services: Services, key: string, ip: string) {
  await resetQuota(services, PASSWORD_GUESSES, `${key} ${networkOf(ip)}`);
  await resetQuota(services, PASSWORD_GUESSES, key);
}
