import {useEffect, useMemo, useState} from 'react';
import {today} from '../../format/time';
import {useMe} from '../../hooks';
import {searchMade, useAppDispatch} from '../../store';
import type {Draft} from './search';

/** What the student is looking for. It is a search as soon as it has two different places. */
export function useDraft() {
  const {campus} = useMe();
  const dispatch = useAppDispatch();
  const [chosen, setChosen] = useState<Draft>({origin: campus, date: '', seats: 1});
  const {origin, dest, seats} = chosen;
  // No day yet, and a day that has passed while the app stayed open, both mean today.
  const firstDay = today(origin?.timeZone);
  const date = chosen.date > firstDay ? chosen.date : firstDay;

  const search = useMemo(
    () => (origin && dest && origin.id !== dest.id ? {origin, dest, date, seats} : undefined),
    [origin, dest, date, seats],
  );
  useEffect(() => {
    if (search) dispatch(searchMade(search));
  }, [dispatch, search]);

  return {
    draft: {...chosen, date},
    search,
    change: (changes: Partial<Draft>) => setChosen(current => ({...current, ...changes})),
  };
}
