import { useTranslation } from 'react-i18next';

import { AmountCard } from '../components/earnings/AmountCard';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { Pill } from '../components/Pill';
import { Screen } from '../components/Screen';
import { SkeletonList } from '../components/SkeletonList';
import { usePayouts } from '../hooks/usePayouts';
import { formatDate, formatDateTime } from '../utils/formatters';
import { STATUS_STYLES } from '../utils/payoutText';

export function PayoutHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePayouts();

  const renderPayout = ({ id, method, createdAt, amountCents, status }) => (
    <AmountCard
      title={method.label}
      subtitle={formatDateTime(createdAt)}
      amountCents={amountCents}
      badge={<Pill label={t(`payouts.status.${status}`)} {...STATUS_STYLES[status]} />}
      onPress={() => navigation.navigate('Payout', { payoutId: id })}
    />
  );

  return (
    <Screen title={t('payouts.history.title')} isScrollable={false}>
      <PagedList
        query={query}
        getSectionTitle={(payout) => formatDate(payout.createdAt, 'MMMM YYYY')}
        renderItem={renderPayout}
        skeleton={<SkeletonList count={4} height={76} />}
        empty={
          <EmptyState
            icon="swap-vertical"
            title={t('payouts.history.emptyTitle')}
            message={t('payouts.history.emptyMessage')}
            actionLabel={t('payouts.history.emptyAction')}
            onAction={() => navigation.goBack()}
          />
        }
      />
    </Screen>
  );
}
