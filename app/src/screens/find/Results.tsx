import type {Match} from '@carpool/core';
import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Button, Sheet, Stack} from '../../components';
import {usePullToRefresh} from '../../hooks';
import {t} from '../../i18n';
import {makeStyles, useLargeText} from '../../theme';
import {DayStrip} from './DayStrip';
import {ListEnd} from './ListEnd';
import {NextRide} from './NextRide';
import {NoRides} from './NoRides';
import {Refinements} from './Refinements';
import {RideCard} from './RideCard';
import {FIRST_SORT, type Filters, type Search} from './search';
import {SearchBar} from './SearchBar';
import {SearchForm, type SearchFormProps} from './SearchForm';
import {useDrawDistance} from './useDrawDistance';
import {useRides} from './useRides';

interface Props extends Pick<SearchFormProps, 'onChange'> {
  search: Search;
  initialFilters?: Filters;
  onLeave: () => void;
}

// A phone's screenful is laid out in one pass.
const FIRST_BATCH = {initialDrawBatchSize: 4};

const idOf = ({id}: Match) => id;
// A new order must start at its top, not follow the card that was in view.
const FREE_POSITION = {disabled: true};

export function Results({search, initialFilters = {}, onChange, onLeave}: Props) {
  const styles = useStyles();
  const largeText = useLargeText();
  const [sort, setSort] = useState(FIRST_SORT);
  const [filters, setFilters] = useState(initialFilters);
  const [editing, setEditing] = useState(false);
  const found = useRides(search, sort, filters);
  const drawDistance = useDrawDistance(found.rides.length > 0 ? found.key : null);
  const refreshControl = usePullToRefresh(found.refresh);

  const list = useRef<FlashListRef<Match>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({offset: 0, animated: false}), [found.key]);

  const {origin, dest} = search;
  const renderRide = useCallback(
    ({item}: {item: Match}) => (
      <View style={styles.ride}>
        <RideCard ride={item} origin={origin} dest={dest} />
      </View>
    ),
    [styles, origin, dest],
  );

  const isListed = (tripId: string) =>
    [...found.rides, ...found.closeRides].some(({id}) => id === tripId);
  const pickDay = (date: string) => onChange({date});
  const dayStrip = <DayStrip search={search} days={found.days} onPick={pickDay} />;

  return (
    <>
      <Stack gap="sm" style={styles.top}>
        <SearchBar search={search} onEdit={() => setEditing(true)} onLeave={onLeave} />
        {!largeText && dayStrip}
      </Stack>
      <FlashList
        ref={list}
        testID="ride-list"
        data={found.rides}
        drawDistance={drawDistance}
        overrideProps={FIRST_BATCH}
        keyExtractor={idOf}
        renderItem={renderRide}
        maintainVisibleContentPosition={FREE_POSITION}
        onEndReached={found.loadMore}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack style={styles.refinements}>
            {largeText && dayStrip}
            <NextRide
              date={found.total === undefined ? undefined : search.date}
              listed={isListed}
            />
            <Refinements
              search={search}
              found={found}
              sort={sort}
              filters={filters}
              onSort={setSort}
              onFilter={setFilters}
            />
          </Stack>
        }
        ListFooterComponent={
          found.rides.length > 0 ? (
            <>{!found.isNew && <ListEnd search={search} filters={filters} found={found} />}</>
          ) : (
            <NoRides
              search={search}
              found={found}
              filters={filters}
              onPickDay={pickDay}
              onEdit={() => setEditing(true)}
              onClearFilters={() => setFilters({})}
            />
          )
        }
      />
      <Sheet
        visible={editing}
        title={t('find.form.change')}
        onClose={() => setEditing(false)}
        footer={<Button label={t('find.form.show')} onPress={() => setEditing(false)} />}>
        <SearchForm draft={search} filters={filters} onChange={onChange} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  top: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  list: {paddingHorizontal: space.lg, paddingBottom: space.lg},
  refinements: {paddingVertical: space.sm},
  ride: {paddingBottom: space.sm},
}));
