import {Banner, SkeletonCards} from '../../components';
import {t} from '../../i18n';
import {AlertOffer} from './AlertOffer';
import type {Search} from './search';
import type {Rides} from './useRides';

/** What follows the last ride that has loaded. */
export function ListEnd({search, query}: {search: Search; query: Rides['query']}) {
  if (!query.hasNextPage) return <AlertOffer search={search} />;
  if (!query.isError || query.isFetching) return <SkeletonCards count={1} />;
  return (
    <Banner
      tone="warning"
      message={t('find.moreFailed')}
      action={{label: t('common.retry'), onPress: query.fetchNextPage}}
    />
  );
}
