import {
  idempotencyHeadersSchema,
  idParamsSchema,
  newTripSchema,
  periodQuerySchema,
  postedTripsSchema,
  tripChangesSchema,
  tripSchema,
} from '@carpool/core';
import type {Api} from '../../../platform/http/feature';
import type {Services} from '../../../platform/services';
import {changeTrip} from './change-trip';
import {cancelTrip, completeTrip} from './end-trip';
import {loadTrip} from './load-trip';
import {postTrip} from './post-trip';
import {listPostedTrips} from './posted-trips';

const TRIP_ENDINGS = [
  {path: '/trips/:id/cancel', end: cancelTrip, summary: 'Cancel a trip and refund everyone'},
  {path: '/trips/:id/complete', end: completeTrip, summary: 'Complete a trip and pay its driver'},
];

export function addTripRoutes(app: Api, services: Services): void {
  app.post(
    '/trips',
    {
      schema: {
        summary: 'Post a trip',
        headers: idempotencyHeadersSchema,
        body: newTripSchema,
        response: {201: tripSchema},
      },
    },
    async ({body, headers, viewer}, reply) =>
      reply.status(201).send(await postTrip(services, viewer.id, body, headers['idempotency-key'])),
  );
  app.get(
    '/trips/:id',
    {schema: {summary: 'Read a trip', params: idParamsSchema, response: {200: tripSchema}}},
    ({params, viewer}) => loadTrip(services, params.id, viewer.id),
  );
  app.patch(
    '/trips/:id',
    {
      schema: {
        summary: "Change your trip's price, pickup note, blocked seats or time",
        params: idParamsSchema,
        body: tripChangesSchema,
        response: {200: tripSchema},
      },
    },
    async ({params, body, viewer}) => {
      await changeTrip(services, viewer.id, params.id, body);
      return loadTrip(services, params.id, viewer.id);
    },
  );
  app.get(
    '/me/trips',
    {
      schema: {
        summary: 'List the trips that you posted',
        querystring: periodQuerySchema,
        response: {200: postedTripsSchema},
      },
    },
    ({query, viewer}) => listPostedTrips(services, viewer.id, query),
  );
  for (const {path, end, summary} of TRIP_ENDINGS) {
    app.post(
      path,
      {schema: {summary, params: idParamsSchema, response: {200: tripSchema}}},
      async ({viewer, params: {id}}) => {
        await end(services, id, viewer.id);
        return loadTrip(services, id, viewer.id);
      },
    );
  }
}
