import {
  calendarQuerySchema,
  calendarSchema,
  searchQuerySchema,
  searchResultsSchema,
  suggestionsSchema,
} from '@carpool/core';
import type {Feature} from '../../platform/http/feature';
import {countMonth} from './day-counts';
import {findRides} from './find-rides';
import {resultsJson} from './results-json';
import {Search} from './search';
import {suggestRides} from './suggest-rides';
import {openTripIndex, type TripIndex} from './trip-index';
import {checkWantedMonth, checkWantedRide} from './wanted-ride';

export {passesSoFar, type PlannedRide} from './filters';
export {dateOf, dayNumber} from './local-days';
export {legFor, matchFor, rideFor} from './match-trip';
export {pickupDay, type Journey, type Leg} from './ride';
export type {IndexView} from './trip-index';
export {checkWantedRide, Search};

declare module 'fastify' {
  interface FastifyInstance {
    tripIndex: TripIndex;
  }
}

export const search: Feature = {
  async routes(app, services) {
    const index = await openTripIndex(services);
    app.decorate('tripIndex', index);
    app.get(
      '/trips',
      {
        schema: {
          summary: "Find rides heading the rider's way",
          querystring: searchQuerySchema,
          response: {200: searchResultsSchema},
        },
      },
      ({viewer, query}, reply) => {
        const journey = checkWantedRide(services, query);
        return index.view(viewer, view => {
          const found = findRides(new Search(view, journey, query), query);
          const json = resultsJson(services.settings, view, found);
          reply.type('application/json; charset=utf-8');
          // Fastify sends a buffer as it is, though its types ask for what the schema describes.
          return json as never;
        });
      },
    );
    app.get(
      '/trips/calendar',
      {
        schema: {
          summary: "Count a search's matches on each day of a month",
          querystring: calendarQuerySchema,
          response: {200: calendarSchema},
        },
      },
      ({viewer, query}) => {
        const {journey, days} = checkWantedMonth(services, query);
        return index.view(viewer, view => countMonth(new Search(view, journey, query), days));
      },
    );
    app.get(
      '/trips/suggested',
      {
        schema: {
          summary: "List upcoming rides from the student's campus, and routes that have rides",
          response: {200: suggestionsSchema},
        },
      },
      ({viewer}) => index.view(viewer, view => suggestRides(services, view)),
    );
  },
};
