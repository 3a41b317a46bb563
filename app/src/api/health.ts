import type {Health} from '@carpool/core';
import {api} from './api';

export const {useGetHealthQuery} = api.injectEndpoints({
  endpoints: build => ({getHealth: build.query<Health, void>({query: () => '/health'})}),
});
