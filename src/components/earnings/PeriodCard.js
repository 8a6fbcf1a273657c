import { layout } from '../../styles/layout';
import { formatCurrency } from '../../utils/formatters';
import { joinDetails } from '../../utils/orderText';
import { formatPeriod, formatTripCount } from '../../utils/periodText';
import { Card } from '../Card';
import { Text } from '../Text';
import { EarningsChart } from './EarningsChart';
import { PeriodPager } from './PeriodPager';

/** `isLoading` dims the previous period's figures while the selected one loads. */
export function PeriodCard({ earnings: { period, periodTotals, buckets }, isLoading, onSelect }) {
  return (
    <Card aria-busy={isLoading} style={isLoading && layout.dimmed}>
      <PeriodPager period={period} onSelect={onSelect}>
        <Text variant="secondary">
          {joinDetails([formatPeriod(period), formatTripCount(periodTotals.tripCount)])}
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatCurrency(periodTotals.totalCents)}
        </Text>
      </PeriodPager>
      <EarningsChart kind={period.kind} buckets={buckets} onSelect={onSelect} />
    </Card>
  );
}
