import {emailKey, formatMoney, idSchema} from '@carpool/core';
import {findAccount, reinstateUser} from '../../features/members';
import {refundBooking} from '../../features/rides';
import {notFound} from '../../platform/http/errors';
import {hideRating} from '../../features/ratings';
import {suspendUser} from '../../features/moderation';
import type {Services} from '../../platform/services';

type Parts = Pick<Services, 'db' | 'clock'>;

/** A deleted account has no address left, so its id serves too. */
async function userIdOf({db}: Parts, emailOrId: string): Promise<string> {
  if (idSchema.safeParse(emailOrId).success) return emailOrId;
  const account = await findAccount(db, emailKey(emailOrId));
  if (!account) throw new Error(`No account has the address ${emailOrId}`);
  return account.id;
}

export async function refund(services: Services, bookingId: string): Promise<string> {
  if (!idSchema.safeParse(bookingId).success) throw notFound('booking');
  const {refundedCents, paidOutCents} = await refundBooking(services, bookingId);
  const refunded = `The rider gets back ${formatMoney(refundedCents)}.`;
  return paidOutCents > 0
    ? `${refunded} The driver keeps the ${formatMoney(paidOutCents)} already paid out, at the platform's cost.`
    : refunded;
}

export async function suspend(services: Services, emailOrId: string): Promise<string> {
  await suspendUser(services, await userIdOf(services, emailOrId));
  return `${emailOrId} is suspended and signed out, and their upcoming rides are cancelled.`;
}

export async function reinstate(services: Parts, emailOrId: string): Promise<string> {
  await reinstateUser(services, await userIdOf(services, emailOrId));
  return `${emailOrId} is no longer suspended. Cancelled rides stay cancelled.`;
}

export async function hide(services: Parts, ratingId: string): Promise<string> {
  await hideRating(services, ratingId);
  return 'The rating is hidden.';
}
