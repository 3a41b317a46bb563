import type {Booking, Bookings, NewBooking, PeriodQuery, Trip} from '@carpool/core';
import type {Dispatch} from '@reduxjs/toolkit';
import {answerSaved, sealAnswer} from '../store/offlineCache';
import type {SessionState} from '../store/session';
import {api} from './api';

interface Lifecycle {
  dispatch: Dispatch;
  getState: () => unknown;
  queryFulfilled: Promise<{data: Booking}>;
}

// The outcome can be looked up, so the rider need not wait long to hear that the answer is late.
const PAYMENT_TIMEOUT_MS = 10_000;
const CHANGED_BY_MONEY = ['Booking', 'Trip', 'Search', 'Payouts', 'Person'] as const;

const bookingPath = (id: string) => `/bookings/${id}`;

/** Shows and saves a change's own answer, in case the network drops before the next fetch. */
async function keepAnswer(_: unknown, {dispatch, getState, queryFulfilled}: Lifecycle) {
  const token = () => (getState() as {session: SessionState}).session.token;
  const askedWith = token();
  const booking = (await queryFulfilled.catch(() => undefined))?.data;
  if (!booking || token() !== askedWith) return;
  dispatch(answerSaved(sealAnswer('getBooking', bookingPath(booking.id), booking)));
  dispatch(
    bookingsApi.util.upsertQueryEntries([
      {endpointName: 'getBooking', arg: booking.id, value: booking},
    ]),
  );
}

export const bookingsApi = api.injectEndpoints({
  endpoints: build => ({
    getBooking: build.query<Booking, string>({query: bookingPath, providesTags: ['Booking']}),
    getMyBookings: build.infiniteQuery<Bookings, PeriodQuery['when'], string | undefined>({
      infiniteQueryOptions: {
        initialPageParam: undefined,
        getNextPageParam: ({nextCursor}) => nextCursor,
      },
      query: ({queryArg, pageParam}) => ({
        url: '/me/bookings',
        params: {when: queryArg, cursor: pageParam},
      }),
      providesTags: ['Booking'],
    }),
    getTripBookings: build.query<Bookings, string>({
      query: tripId => `/trips/${tripId}/bookings`,
      providesTags: ['Booking'],
    }),
    getHeldSeats: build.query<Bookings, string>({
      query: riderId => `/me/riders/${riderId}/bookings`,
      providesTags: ['Booking'],
    }),
    getRatingsOwed: build.query<Bookings, void>({
      query: () => '/me/ratings-owed',
      providesTags: ['Booking'],
    }),
    bookSeat: build.mutation<Booking, {tripId: string; booking: NewBooking}>({
      query: ({tripId, booking}) => ({
        url: `/trips/${tripId}/bookings`,
        method: 'POST',
        body: booking,
        timeoutMs: PAYMENT_TIMEOUT_MS,
      }),
      onQueryStarted: keepAnswer,
      invalidatesTags: ['Booking', 'Trip', 'Search'],
    }),
    cancelBooking: build.mutation<Booking, {id: string; refundCents: number}>({
      query: ({id, ...body}) => ({url: `${bookingPath(id)}/cancel`, method: 'POST', body}),
      onQueryStarted: keepAnswer,
      invalidatesTags: CHANGED_BY_MONEY,
    }),
    removeRider: build.mutation<Booking, string>({
      query: id => ({url: `${bookingPath(id)}/remove`, method: 'POST'}),
      invalidatesTags: CHANGED_BY_MONEY,
    }),
    changeCard: build.mutation<Booking, {id: string; cardToken: string}>({
      query: ({id, ...body}) => ({url: `${bookingPath(id)}/card`, method: 'PUT', body}),
      onQueryStarted: keepAnswer,
      invalidatesTags: ['Booking'],
    }),
    enterCode: build.mutation<Booking, {id: string; code: string}>({
      query: ({id, ...body}) => ({url: `${bookingPath(id)}/code`, method: 'POST', body}),
      invalidatesTags: CHANGED_BY_MONEY,
    }),
    endTrip: build.mutation<Trip, {id: string; how: 'complete' | 'cancel'}>({
      query: ({id, how}) => ({url: `/trips/${id}/${how}`, method: 'POST'}),
      invalidatesTags: CHANGED_BY_MONEY,
    }),
  }),
});

export const {
  useGetBookingQuery: useBookingQuery,
  useGetMyBookingsInfiniteQuery: useMyBookingsInfiniteQuery,
  useGetTripBookingsQuery: useTripBookingsQuery,
  useGetRatingsOwedQuery: useRatingsOwedQuery,
  useGetHeldSeatsQuery: useHeldSeatsQuery,
  useBookSeatMutation,
  useRemoveRiderMutation,
  useCancelBookingMutation,
  useChangeCardMutation,
  useEnterCodeMutation,
  useEndTripMutation,
} = bookingsApi;
