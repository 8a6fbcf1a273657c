import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from '../components/earnings/BalanceCard';
import { LedgerEntryCard } from '../components/earnings/LedgerEntryCard';
import { PeriodCard } from '../components/earnings/PeriodCard';
import { PeriodTabs } from '../components/earnings/PeriodTabs';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { SkeletonList } from '../components/SkeletonList';
import { useEarnings, useEarningsSummary } from '../hooks/useEarnings';
import { useServerTime } from '../hooks/useServerTime';
import { formatDay } from '../utils/formatters';

const PERIOD_KINDS = ['day', 'week', 'month'];
const PERIOD_CARD_HEIGHT = 234;
const CLOCK_INTERVAL_MS = 60_000;

export function EarningsScreen({ navigation }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState({ period: 'week' });
  const query = useEarnings(selection);
  const summaryQuery = useEarningsSummary();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  const earnings = query.data?.pages[0];
  const isNewDriver = earnings?.hasEntries === false;

  const header = (
    <>
      <PeriodTabs kinds={PERIOD_KINDS} selection={selection} onSelect={setSelection} />
      {query.isPending ? <Skeleton height={PERIOD_CARD_HEIGHT} /> : null}
      {earnings ? (
        <PeriodCard
          earnings={earnings}
          isLoading={query.isPlaceholderData}
          onSelect={setSelection}
        />
      ) : null}
      {summaryQuery.data?.hasEntries ? <BalanceCard summary={summaryQuery.data} /> : null}
    </>
  );
  const empty = isNewDriver ? (
    <EmptyState
      icon="wallet"
      title={t('earnings.empty.title')}
      message={t('earnings.empty.message')}
      actionLabel={t('reservations.browse')}
      onAction={() => navigation.navigate('Reservations')}
    />
  ) : (
    <EmptyState icon="car" tone="neutral" title={t(`earnings.emptyPeriod.${selection.period}`)} />
  );

  return (
    <Screen title={t('earnings.title')} hasBackButton={false} isScrollable={false}>
      <PagedList
        query={query}
        header={isNewDriver ? null : header}
        empty={empty}
        skeleton={<SkeletonList height={70} />}
        getSectionTitle={(entry) => formatDay(entry.occurredAt)}
        renderItem={(entry) => <LedgerEntryCard entry={entry} nowMs={nowMs} />}
        onRefresh={() => Promise.all([query.refetch(), summaryQuery.refetch()])}
      />
    </Screen>
  );
}
