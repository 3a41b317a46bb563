import {placeName, type Match, type Place} from '@carpool/core';
import {useScrollToTop} from '@react-navigation/native';
import {useDeferredValue, useRef} from 'react';
import {ScrollView} from 'react-native';
import {fetchRidesAhead} from '../../api/search';
import {EmptyState, QueryState, Stack} from '../../components';
import {Section} from '../../components/basics/Section';
import {useMe, usePullToRefresh, useRefetchOnFocus} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {useAppDispatch} from '../../store';
import {space} from '../../theme';
import {WantedSection} from './alerts/WantedSection';
import {Title} from './Title';
import {NextRide} from './NextRide';
import {RecentSearches} from './RecentSearches';
import {RideCard} from './RideCard';
import {RouteTiles} from './RouteTiles';
import {FIRST_SORT, toSearch, toWantedRide, type Draft} from './search';
import {SearchForm, type SearchFormProps} from './SearchForm';
import {useSuggestions} from './useSuggestions';

/** As many as a tall phone shows under the form and the routes. */
const RIDES_IN_VIEW = 2;

/** Those in view are drawn first, and the rest without holding up a tap. */
function Rides({rides, origin}: {rides: Match[]; origin: Place}) {
  const count = useDeferredValue(Infinity, RIDES_IN_VIEW);
  return rides.slice(0, count).map(ride => <RideCard key={ride.id} ride={ride} origin={origin} />);
}

/** Find before any search. */
export function Start({draft, onChange}: SearchFormProps) {
  const {campus} = useMe();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const suggestions = useSuggestions();
  const refreshControl = usePullToRefresh(suggestions.refetch);
  const scroller = useRef<ScrollView>(null);
  useRefetchOnFocus(suggestions);
  useScrollToTop(scroller);

  function fetchAhead(changes: Partial<Draft>) {
    const search = toSearch({...draft, ...changes});
    if (search) void dispatch(fetchRidesAhead({...toWantedRide(search), sort: FIRST_SORT}));
  }

  return (
    <ScrollView
      ref={scroller}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{padding: space.lg, gap: space.xl}}>
      <Stack>
        <Title />
        <NextRide />
        <SearchForm draft={draft} onChange={onChange} onLikely={fetchAhead} />
      </Stack>
      <WantedSection />
      <RecentSearches onPick={onChange} />
      <QueryState query={suggestions}>
        {({trips, routes}) => (
          <>
            {routes.length > 0 && (
              <RouteTiles routes={routes} onPick={route => onChange({...route, seats: 1})} />
            )}
            {trips.length > 0 ? (
              <Section title={t('find.start.upcoming', {campus: placeName(campus)})}>
                <Rides rides={trips} origin={campus} />
              </Section>
            ) : (
              <EmptyState
                icon="car-outline"
                title={t('find.start.none')}
                message={t('find.start.noneHelp')}
                action={{
                  label: t('find.start.offer'),
                  onPress: () => navigation.navigate('Tabs', {screen: 'Drive'}),
                }}
              />
            )}
          </>
        )}
      </QueryState>
    </ScrollView>
  );
}
