import type {Booking, Bookings, NewBooking, Trip, TripMessageSent} from '@carpool/core';
import {skipToken, type SkipToken} from '@reduxjs/toolkit/query';
import {savedBooking, savedMyBookings, savedTripBookings, type Period} from '../store/rides';
import {api, BY_CURSOR} from './api';
import {useSaved, type Polling} from './useSaved';

// The outcome can be looked up, so the rider need not wait long to hear that the answer is late.
const PAYMENT_TIMEOUT_MS = 10_000;
const CHANGED_BY_MONEY = ['Booking', 'Trip', 'Search', 'Payouts', 'Person'] as const;

const bookingPath = (id: string) => `/bookings/${id}`;

export const bookingsApi = api.injectEndpoints({
  endpoints: build => ({
    getBooking: build.query<Booking, string>({query: bookingPath, providesTags: ['Booking']}),
    getMyBookings: build.infiniteQuery<Bookings, Period, string | undefined>({
      infiniteQueryOptions: BY_CURSOR,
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
      invalidatesTags: ['Booking', 'Trip', 'Search', 'Alerts'],
    }),
    cancelBooking: build.mutation<Booking, {id: string; refundCents: number}>({
      query: ({id, ...body}) => ({url: `${bookingPath(id)}/cancel`, method: 'POST', body}),
      invalidatesTags: CHANGED_BY_MONEY,
    }),
    removeRider: build.mutation<Booking, string>({
      query: id => ({url: `${bookingPath(id)}/remove`, method: 'POST'}),
      invalidatesTags: CHANGED_BY_MONEY,
    }),
    changeCard: build.mutation<Booking, {id: string; cardToken: string}>({
      query: ({id, ...body}) => ({url: `${bookingPath(id)}/card`, method: 'PUT', body}),
      invalidatesTags: ['Booking'],
    }),
    enterCode: build.mutation<Booking, {id: string; code: string}>({
      query: ({id, ...body}) => ({url: `${bookingPath(id)}/code`, method: 'POST', body}),
      invalidatesTags: CHANGED_BY_MONEY,
    }),
    messageRiders: build.mutation<TripMessageSent, {tripId: string; body: string}>({
      query: ({tripId, ...body}) => ({url: `/trips/${tripId}/messages`, method: 'POST', body}),
    }),
    endTrip: build.mutation<Trip, {id: string; how: 'complete' | 'cancel'}>({
      query: ({id, how}) => ({url: `/trips/${id}/${how}`, method: 'POST'}),
      invalidatesTags: CHANGED_BY_MONEY,
    }),
  }),
});

export const {
  useGetRatingsOwedQuery: useRatingsOwedQuery,
  useGetHeldSeatsQuery: useHeldSeatsQuery,
  useBookSeatMutation,
  useRemoveRiderMutation,
  useMessageRidersMutation,
  useCancelBookingMutation,
  useChangeCardMutation,
  useEnterCodeMutation,
  useEndTripMutation,
} = bookingsApi;

export const useBookingQuery = (id: string | SkipToken, polling?: Polling) =>
  useSaved(bookingsApi.useGetBookingQuery(id, polling), rides =>
    id === skipToken ? undefined : savedBooking(rides, id),
  );

export const useMyBookingsInfiniteQuery = (when: Period) =>
  useSaved(bookingsApi.useGetMyBookingsInfiniteQuery(when), rides => savedMyBookings(rides, when));

export const useTripBookingsQuery = (tripId: string, polling?: Polling) =>
  useSaved(bookingsApi.useGetTripBookingsQuery(tripId, polling), rides =>
    savedTripBookings(rides, tripId),
  );
