import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

/** What a react-query `query` shows while it has no data: its skeleton, or why it has none. */
export function QueryPlaceholder({ query, skeleton = <SkeletonList /> }) {
  const error = query.isPaused ? { code: 'network_error' } : query.error;
  return error ? <ErrorState error={error} onRetry={() => query.refetch()} /> : skeleton;
}

export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  if (!query.isRefetchError) return null;
  return (
    <Banner
      tone="neutral"
      icon="time-outline"
      message={t('common.loadFailed.stale')}
      actionLabel={t('common.retry')}
      onAction={() => query.refetch()}
    />
  );
}

/** Renders `children(data)` once `query` has data, and keeps that data when a refetch fails. */
export function QueryView({ query, skeleton, children }) {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
