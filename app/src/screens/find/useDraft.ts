import {useEffect, useMemo, useState} from 'react';
import {today} from '../../format/time';
import {useMe} from '../../hooks';
import type {TabProps} from '../../routes';
import {searchMade, useAppDispatch, useAppSelector} from '../../store';
import {toSearch, type Draft, type Filters} from './search';

/** What the student is looking for. */
export function useDraft({route, navigation}: TabProps<'Find'>) {
  const {campus} = useMe();
  const dispatch = useAppDispatch();
  const [chosen, setChosen] = useState<Draft>({origin: campus, date: '', seats: 1});
  const {origin, dest, seats} = chosen;
  // No day yet, and a day that has passed while the app stayed open, both mean today.
  const firstDay = today(origin?.timeZone);
  const date = chosen.date > firstDay ? chosen.date : firstDay;

  const search = useMemo(() => toSearch({origin, dest, date, seats}), [origin, dest, date, seats]);
  useEffect(() => {
    if (search) dispatch(searchMade(search));
  }, [dispatch, search]);

  const [handover, setHandover] = useState<{count: number; filters?: Filters}>({count: 0});
  const handedOver = useAppSelector(({recents}) => route.params?.openLatest && recents.searches[0]);
  useEffect(() => {
    if (!handedOver) return;
    navigation.setParams({openLatest: undefined});
    const {filters, ...wanted} = handedOver;
    setChosen(wanted);
    setHandover(({count}) => ({count: count + 1, filters}));
  }, [handedOver, navigation]);

  return {
    draft: {...chosen, date},
    search,
    /** Counts the searches that other screens have made, each of which brings its own filters. */
    handover,
    leave() {
      setChosen(current => ({...current, dest: undefined}));
      setHandover(({count}) => ({count}));
    },
    change: (changes: Partial<Draft>) => setChosen(current => ({...current, ...changes})),
  };
}
