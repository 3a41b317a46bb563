import {Footnote, RetryBanner, SkeletonCards, Stack} from '../../components';
import {t} from '../../i18n';
import {space} from '../../theme';
import {AlertOffer} from './alerts/AlertOffer';
import {CloseRides} from './CloseRides';
import type {Filters, Search} from './search';
import type {Rides} from './useRides';

export function TrafficNote() {
  return <Footnote>{t('find.time.traffic')}</Footnote>;
}

interface Props {
  search: Search;
  filters: Filters;
  found: Rides;
}

/** What follows the last ride that has loaded. */
export function ListEnd({search, filters, found: {query, closeRides}}: Props) {
  if (!query.hasNextPage) {
    return (
      <Stack style={closeRides.length > 0 && {paddingTop: space.sm}}>
        <CloseRides rides={closeRides} search={search} />
        <TrafficNote />
        <AlertOffer search={search} filters={filters} />
      </Stack>
    );
  }
  if (!query.error) return <SkeletonCards count={1} />;
  return <RetryBanner message={t('find.moreFailed')} onRetry={query.fetchNextPage} />;
}
