import type {Notices, Unread} from '@carpool/core';
import {api, BY_CURSOR, UNCHECKED} from './api';

export const noticesApi = api.injectEndpoints({
  endpoints: build => ({
    getUnread: build.query<Unread, void>({
      query: () => '/me/unread',
      providesTags: ['Notices', 'Messages'],
    }),
    getNotices: build.infiniteQuery<Notices, void, string | undefined>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({pageParam}) => ({url: '/notices', params: {cursor: pageParam}}),
      providesTags: ['Notices'],
    }),
    getLatestNotices: build.query<Notices, void>({query: () => '/notices'}),
    markNoticesRead: build.mutation<unknown, string>({
      ...UNCHECKED,
      query: upTo => ({url: '/notices/read', method: 'POST', body: {upTo}}),
      invalidatesTags: (_, error) => (error ? [] : ['Notices']),
    }),
    setPushToken: build.mutation<unknown, string>({
      ...UNCHECKED,
      query: pushToken => ({url: '/me/push-token', method: 'PUT', body: {pushToken}}),
    }),
  }),
});

export const {
  useGetUnreadQuery,
  useGetNoticesInfiniteQuery,
  useMarkNoticesReadMutation,
  useSetPushTokenMutation,
} = noticesApi;
