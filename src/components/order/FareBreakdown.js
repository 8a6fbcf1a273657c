import { useTranslation } from 'react-i18next';

import { formatCurrency } from '../../utils/formatters';
import { AmountRow } from '../AmountRow';
import { Card } from '../Card';

const BASIS_POINTS_PER_PERCENT = 100;

/** Returns `[labelKey, cents]` pairs whose amounts add up to `fare.netCents`. */
function listLines({ fare, status, cancellationReason }) {
  if (status === 'cancelled') {
    const feeKey = cancellationReason === 'no_show' ? 'noShowFee' : 'cancellationFee';
    return [
      [feeKey, fare.cancellationFeeCents],
      ['waiting', fare.waitingCents],
    ];
  }
  return [
    ['fare', fare.fareCents],
    ['tolls', fare.tollsCents],
    ['airportFee', fare.airportFeeCents],
    ['waiting', fare.waitingCents],
    ['commission', -fare.commissionCents],
  ];
}

export function FareBreakdown({ order }) {
  const { t } = useTranslation();
  const percent = order.fare.commissionRateBps / BASIS_POINTS_PER_PERCENT;
  return (
    <Card testID="fare-breakdown" variant="highlight">
      {listLines(order).map(([labelKey, cents]) => (
        <AmountRow
          key={labelKey}
          label={t(`order.breakdown.${labelKey}`, { percent })}
          value={formatCurrency(cents)}
        />
      ))}
      <AmountRow
        isTotal
        label={t('order.breakdown.net')}
        value={formatCurrency(order.fare.netCents)}
      />
    </Card>
  );
}
