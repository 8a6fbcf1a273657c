import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

/** What a react-query `query` shows while it has no data: its skeleton, or why it has none. */
export function QueryPlaceholder({ query, skeleton = <SkeletonList /> }) {
  if (!query.isError) return skeleton;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
}

/** Whether a refetch failed for a reason that the connection banner does not already show. */
export function hasStaleData(query) {
  return query.isRefetchError && query.error.code !== 'network_error';
}

export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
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
      {hasStaleData(query) ? <StaleDataBanner query={query} /> : null}
      {children(query.data)}
    </>
  );
}
