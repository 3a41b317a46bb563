import type {ConnectedBank, Payouts} from '@carpool/core';
import {api, BY_CURSOR} from './api';

const payoutsApi = api.injectEndpoints({
  endpoints: build => ({
    getPayouts: build.infiniteQuery<Payouts, void, string | undefined>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({pageParam}) => ({url: '/payouts', params: {cursor: pageParam}}),
      providesTags: ['Payouts'],
    }),
    connectBank: build.mutation<ConnectedBank, {bankToken: string}>({
      query: body => ({url: '/me/payout-account', method: 'PUT', body}),
      invalidatesTags: ['Me', 'Payouts'],
    }),
  }),
});

export const {useGetPayoutsInfiniteQuery: usePayoutsInfiniteQuery, useConnectBankMutation} =
  payoutsApi;
