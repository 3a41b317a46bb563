import {Fragment} from 'react';
import {toApiError} from '../../api';
import {Card, Divider, EmptyState, MenuRow, QueryState, Stack} from '../../components';
import {formatCalendarDay, formatDay} from '../../format/time';
import {t} from '../../i18n';
import {AlertOffer} from './AlertOffer';
import {describeRides} from './DayStrip';
import type {Search} from './search';
import type {Rides} from './useRides';

interface Props {
  search: Search;
  found: Rides;
  onPickDay: (date: string) => void;
  onEdit: () => void;
  onClearFilters: () => void;
}

/** Stands in for the list while it loads, when it fails, and when it is empty. */
export function NoRides({search, found, onPickDay, onEdit, onClearFilters}: Props) {
  const {query, hidden} = found;
  const error = query.error && !query.isFetching ? toApiError(query.error) : undefined;
  if (error?.status === 422) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        tone="warning"
        title={t('find.refused')}
        message={Object.values(error.fields).join('\n') || error.message}
        action={{label: t('find.form.change'), onPress: onEdit}}
      />
    );
  }

  const nearby = found.days.filter(({date, count}) => count > 0 && date !== search.date);
  return (
    <QueryState query={query}>
      {() => (
        <Stack>
          {hidden > 0 ? (
            <EmptyState
              icon="filter-off-outline"
              title={t('find.filters.none')}
              message={t('find.filters.hidden', {count: hidden})}
              action={{label: t('find.filters.clear'), onPress: onClearFilters}}
            />
          ) : (
            <EmptyState
              icon="car-search-outline"
              title={t('find.empty.title')}
              message={t(nearby.length > 0 ? 'find.empty.tryNearby' : 'find.empty.nothingNear', {
                day: formatCalendarDay(search.date),
              })}
            />
          )}
          {nearby.length > 0 && (
            <Card padded={false}>
              {nearby.map((day, index) => (
                <Fragment key={day.date}>
                  {index > 0 && <Divider />}
                  <MenuRow
                    icon="calendar-blank-outline"
                    label={formatDay(day.date, search.origin.timeZone)}
                    detail={describeRides(day)}
                    onPress={() => onPickDay(day.date)}
                  />
                </Fragment>
              ))}
            </Card>
          )}
          <AlertOffer search={search} prominent />
        </Stack>
      )}
    </QueryState>
  );
}
