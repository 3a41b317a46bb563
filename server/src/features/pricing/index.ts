import {directionsQuerySchema, directionsSchema} from '@carpool/core';
import {setImmediate} from 'node:timers/promises';
import type {Feature} from '../../platform/http/feature';
import {knownPlace} from '../places';
import {findRouteVia} from '../rides';
import {otherPrices} from './other-prices';
import {medianRecentFare} from './recent-fares';
import {toSuggestion} from './suggest-price';

export {suggestPrice} from './suggest-price';

export const pricing: Feature = {
  routes(app, services) {
    app.get(
      '/directions',
      {
        schema: {
          summary: 'Plan a drive, with its stops, other roads and a suggested seat price',
          querystring: directionsQuerySchema,
          response: {200: directionsSchema},
        },
      },
      async ({query, viewer}) => {
        const origin = knownPlace(services, query.origin, 'origin');
        const dest = knownPlace(services, query.dest, 'dest');
        const {date, via: viaIds = []} = query;
        const [median, others, route] = await Promise.all([
          medianRecentFare(services, origin, dest),
          date
            ? app.tripIndex.view(viewer, view => otherPrices(view, {origin, dest}, date))
            : undefined,
          // Once the queries are on their way, so that the database works while the route is planned.
          setImmediate().then(() =>
            findRouteVia(services, {origin, dest, viaIds}, {dest: 'dest', via: 'via'}),
          ),
        ]);
        const otherRoads = viaIds.length > 0 ? [] : services.geography.alternatives(origin, dest);
        return {
          ...route,
          ...toSuggestion(services, route.miles, median),
          otherPrices: others,
          alternatives: otherRoads.map(({through, road, ...length}) => ({
            ...length,
            via: road,
            viaIds: [through.id],
            vias: [through],
          })),
        };
      },
    );
  },
};
