import {fetchRidesAhead} from '../../api/search';
import {Stack} from '../../components';
import {useAppDispatch} from '../../store';
import {WantedSection} from './alerts/WantedSection';
import {NextRide} from './NextRide';
import {RecentSearches} from './RecentSearches';
import {FIRST_SORT, toSearch, toWantedRide, type Draft} from './search';
import {SearchForm, type SearchFormProps} from './SearchForm';
import {Suggested} from './Suggested';
import {Title} from './Title';

/** Find before any search. */
export function Start({draft, onChange}: SearchFormProps) {
  const dispatch = useAppDispatch();

  function fetchAhead(changes: Partial<Draft>) {
    const search = toSearch({...draft, ...changes});
    if (search) void dispatch(fetchRidesAhead({...toWantedRide(search), sort: FIRST_SORT}));
  }

  return (
    <Suggested onPick={onChange}>
      <Stack>
        <Title />
        <NextRide />
        <SearchForm draft={draft} onChange={onChange} onLikely={fetchAhead} />
      </Stack>
      <WantedSection />
      <RecentSearches onPick={onChange} />
    </Suggested>
  );
}
