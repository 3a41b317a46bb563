import type {Demand, DemandQuery, Wanted} from '@carpool/core';
import {api} from './api';

const demandApi = api.injectEndpoints({
  endpoints: build => ({
    getDemand: build.query<Wanted[], DemandQuery>({
      query: params => ({url: '/demand', params}),
      transformResponse: ({wanted}: Demand) => wanted,
    }),
  }),
});

export const {useGetDemandQuery: useDemandQuery} = demandApi;
