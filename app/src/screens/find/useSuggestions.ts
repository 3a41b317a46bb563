import type {Suggestions} from '@carpool/core';
import {useGetSuggestionsQuery} from '../../api/search';
import {serverNow} from '../../api/serverClock';
import {today} from '../../format/time';
import {useAppSelector} from '../../store';

/** The app asks as it starts, and an answer that beat Find to the screen needn't be asked for again. */
const FRESH_SECONDS = 3;

/** Undefined once all its rides have left, since it can't say that there are no others. */
function stillAhead(saved?: Suggestions): Suggestions | undefined {
  const trips = saved?.trips.filter(({pickup}) => new Date(pickup.at) > serverNow());
  if (!saved || !trips?.length) return undefined;
  return {trips, routes: saved.routes.filter(({origin, date}) => date >= today(origin.timeZone))};
}

/** Each answer is saved, and shows until the next one. If none comes, Find says so instead. */
export function useSuggestions() {
  const query = useGetSuggestionsQuery(undefined, {
    refetchOnMountOrArgChange: FRESH_SECONDS,
    selectFromResult: ({currentData, error, isFetching}) => ({
      answered: currentData !== undefined,
      error,
      // Only a retry shows.
      isFetching: isFetching && error !== undefined,
    }),
  });
  const saved = useAppSelector(({recents}) => recents.suggestions);
  return {
    ...query,
    currentData: query.answered ? saved : query.error ? undefined : stillAhead(saved),
  };
}
