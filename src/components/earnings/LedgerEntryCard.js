import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatTime } from '../../utils/formatters';
import { formatOrderTitle, joinDetails } from '../../utils/orderText';
import { Text } from '../Text';
import { AmountCard } from './AmountCard';

function getAmountColor({ kind, amountCents, payoutId }) {
  if (kind === 'earning') return 'text';
  // A payout moves money that was already earned, so it is not in the period's total.
  if (payoutId) return 'textSecondary';
  return amountCents > 0 ? 'success' : 'warning';
}

export function LedgerEntryCard({ entry, nowMs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, order, payoutId } = entry;
  const isTrip = kind === 'earning' && order !== null;
  const orderTitle = order && formatOrderTitle(order);
  const details = isTrip
    ? [
        order.flight?.number,
        order.cancellationReason && t(`earnings.entry.${order.cancellationReason}`),
      ]
    : [orderTitle, entry.payoutMethodLabel];
  const isPending = kind === 'earning' && Date.parse(entry.availableAt) > nowMs;

  function openDetail() {
    if (payoutId) navigation.navigate('Payout', { payoutId });
    else navigation.navigate('OrderDetail', { orderId: order.id });
  }

  return (
    <AmountCard
      title={isTrip ? orderTitle : t(`earnings.entry.${kind}`)}
      subtitle={joinDetails([formatTime(entry.occurredAt), ...details])}
      note={entry.reason}
      amountCents={entry.amountCents}
      amountColor={getAmountColor(entry)}
      badge={isPending ? <Text variant="caption">{t('earnings.entry.pending')}</Text> : null}
      onPress={payoutId || order ? openDetail : undefined}
    />
  );
}
