import type {ReactNode} from 'react';
import {toApiError} from '../../api/errors';
import {t} from '../../i18n';
import {RetryBanner} from './Banner';
import {EmptyState} from './EmptyState';
import {SkeletonCards} from './Skeleton';

interface Props<Data> {
  /** The result of a query hook. */
  query: {currentData?: Data; error?: unknown; isFetching?: boolean; refetch: () => unknown};
  skeleton?: ReactNode;
  /** Left out where the caller draws the data itself. */
  children?: (data: Data) => ReactNode;
}

/** Shows a query's data when it has any, and otherwise its loading, offline or error state. */
export function QueryState<Data>({query, skeleton = <SkeletonCards />, children}: Props<Data>) {
  const error = query.error && !query.isFetching ? toApiError(query.error) : undefined;
  const offline = error?.code === 'offline';
  const gone = error?.status === 403 || error?.status === 404;
  const retry = () => void query.refetch();

  if (query.currentData !== undefined && !gone) {
    return (
      <>
        {error && !offline && <RetryBanner message={t('common.refreshFailed')} onRetry={retry} />}
        {children?.(query.currentData)}
      </>
    );
  }
  if (!error) return skeleton;
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'alert-circle-outline'}
      title={t(offline ? 'common.offline' : 'common.loadFailed')}
      message={offline ? t('common.offlineHelp') : error.message}
      action={gone ? undefined : {label: t('common.retry'), onPress: retry}}
    />
  );
}
