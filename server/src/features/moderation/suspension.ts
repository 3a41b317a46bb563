import {MINUTE, shift} from '@carpool/core';
import {schedule} from '../../platform/deadlines/schedule';
import type {Services} from '../../platform/services';
import {removeAlertsOf} from '../alerts';
import {currentAccountId, suspendAccount} from '../members';
import {withdrawFromRides} from '../rides';

/** Locks a student out and cancels their future rides with full refunds. Safe to repeat. */
export async function suspendUser(services: Services, id: string): Promise<void> {
  const userId = await currentAccountId(services.db, id);
  await services.db.transaction().execute(async trx => {
    await suspendAccount(services, trx, userId);
    await removeAlertsOf(trx, userId);
    // Runs again shortly, in case this process dies or a booking was in flight.
    await schedule(trx, 'finish_suspension', userId, shift(services.clock.now(), MINUTE));
  });
  await finishSuspension(services, userId);
}

export async function finishSuspension(services: Services, userId: string): Promise<void> {
  const user = await services.db
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user?.suspendedAt) await withdrawFromRides(services, userId, 'suspended');
}
