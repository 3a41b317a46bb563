import type {Place, Places, PlacesQuery} from '@carpool/core';
import {api} from './api';

const placesApi = api.injectEndpoints({
  endpoints: build => ({
    findPlaces: build.query<Place[], PlacesQuery>({
      query: params => ({url: '/places', params}),
      transformResponse: ({places}: Places) => places,
    }),
    searchPlaces: build.query<Places, string>({query: q => ({url: '/places', params: {q}})}),
  }),
});

export const {useLazyFindPlacesQuery, useSearchPlacesQuery} = placesApi;
