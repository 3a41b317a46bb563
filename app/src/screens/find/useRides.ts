import type {DayCount, SearchQuery, Sort} from '@carpool/core';
import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {fetchRidesAhead, useSearchRidesInfiniteQuery} from '../../api/search';
import {useRefetchOnFocus} from '../../hooks';
import {useAppDispatch} from '../../store';
import {describeHidden, withCloseRides} from './days';
import {toWantedRide, type Filters, type Search} from './search';
import {useCloseDays} from './useCloseDays';

/** Coming back reloads every page in turn, which is only worth it while there are few. */
const MAX_PAGES_RELOADED = 5;
const NO_DAYS: DayCount[] = [];

const endOf = (key: string, pages?: unknown[]) => `${key} ${pages?.length}`;

function useFetchAhead(asked?: SearchQuery) {
  const dispatch = useAppDispatch();
  const key = asked && JSON.stringify(asked);
  useEffect(() => {
    if (key) void dispatch(fetchRidesAhead(JSON.parse(key) as SearchQuery));
  }, [dispatch, key]);
}

/** Each search has its own cache entry, so a late answer can't replace a newer one. */
export function useRides(search: Search, sort: Sort, filters: Filters) {
  const asked = {...toWantedRide(search), sort, ...filters};
  const key = JSON.stringify(asked);
  const [endReached, setEndReached] = useState<string>();
  const query = useSearchRidesInfiniteQuery(asked, {
    // Only what shows, so that a reload which changes nothing draws nothing.
    selectFromResult: ({currentData, error, isFetching, hasNextPage, isFetchNextPageError}) => ({
      currentData,
      hasNextPage,
      isFetchNextPageError,
      error: isFetching ? undefined : error,
      // The end of the list can be reached during a reload, when the next page has to wait.
      isNextPageDue:
        endReached === endOf(key, currentData?.pages) && hasNextPage && !isFetching && !error,
    }),
  });
  const {hasNextPage, isNextPageDue, fetchNextPage, refetch} = query;
  const pages = query.currentData?.pages;

  // A ride that is repriced between two pages can be on both.
  const rides = useMemo(
    () => [...new Map(pages?.flatMap(page => page.trips).map(ride => [ride.id, ride])).values()],
    [pages],
  );

  useEffect(() => {
    if (isNextPageDue) void fetchNextPage();
  }, [isNextPageDue, endReached, fetchNextPage]);

  useRefetchOnFocus({refetch, isUninitialized: (pages?.length ?? 0) > MAX_PAGES_RELOADED});

  // Another day or order has the same nearby days, so the strip keeps them while it loads.
  const route = JSON.stringify({...asked, date: null, sort: null});
  const first = pages?.[0];
  const [known, setKnown] = useState({route, days: first?.days});
  if (first && first.days !== known.days) setKnown({route, days: first.days});
  const days = (known.route === route && known.days) || NO_DAYS;

  // What follows a new list waits until its first cards are in view.
  const listed = first ? key : null;
  const isNew = useDeferredValue(listed, null) !== listed;

  // The next day with rides is her likeliest tap.
  const nextDay = first?.days.find(({date, count}) => date > search.date && count > 0);
  useFetchAhead(nextDay && {...asked, date: nextDay.date});

  const counted = days.find(({date}) => date === search.date)?.count ?? 0;
  const closeRides = first?.nearTrips ?? [];
  const closeDays = useCloseDays(search, filters, useDeferredValue(days, NO_DAYS));
  return {
    query,
    key,
    rides,
    isNew,
    // Until the month's counts come, the searched day has its own.
    days: withCloseRides(days, [...closeDays, {date: search.date, count: closeRides.length}]),
    closeDays,
    /** Undefined until the first page has come. */
    total: first && (hasNextPage ? Math.max(counted, rides.length) : rides.length),
    closeRides,
    nextDate: first?.nextDate,
    /** What the filters leave out, in words. */
    hidden: first && describeHidden(first.days, search.date),
    loadMore: () => setEndReached(endOf(key, pages)),
    refresh: () => refetch({refetchCachedPages: false}),
  };
}

export type Rides = ReturnType<typeof useRides>;
