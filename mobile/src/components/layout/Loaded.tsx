import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useIsOnline } from '../../hooks/useSession';
import { isGone, messageOf } from '../../utils/failure';
import { EmptyState, Skeleton } from '../ui';
import { Scroll } from './Screen';

/** What stands in for data that is not there: a skeleton, the offline note, or the error with Retry. */
export function NotLoaded({
  query,
  onRetry = query.refetch,
}: {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  onRetry?: () => unknown;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error, isFetching } = query;
  if (isGone(error))
    return (
      <EmptyState icon="eye-off" tone="muted" title={t('common.failure.gone')} text={messageOf(error)} />
    );
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('common.offline.emptyTitle')}
        text={t('common.offline.emptyText')}
      />
    );
  if (!error || isFetching) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('common.failure.title')}
      text={messageOf(error)}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}

/** A screen's content, once its one query has data. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching' | 'isStale' | 'refetch'>;
  children: (data: Data) => ReactNode;
}) {
  useRefetchOnFocus(query);
  if (query.data !== undefined) return children(query.data);
  return (
    <Scroll>
      <NotLoaded query={query} />
    </Scroll>
  );
}
