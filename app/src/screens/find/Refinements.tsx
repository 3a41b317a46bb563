import {SORTS, type Sort} from '@carpool/core';
import {useState} from 'react';
import {Button, Chip, Heading, OptionSheet, RetryBanner, Row, Text} from '../../components';
import {t} from '../../i18n';
import {FilterSheet} from './FilterSheet';
import {countFilters, type Filters, type Search} from './search';
import type {Rides} from './useRides';

interface Props {
  search: Search;
  found: Rides;
  sort: Sort;
  filters: Filters;
  onSort: (sort: Sort) => void;
  onFilter: (filters: Filters) => void;
}

const SORT_ICONS = {
  best: 'map-marker-check-outline',
  earliest: 'clock-outline',
  cheapest: 'tag-outline',
  top_rated: 'star-outline',
} as const;

const SORT_OPTIONS = SORTS.map(value => ({
  value,
  icon: SORT_ICONS[value],
  label: t(`find.sort.${value}.label`),
  detail: t(`find.sort.${value}.detail`),
}));

/** What stands above the rides: their number, their order and what the filters leave out. */
export function Refinements({search, found, sort, filters, onSort, onFilter}: Props) {
  const [sheet, setSheet] = useState<'sort' | 'filters'>();
  const close = () => setSheet(undefined);
  const {total, closeRides, hidden, query} = found;
  const onlyClose = total === 0 && closeRides.length > 0;
  const active = countFilters(filters);
  const sortName = t(`find.sort.${sort}.label`);
  const stale = Boolean(total && query.error) && !query.isFetchNextPageError;

  return (
    <>
      {(total !== 0 || onlyClose || active > 0) && (
        <Row wrap justify="space-between">
          <Heading aria-live="polite" weight={800}>
            {total === undefined
              ? t('find.searching')
              : onlyClose
                ? t('find.days.close', {count: closeRides.length})
                : t('find.rides', {count: total})}
          </Heading>
          <Row wrap style={{flexShrink: 1}}>
            {/* Close rides always come nearest first, so only matches can be sorted. */}
            {total !== 0 && (
              <Chip
                icon="swap-vertical"
                label={sortName}
                accessibilityLabel={t('find.sort.label', {sort: sortName})}
                onPress={() => setSheet('sort')}
              />
            )}
            <Chip
              role="button"
              icon="tune-variant"
              label={t('find.filters.title')}
              accessibilityLabel={t('find.filters.label', {count: active})}
              count={active || undefined}
              selected={active > 0}
              onPress={() => setSheet('filters')}
            />
          </Row>
        </Row>
      )}
      {Boolean(total && hidden) && (
        <Row gap="none" style={{marginVertical: -8}}>
          <Text grow variant="meta">
            {hidden}
          </Text>
          <Button variant="text" label={t('find.filters.clear')} onPress={() => onFilter({})} />
        </Row>
      )}
      {stale && <RetryBanner message={t('common.refreshFailed')} onRetry={found.refresh} />}
      <OptionSheet
        visible={sheet === 'sort'}
        title={t('find.sort.title')}
        options={SORT_OPTIONS}
        value={sort}
        onSelect={onSort}
        onClose={close}
      />
      {sheet === 'filters' && (
        <FilterSheet
          search={search}
          found={found}
          filters={filters}
          onChange={onFilter}
          onClose={close}
        />
      )}
    </>
  );
}
