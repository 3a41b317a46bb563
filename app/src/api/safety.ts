import type {AccountDeletion, BlockedPeople, NewReport} from '@carpool/core';
import {api} from './api';

export const {
  useBlockedPeopleQuery,
  useSetBlockedMutation,
  useReportMutation,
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
    deleteAccount: build.mutation<unknown, AccountDeletion>({
      query: body => ({url: '/me', method: 'DELETE', body}),
    }),
  }),
});
