import {idempotencyHeadersSchema, idParamsSchema, newTripSchema, tripSchema} from '@carpool/core';
import type {Feature} from '../http/feature';
import {loadTrip} from './load-trip';
import {postTrip} from './post-trip';

export const trips: Feature = {
  routes(app, services) {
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
        reply
          .status(201)
          .send(await postTrip(services, viewer.id, body, headers['idempotency-key'])),
    );
    app.get(
      '/trips/:id',
      {schema: {summary: 'Read a trip', params: idParamsSchema, response: {200: tripSchema}}},
      ({params, viewer}) => loadTrip(services, params.id, viewer.id),
    );
  },
};
