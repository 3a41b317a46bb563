import {
  connectedBankSchema,
  pageQuerySchema,
  payoutAccountSchema,
  payoutsSchema,
} from '@carpool/core';
import type {Api} from '../../../platform/http/feature';
import type {Services} from '../../../platform/services';
import {loadMe} from '../../members';
import {setPayoutAccount} from './account';
import {listPayouts, loadBank} from './list';

export function addPayoutRoutes(app: Api, services: Services): void {
  app.put(
    '/me/payout-account',
    {
      schema: {
        summary: 'Connect the bank account that payouts go to, and retry any that failed',
        body: payoutAccountSchema,
        response: {200: connectedBankSchema},
      },
    },
    async ({viewer, body}) => {
      await setPayoutAccount(services, viewer.id, body.bankToken);
      const {bank} = await loadBank(services, viewer.id);
      return {...(await loadMe(services, viewer.id)), bank};
    },
  );
  app.get(
    '/payouts',
    {
      schema: {
        summary: "List the driver's payouts, newest first, with their totals and bank status",
        querystring: pageQuerySchema,
        response: {200: payoutsSchema},
      },
    },
    ({viewer, query}) => listPayouts(services, viewer.id, query.cursor),
  );
}
