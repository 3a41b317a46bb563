import {AT_ONCE, schedule} from '../../../platform/deadlines/schedule';
import {invalid} from '../../../platform/http/errors';
import {settleBooking} from '../states/settle';
import type {Services} from '../../../platform/services';

export async function setPayoutAccount(services: Services, userId: string, bankToken: string) {
  const payoutAccountId = await services.gateway.connectBank(bankToken);
  if (!payoutAccountId) throw invalid({bankToken: "We can't connect that bank account"});
  await services.db.transaction().execute(async trx => {
    await trx.updateTable('users').set({payoutAccountId}).where('id', '=', userId).execute();
    await schedule(trx, 'retry_payouts', userId, AT_ONCE);
  });
  await retryPayouts(services, userId);
}

export async function retryPayouts(services: Services, driverId: string): Promise<void> {
  const unpaid = await services.db
    .selectFrom('payouts')
    .select('bookingId as id')
    .where('driverId', '=', driverId)
    .where('status', '<>', 'paid')
    .execute();
  for (const {id} of unpaid) await settleBooking(services, id);
}
