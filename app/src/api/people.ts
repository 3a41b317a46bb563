import type {Me, NewRating, Profile, ProfileChanges, Rating, Reviews} from '@carpool/core';
import {photoFormData, type PickedPhoto} from '../device/photoPicker';
import {api, BY_CURSOR} from './api';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Everything that draws a person, so that a new average, name or photo shows everywhere at once. */
const CARDS = ['Me', 'Person', 'Search', 'Trip', 'Booking'] as const;

const peopleApi = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<Profile, string>({
      query: userId => `/users/${encodeURIComponent(userId)}`,
      providesTags: ['Person'],
    }),
    /** The pages after the one that comes with a profile. */
    getOlderReviews: build.infiniteQuery<
      Reviews,
      {userId: string; after: string},
      string | undefined
    >({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg: {userId, after}, pageParam}) => ({
        url: `/users/${userId}/reviews`,
        params: {cursor: pageParam ?? after},
      }),
      providesTags: ['Person'],
    }),
    editProfile: build.mutation<Me, ProfileChanges>({
      query: body => ({url: '/me', method: 'PATCH', body}),
      invalidatesTags: CARDS,
    }),
    setPhoto: build.mutation<Me, PickedPhoto>({
      query: photo => ({
        url: '/me/photo',
        method: 'PUT',
        body: photoFormData(photo),
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
      invalidatesTags: CARDS,
    }),
    removePhoto: build.mutation<Me, void>({
      query: () => ({url: '/me/photo', method: 'DELETE'}),
      invalidatesTags: CARDS,
    }),
    rateBooking: build.mutation<Rating, NewRating>({
      query: body => ({url: '/ratings', method: 'POST', body}),
      invalidatesTags: CARDS,
    }),
  }),
});

export const {
  useGetProfileQuery,
  useGetOlderReviewsInfiniteQuery,
  useEditProfileMutation,
  useSetPhotoMutation,
  useRemovePhotoMutation,
  useRateBookingMutation,
} = peopleApi;
