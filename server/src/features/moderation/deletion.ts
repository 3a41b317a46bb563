import {MINUTE, shift} from '@carpool/core';
import {schedule} from '../../platform/deadlines/schedule';
import type {Services} from '../../platform/services';
import {closeAccount, confirmPassword, eraseAccount} from '../members';
import {withdrawFromRides} from '../rides';
import {moneyRefusal} from './money-owed';
import {keepMessagesOf} from './report-messages';

export async function deleteAccount(services: Services, id: string, password: string, ip: string) {
  const now = services.clock.now();
  const account = await confirmPassword(services, id, password, ip);
  const refusal = await moneyRefusal(services.db, id, now);
  if (refusal) throw refusal;
  await services.db.transaction().execute(async trx => {
    await closeAccount(services, trx, account);
    // Runs again shortly, in case this process dies or a booking was in flight.
    await schedule(trx, 'finish_deletion', id, shift(now, MINUTE));
  });
  await finishDeletion(services, id).catch(err =>
    services.log.error({err, userId: id}, 'Deletion was interrupted and will be retried'),
  );
}

/** Rides go first: their notices name the person, and their payouts need the bank account. */
export async function finishDeletion(services: Services, userId: string): Promise<void> {
  await withdrawFromRides(services, userId, 'deleted');
  await keepMessagesOf(services.db, userId);
  await eraseAccount(services, userId);
}
