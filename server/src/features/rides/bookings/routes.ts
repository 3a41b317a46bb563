import {
  blockParamsSchema,
  bookingSchema,
  bookingsSchema,
  cancellationSchema,
  cardChangeSchema,
  codeEntrySchema,
  idempotencyHeadersSchema,
  idParamsSchema as params,
  newBookingSchema,
  pageQuerySchema,
  periodQuerySchema,
} from '@carpool/core';
import type {Api} from '../../../platform/http/feature';
import type {Services} from '../../../platform/services';
import {enterCode} from './enter-code';
import {claimOrDispute} from './absence';
import {bookSeat} from './book';
import {cancelBooking, removeRider} from './cancel';
import {changeCard} from './payment-card';
import {listHeldSeats, listRatingsOwed, listRiderBookings, listTripBookings} from './lists';
import {loadBooking} from './load';

const ACTIONS = [
  {
    path: '/bookings/:id/remove',
    act: removeRider,
    summary: "Remove and refund a rider who hasn't boarded, as the driver",
  },
  {
    path: '/bookings/:id/absence',
    act: claimOrDispute,
    summary: "Say that the other side didn't come, or dispute their saying so",
  },
];

export function addBookingRoutes(app: Api, services: Services): void {
  const response = {200: bookingSchema};
  addListRoutes(app, services);

  app.post(
    '/trips/:id/bookings',
    {
      schema: {
        summary: 'Book a seat and hold its fare: 202 while the payment is still unknown',
        params,
        headers: idempotencyHeadersSchema,
        body: newBookingSchema,
        response: {201: bookingSchema, 202: bookingSchema},
      },
    },
    async ({viewer, params: {id: tripId}, headers, body}, reply) => {
      const idempotencyKey = headers['idempotency-key'];
      const booking = await bookSeat(services, {
        ...body,
        tripId,
        riderId: viewer.id,
        idempotencyKey,
      });
      return reply.status(booking.status === 'pending_payment' ? 202 : 201).send(booking);
    },
  );

  app.get(
    '/bookings/:id',
    {schema: {summary: 'Read a booking as its rider or driver', params, response}},
    ({viewer, params: {id}}) => loadBooking(services, id, viewer.id),
  );

  app.post(
    '/bookings/:id/cancel',
    {schema: {summary: 'Cancel as the rider', params, body: cancellationSchema, response}},
    async ({viewer, params: {id}, body}) => {
      await cancelBooking(services, id, viewer.id, body.refundCents);
      return loadBooking(services, id, viewer.id);
    },
  );

  for (const {path, act, summary} of ACTIONS) {
    app.post(path, {schema: {summary, params, response}}, async ({viewer, params: {id}}) => {
      await act(services, id, viewer.id);
      return loadBooking(services, id, viewer.id);
    });
  }

  app.put(
    '/bookings/:id/card',
    {
      schema: {
        summary:
          'Move the hold, or a declined charge, to another card: 202 while the payment is still unknown',
        params,
        body: cardChangeSchema,
        response: {...response, 202: bookingSchema},
      },
    },
    async ({viewer, params: {id}, body}, reply) => {
      const result = await changeCard(services, id, viewer.id, body.cardToken);
      const booking = await loadBooking(services, id, viewer.id);
      return reply.status(result === 'changed' ? 200 : 202).send(booking);
    },
  );

  app.post(
    '/bookings/:id/code',
    {
      schema: {
        summary: 'Board a rider with their pickup code, which charges the fare',
        params,
        body: codeEntrySchema,
        response,
      },
    },
    async ({viewer, params: {id}, body}) => {
      await enterCode(services, id, viewer.id, body.code);
      return loadBooking(services, id, viewer.id);
    },
  );
}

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
    '/me/riders/:id/bookings',
    {
      schema: {
        summary: "List the seats that one rider holds on the driver's trips",
        params: blockParamsSchema,
        response,
      },
    },
    ({viewer, params: {id}}) => listHeldSeats(services, viewer.id, id),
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
