import { useTranslation } from 'react-i18next';

import { AmountRow } from '../AmountRow';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { PayoutAmounts } from './PayoutAmounts';

const CARD_HEIGHT = 168;

export function QuoteCard({ query, methodKind, describeError }) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Banner
        tone="warning"
        message={describeError(query.error)}
        actionLabel={t('common.retry')}
        onAction={() => query.refetch()}
      />
    );
  }
  if (!query.data) return <Skeleton height={CARD_HEIGHT} />;
  return (
    <Card>
      <PayoutAmounts payout={query.data} methodKind={methodKind}>
        <AmountRow
          label={t('payouts.breakdown.arrives')}
          value={t(`payouts.arrival.${query.data.arrivalEstimate}`)}
        />
      </PayoutAmounts>
    </Card>
  );
}
