import {directionsQuerySchema, directionsSchema} from '@carpool/core';
import type {Feature} from '../http/feature';
import {knownPlace} from '../place-search/known-place';
import {findRoute} from '../trips/find-route';
import {otherPrices} from './other-prices';
import {FORGET_OLD_FARES, forgetOldFares} from './recent-fares';
import {suggestPrice} from './suggest-price';

export const pricing: Feature = {
  deadlines: {[FORGET_OLD_FARES]: forgetOldFares},
  routes(app, services) {
    app.get(
      '/directions',
      {
        schema: {
          summary: 'Plan a drive, with its stops and a suggested seat price',
          querystring: directionsQuerySchema,
          response: {200: directionsSchema},
        },
      },
      async ({query, viewer}) => {
        const origin = knownPlace(services, query.origin, 'origin');
        const dest = knownPlace(services, query.dest, 'dest');
        const route = findRoute(services, origin, dest, 'dest');
        const {date} = query;
        const [suggested, others] = await Promise.all([
          suggestPrice(services, route),
          date ? otherPrices(services, viewer.id, {origin, dest, date}) : undefined,
        ]);
        return {...route, ...suggested, otherPrices: others};
      },
    );
  },
};
