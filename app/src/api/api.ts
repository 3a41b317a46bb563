import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

/** Each area adds its endpoints from its own file, with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: [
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
  ],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
