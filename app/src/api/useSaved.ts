import type {SubscriptionOptions} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../store';
import {servedFromCache} from '../store/connection';
import type {SavedRides} from '../store/rides';
import {isUnanswered, toApiError} from './errors';

export type Polling = Pick<SubscriptionOptions, 'pollingInterval' | 'skipPollingIfUnfocused'>;

interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isLoading: boolean;
}

/**
 * Gives a query's result with the phone's own copy as its data. That shows at once, and the query
 * only updates it. Silence from the server is then no error: the strip at the top tells of it.
 */
export function useSaved<Data, Result extends Query<Data>>(
  query: Result & Query<Data>,
  select: (rides: SavedRides) => Data | undefined,
) {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(({rides}) => select(rides));
  const silence = saved && query.error && isUnanswered(toApiError(query.error)) && query.error;
  useEffect(() => {
    if (silence) dispatch(servedFromCache());
  }, [dispatch, silence]);

  const data = saved ?? (query.error ? undefined : query.currentData);
  const error = silence ? undefined : query.error;
  const rest: Omit<Result, keyof Query<Data> | 'data' | 'isError'> = query;
  return {
    ...rest,
    data,
    currentData: data,
    error,
    isError: Boolean(error),
    isLoading: query.isLoading && !data,
  };
}
