import {
  RESET_LINK_LIFE,
  shift,
  VERIFY_LINK_LIFE,
  type Address,
  type MailedLink,
} from '@carpool/core';
import {hashToken} from '../../../platform/secrets';
import type {Services} from '../../../platform/services';
import {deadLink} from './errors';
import {wasSuspended} from './former-addresses';

/** The sign-up behind a verification link that still works. */
export async function findSignUp(services: Services, token: string) {
  const signUp = await services.db
    .selectFrom('signUps')
    .select(['email', 'emailKey', 'passwordHash', 'name', 'year', 'schoolId', 'dob'])
    .where('tokenHash', '=', hashToken(token))
    .where('createdAt', '>', shift(services.clock.now(), -VERIFY_LINK_LIFE))
    .executeTakeFirstOrThrow(deadLink);
  if (await wasSuspended(services, services.db, signUp.emailKey)) throw deadLink();
  return signUp;
}

/** The account behind a reset link that still works. */
export const findReset = ({db, clock}: Services, token: string) =>
  db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select(['userId', 'email'])
    .where('tokenHash', '=', hashToken(token))
    .where('passwordResets.createdAt', '>', shift(clock.now(), -RESET_LINK_LIFE))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(deadLink);

/** Says whose link it is, and changes nothing. */
export async function checkLink(services: Services, {kind, token}: MailedLink): Promise<Address> {
  const {email} = await (kind === 'verify' ? findSignUp : findReset)(services, token);
  return {email};
}
