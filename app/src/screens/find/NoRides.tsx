import {toApiError} from '../../api';
import {Banner, EmptyState, QueryState, Stack} from '../../components';
import {formatCalendarDay} from '../../format/time';
import {t} from '../../i18n';
import {AlertOffer} from './alerts/AlertOffer';
import {CloseRides} from './CloseRides';
import {TrafficNote} from './ListEnd';
import {OtherDays, otherDaysOf} from './OtherDays';
import {countFilters, type Filters, type Search} from './search';
import type {Rides} from './useRides';

interface Props {
  search: Search;
  found: Rides;
  filters: Filters;
  onPickDay: (date: string) => void;
  onEdit: () => void;
  onClearFilters: () => void;
}

/** Stands in for the list while it loads, when it fails, and when it is empty. */
export function NoRides(props: Props) {
  const {search, filters, found, onPickDay, onEdit} = props;
  const {query, closeRides} = found;
  const error = query.error ? toApiError(query.error) : undefined;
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

  return (
    <QueryState query={query}>
      {() => (
        <Stack>
          <WhyNone {...props} />
          <CloseRides rides={closeRides} search={search} />
          {closeRides.length > 0 && <TrafficNote />}
          <OtherDays search={search} found={found} onPick={onPickDay} />
          <AlertOffer search={search} filters={filters} prominent />
        </Stack>
      )}
    </QueryState>
  );
}

function WhyNone({search, found, filters, onClearFilters}: Props) {
  const filtered = countFilters(filters) > 0;
  const {date, seats} = search;
  const day = formatCalendarDay(date);
  const {hidden, days, closeRides} = found;
  const close = closeRides.length;
  const emptiedByFilters = days.some(each => each.date === date && each.hiddenByFilters > 0);
  const next = otherDaysOf(search, found).length > 0 ? 'tryAnother' : 'nothingNear';
  const sentences = [
    !emptiedByFilters && t('find.empty.nothing', {count: seats, day}),
    hidden && `${hidden}.`,
    close > 0 && t('find.empty.close', {count: close}),
    !hidden && !close && t(`find.empty.${filtered ? 'filtered' : next}`),
  ];
  const words = {
    title: t(emptiedByFilters ? 'find.filters.none' : 'find.empty.title'),
    message: sentences.filter(Boolean).join(' '),
    action: filtered ? {label: t('find.filters.clear'), onPress: onClearFilters} : undefined,
  };
  const icon = emptiedByFilters ? 'filter-off-outline' : 'car-search-outline';
  // Close rides are what she can act on, so they must start in view.
  return close ? <Banner icon={icon} {...words} /> : <EmptyState icon={icon} {...words} />;
}
