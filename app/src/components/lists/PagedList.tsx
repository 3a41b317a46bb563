import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {t} from '../../i18n';
import {makeStyles} from '../../theme';
import {Button} from '../buttons/Button';
import {Stack} from '../basics/layout';
import {QueryState} from '../feedback/QueryState';

interface Props<Page, Item> {
  /** The result of an infinite query hook. */
  query: {
    currentData?: {pages: Page[]};
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    refetch: () => unknown;
    fetchNextPage: () => unknown;
  };
  itemsOf: (page: Page) => Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactNode;
}

/** A screen's whole body: cards that page as they scroll, with pull to refresh and every state. */
export function PagedList<Page, Item extends {id: string}>({
  query,
  itemsOf,
  renderItem,
  header,
  empty,
}: Props<Page, Item>) {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(query.refetch);
  const items = query.currentData?.pages.flatMap(itemsOf) ?? [];
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => <View style={styles.spaced}>{renderItem(item)}</View>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={refreshControl}
      onEndReached={() => !query.error && loadMore()}
      ListHeaderComponent={
        <Stack>
          {header}
          <QueryState query={query}>{() => items.length === 0 && empty}</QueryState>
        </Stack>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            compact={false}
            label={t('common.showMore')}
            loading={query.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
    />
  );
}

const useStyles = makeStyles(({space}) => ({
  content: {paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl},
  spaced: {paddingTop: space.md},
}));
