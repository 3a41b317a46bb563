import type {Me} from '@carpool/core';
import {api} from './api';

export const meApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<Me, void>({query: () => '/me', providesTags: ['Me']}),
  }),
});

export const {useGetMeQuery} = meApi;
