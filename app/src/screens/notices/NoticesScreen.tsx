import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useGetNoticesInfiniteQuery, useMarkNoticesReadMutation} from '../../api/notices';
import {EmptyState, Screen} from '../../components';
import {PagedList} from '../../components/lists/PagedList';
import {useRefetchOnFocus} from '../../hooks';
import {t} from '../../i18n';
import {NoticeCard} from './NoticeCard';

export function NoticesScreen() {
  const query = useGetNoticesInfiniteQuery();
  const [markRead] = useMarkNoticesReadMutation();
  const focused = useIsFocused();
  // Seeing the list marks it read, but what was new keeps its dot until the student leaves.
  const [wereNew, setWereNew] = useState<string[]>([]);
  const pages = query.currentData?.pages;
  useRefetchOnFocus(query);

  useEffect(() => {
    const unread = pages?.flatMap(({notices}) => notices).filter(({read}) => !read) ?? [];
    if (!focused || !unread[0]) return;
    setWereNew(ids => [...ids, ...unread.map(({id}) => id)]);
    void markRead(unread[0].id);
  }, [pages, focused, markRead]);

  return (
    <Screen title={t('notices.title')} scroll={false}>
      <PagedList
        query={query}
        itemsOf={page => page.notices}
        renderItem={notice => (
          <NoticeCard notice={notice} isNew={!notice.read || wereNew.includes(notice.id)} />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notices.emptyTitle')}
            message={t('notices.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
