import {placeName, type Match, type Place} from '@carpool/core';
import {useScrollToTop} from '@react-navigation/native';
import {useDeferredValue, useRef, type PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {EmptyState, QueryState} from '../../components';
import {Section} from '../../components/basics/Section';
import {useMe, usePullToRefresh, useRefetchOnFocus} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {space} from '../../theme';
import {RideCard} from './RideCard';
import {RouteTiles} from './RouteTiles';
import type {Search} from './search';
import {useSuggestions} from './useSuggestions';

/** As many as a tall phone shows under the form and the routes. */
const RIDES_IN_VIEW = 2;

/** Those in view are drawn first, and the rest without holding up a tap. */
function Rides({rides, origin}: {rides: Match[]; origin: Place}) {
  const count = useDeferredValue(Infinity, RIDES_IN_VIEW);
  return rides.slice(0, count).map(ride => <RideCard key={ride.id} ride={ride} origin={origin} />);
}

/** Scrolls its children above the routes and rides from her campus. An answer redraws only those. */
export function Suggested({
  onPick,
  children,
}: PropsWithChildren<{onPick: (search: Search) => void}>) {
  const {campus} = useMe();
  const navigation = useAppNavigation();
  const suggestions = useSuggestions();
  const refreshControl = usePullToRefresh(suggestions.refetch);
  const scroller = useRef<ScrollView>(null);
  useRefetchOnFocus(suggestions);
  useScrollToTop(scroller);

  return (
    <ScrollView
      ref={scroller}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{padding: space.lg, gap: space.xl}}>
      {children}
      <QueryState query={suggestions}>
        {({trips, routes}) => (
          <>
            {routes.length > 0 && (
              <RouteTiles routes={routes} onPick={route => onPick({...route, seats: 1})} />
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
