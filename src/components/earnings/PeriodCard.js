import { StyleSheet } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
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
    <Card aria-busy={isLoading} style={[styles.card, isLoading && layout.dimmed]}>
      <PeriodPager period={period} onSelect={onSelect}>
        <Text variant="secondary">
          {joinDetails([formatPeriod(period), formatTripCount(periodTotals.tripCount)])}
        </Text>
      </PeriodPager>
      <Text variant="display" style={styles.total}>
        {formatCurrency(periodTotals.totalCents)}
      </Text>
      <EarningsChart kind={period.kind} buckets={buckets} onSelect={onSelect} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  // Overlaps the pager's 48-point buttons, which must still receive touches.
  total: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
