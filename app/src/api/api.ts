import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

/** For a mutation that she doesn't wait for, or can simply repeat. A lost answer is its error. */
export const UNCHECKED = {extraOptions: {unchecked: true}};

/** For a list whose pages each give the cursor of the next. */
export const BY_CURSOR = {
  initialPageParam: undefined,
  getNextPageParam: ({nextCursor}: {nextCursor: string | null}) => nextCursor,
};

export const TAGS = [
  'Me',
  'Trip',
  'Booking',
  'Search',
  'Person',
  'Payouts',
  'Notices',
  'Alerts',
  'Cars',
  'Messages',
  'Blocks',
] as const;

/** Each area adds its endpoints from its own file, with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
