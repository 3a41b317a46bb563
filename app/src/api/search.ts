import type {Calendar, CalendarQuery, SearchQuery, SearchResults, Suggestions} from '@carpool/core';
import {effects} from '../store/effects';
import {suggestionsLoaded} from '../store/recents';
import {api, BY_CURSOR} from './api';

export const SUGGESTIONS_PATH = '/trips/suggested';

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    searchRides: build.infiniteQuery<
      SearchResults,
      Omit<SearchQuery, 'cursor'>,
      string | undefined
    >({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg, pageParam: cursor}) => ({url: '/trips', params: {...queryArg, cursor}}),
      providesTags: ['Search'],
    }),
    getCalendar: build.query<Calendar, CalendarQuery>({
      query: params => ({url: '/trips/calendar', params}),
      providesTags: ['Search'],
    }),
    getSuggestions: build.query<Suggestions, void>({
      query: () => SUGGESTIONS_PATH,
      providesTags: ['Search'],
    }),
  }),
});

/** For her likeliest next tap. Its rides then show at once, and are asked for again. */
export const fetchRidesAhead = (asked: SearchQuery) =>
  searchApi.endpoints.searchRides.initiate(asked, {subscribe: false});

effects.startListening({
  predicate: searchApi.endpoints.getSuggestions.matchFulfilled,
  effect: ({payload}, {dispatch}) => void dispatch(suggestionsLoaded(payload)),
});

export const {useSearchRidesInfiniteQuery, useGetCalendarQuery, useGetSuggestionsQuery} = searchApi;
