import {meSchema, pageQuerySchema, payoutAccountSchema, payoutsSchema} from '@carpool/core';
import type {Feature} from '../../../platform/http/feature';
import {loadMe} from '../../members/profiles/person';
import {retryPayouts, setPayoutAccount} from './account';
import {listPayouts} from './list';

export const payouts: Feature = {
  routes(app, services) {
    app.put(
      '/me/payout-account',
      {
        schema: {
          summary: 'Connect the bank account that payouts go to, and retry any that failed',
          body: payoutAccountSchema,
          response: {200: meSchema},
        },
      },
      async ({viewer, body}) => {
        await setPayoutAccount(services, viewer.id, body.bankToken);
        return loadMe(services, viewer.id);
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
  },
  deadlines: {retry_payouts: retryPayouts},
};
