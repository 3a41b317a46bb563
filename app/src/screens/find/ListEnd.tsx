import {Banner, SkeletonCards, Stack, Text} from '../../components';
import {t} from '../../i18n';
import {space} from '../../theme';
import {AlertOffer} from './alerts/AlertOffer';
import {CloseRides} from './CloseRides';
import type {Filters, Search} from './search';
import type {Rides} from './useRides';

export function TrafficNote() {
  return (
    <Text variant="meta" color="muted" align="center">
      {t('find.time.traffic')}
    </Text>
  );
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
  if (!query.isError || query.isFetching) return <SkeletonCards count={1} />;
  return (
    <Banner
      tone="warning"
      message={t('find.moreFailed')}
      action={{label: t('common.retry'), onPress: query.fetchNextPage}}
    />
  );
}
