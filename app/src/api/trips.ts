import type {
  Directions,
  DirectionsQuery,
  NewTrip,
  PeriodQuery,
  PostedTrips,
  Trip,
  TripChanges,
} from '@carpool/core';
import {api} from './api';

export const tripsApi = api.injectEndpoints({
  endpoints: build => ({
    getTrip: build.query<Trip, string>({query: id => `/trips/${id}`, providesTags: ['Trip']}),
    getMyTrips: build.infiniteQuery<PostedTrips, PeriodQuery['when'], string | undefined>({
      infiniteQueryOptions: {
        initialPageParam: undefined,
        getNextPageParam: ({nextCursor}) => nextCursor,
      },
      query: ({queryArg: when, pageParam: cursor}) => ({url: '/me/trips', params: {when, cursor}}),
      providesTags: ['Trip'],
    }),
    getDirections: build.query<Directions, DirectionsQuery>({
      query: params => ({url: '/directions', params}),
    }),
    postTrip: build.mutation<Trip, NewTrip>({
      query: body => ({url: '/trips', method: 'POST', body}),
      invalidatesTags: ['Trip'],
    }),
    changeTrip: build.mutation<Trip, {id: string; changes: TripChanges}>({
      query: ({id, changes}) => ({url: `/trips/${id}`, method: 'PATCH', body: changes}),
      invalidatesTags: ['Trip'],
    }),
  }),
});

export const {
  useGetTripQuery: useTripQuery,
  useGetMyTripsInfiniteQuery: usePostedTripsInfiniteQuery,
  useGetDirectionsQuery: useDirectionsQuery,
  usePostTripMutation,
  useChangeTripMutation,
} = tripsApi;
