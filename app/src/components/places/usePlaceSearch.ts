import {skipToken} from '@reduxjs/toolkit/query';
import {useSearchPlacesQuery} from '../../api/places';
import {useDebounced} from '../../hooks/useDebounced';

const TYPING_PAUSE_MS = 120;

/** Each text has its own cache entry, so a late answer can't replace a newer one. */
export function usePlaceSearch(typed: string) {
  const wanted = typed.trim();
  const text = useDebounced(wanted, wanted ? TYPING_PAUSE_MS : 0);

  const query = useSearchPlacesQuery(text || skipToken);
  // The last rows stay while the next load, so that the list doesn't blink at every letter.
  const currentData = query.isFetching ? query.data : query.currentData;
  return {query: {...query, currentData}, text, settled: text === wanted && !query.isFetching};
}
