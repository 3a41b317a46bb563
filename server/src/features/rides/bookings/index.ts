import {
  bookingsSchema,
  idParamsSchema as params,
  pageQuerySchema,
  periodQuerySchema,
  tripSchema,
} from '@carpool/core';
import type {Api, Feature} from '../../../platform/http/feature';
import type {Services} from '../../../platform/services';
import {loadTrip} from '../trips/load-trip';
import {addBookingRoutes} from './booking-routes';
import {listRatingsOwed, listRiderBookings, listTripBookings} from './lists';
import {tripDeadlines} from './trip-deadlines';
import {cancelTrip, completeTrip} from './trip-ending';

function addListRoutes(app: Api, services: Services): void {
  const response = {200: bookingsSchema};
  app.get(
    '/me/bookings',
    {schema: {summary: "List the rider's bookings", querystring: periodQuerySchema, response}},
    ({viewer, query}) => listRiderBookings(services, viewer.id, query),
  );
  app.get(
    '/me/ratings-owed',
    {schema: {summary: 'List the bookings that the student can still rate', response}},
    ({viewer}) => listRatingsOwed(services, viewer.id),
  );
  app.get(
    '/trips/:id/bookings',
    {
      schema: {
        summary: "List a trip's bookings for its driver",
        params,
        querystring: pageQuerySchema,
        response,
      },
    },
    ({viewer, params: {id}, query}) => listTripBookings(services, id, viewer.id, query.cursor),
  );
}

const TRIP_ENDINGS = [
  {path: '/trips/:id/cancel', end: cancelTrip, summary: 'Cancel a trip and refund everyone'},
  {path: '/trips/:id/complete', end: completeTrip, summary: 'Complete a trip and pay its driver'},
];

export const bookings: Feature = {
  routes(app, services) {
    addBookingRoutes(app, services);
    addListRoutes(app, services);
    for (const {path, end, summary} of TRIP_ENDINGS) {
      app.post(
        path,
        {schema: {summary, params, response: {200: tripSchema}}},
        async ({viewer, params: {id}}) => {
          await end(services, id, viewer.id);
          return loadTrip(services, id, viewer.id);
        },
      );
    }
  },
  deadlines: tripDeadlines,
};
