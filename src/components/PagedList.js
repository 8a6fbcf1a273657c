import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';
import { getErrorMessage } from '../utils/errorMessages';
import { listItems } from '../utils/pagination';
import { Banner } from './Banner';
import { hasStaleData, QueryPlaceholder, StaleDataBanner } from './QueryView';
import { SectionLabel } from './SectionLabel';
import { SkeletonList } from './SkeletonList';

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <SkeletonList count={1} height={72} />;
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(query.error)}
      actionLabel={t('common.retry')}
      onAction={() => query.fetchNextPage()}
    />
  );
}

/**
 * The list of an infinite `query` whose pages are `{ items, nextCursor }`, in every state.
 * Consecutive items with the same `getSectionTitle(item)` share one label.
 */
export function PagedList({
  query,
  renderItem,
  getKey = (item) => item.id,
  getSectionTitle,
  header,
  empty,
  skeleton,
  onRefresh = () => query.refetch(),
}) {
  const refreshControl = useRefreshControl(onRefresh);
  const items = listItems(query.data);
  const hasHeader = Boolean(header) || hasStaleData(query);
  const hasFooter = query.isFetchingNextPage || query.isFetchNextPageError;

  function renderRow({ item, index }) {
    const title = getSectionTitle?.(item);
    const isSectionStart = title && (index === 0 || title !== getSectionTitle(items[index - 1]));
    return (
      <View style={styles.stack}>
        {isSectionStart ? <SectionLabel>{title}</SectionLabel> : null}
        {renderItem(item)}
      </View>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={
        hasHeader ? (
          <View style={styles.stack}>
            {hasStaleData(query) ? <StaleDataBanner query={query} /> : null}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {query.data ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={hasFooter ? <NextPageStatus query={query} /> : null}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      contentContainerStyle={layout.scrollContent}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  placeholder: { flexGrow: 1 },
});
