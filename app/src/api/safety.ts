import type {
  AccountDeletion,
  BlockedPeople,
  Booking,
  DeletionPreview,
  NewReport,
} from '@carpool/core';
import {api} from './api';

export const {
  useBlockedPeopleQuery,
  useSetBlockedMutation,
  useReportMutation,
  useAbsenceMutation,
  useDeletionPreviewQuery,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    blockedPeople: build.query<BlockedPeople, void>({
      query: () => '/blocks',
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation<unknown, {userId: string; blocked: boolean}>({
      query: ({userId, blocked}) => ({
        url: `/blocks/${userId}`,
        method: blocked ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['Blocks', 'Search', 'Trip', 'Booking', 'Messages'],
    }),
    report: build.mutation<unknown, NewReport>({
      query: body => ({url: '/reports', method: 'POST', body}),
    }),
    absence: build.mutation<Booking, string>({
      query: bookingId => ({url: `/bookings/${bookingId}/absence`, method: 'POST'}),
      invalidatesTags: ['Booking', 'Trip', 'Person'],
    }),
    deletionPreview: build.query<DeletionPreview, void>({
      query: () => '/me/deletion',
      providesTags: ['Booking', 'Trip', 'Payouts'],
      keepUnusedDataFor: 0,
    }),
    deleteAccount: build.mutation<unknown, AccountDeletion>({
      query: body => ({url: '/me', method: 'DELETE', body}),
    }),
  }),
});
