import type {
  Directions,
  DirectionsQuery,
  NewTrip,
  PostedTrips,
  Trip,
  TripChanges,
} from '@carpool/core';
import {savedPostedTrips, savedTrip, type Period} from '../store/rides';
import {api, BY_CURSOR} from './api';
import {useSaved, type Polling} from './useSaved';

export const tripsApi = api.injectEndpoints({
  endpoints: build => ({
    getTrip: build.query<Trip, string>({query: id => `/trips/${id}`, providesTags: ['Trip']}),
    getMyTrips: build.infiniteQuery<PostedTrips, Period, string | undefined>({
      infiniteQueryOptions: BY_CURSOR,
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
  useGetDirectionsQuery: useDirectionsQuery,
  usePostTripMutation,
  useChangeTripMutation,
} = tripsApi;

export const useTripQuery = (id: string, polling?: Polling) =>
  useSaved(tripsApi.useGetTripQuery(id, polling), rides => savedTrip(rides, id));

export const usePostedTripsInfiniteQuery = (when: Period) =>
  useSaved(tripsApi.useGetMyTripsInfiniteQuery(when), rides => savedPostedTrips(rides, when));
