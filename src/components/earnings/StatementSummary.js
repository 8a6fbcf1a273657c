import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatCurrency } from '../../utils/formatters';
import { joinDetails } from '../../utils/orderText';
import { formatPeriod, formatTripCount } from '../../utils/periodText';
import { AmountRow } from '../AmountRow';
import { Card } from '../Card';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { PeriodPager } from './PeriodPager';

const BALANCE_FIELDS = [
  'openingBalanceCents',
  'grossCents',
  'commissionCents',
  'adjustmentsCents',
  'payoutsCents',
  'feesCents',
  'refundsCents',
  'closingBalanceCents',
];

/** `isLoading` dims the previous period's figures while the selected one loads. */
export function StatementSummary({ statement: { period, totals }, isLoading, onSelect }) {
  const { t } = useTranslation();
  return (
    <View aria-busy={isLoading} style={[styles.summary, isLoading && layout.dimmed]}>
      <Card>
        <PeriodPager period={period} onSelect={onSelect}>
          <Text variant="heading">{formatPeriod(period)}</Text>
          <Text variant="secondary">
            {joinDetails([
              formatTripCount(totals.tripCount),
              !period.nextDate && t('statements.soFar'),
            ])}
          </Text>
        </PeriodPager>
        <View style={styles.section}>
          {BALANCE_FIELDS.map((field) => (
            <AmountRow
              key={field}
              label={t(`statements.${field}`)}
              value={formatCurrency(totals[field])}
              isTotal={field === 'closingBalanceCents'}
            />
          ))}
        </View>
      </Card>
      <SectionLabel>{t('statements.gst.title')}</SectionLabel>
      <Card>
        <AmountRow label={t('statements.gst.gross')} value={formatCurrency(totals.grossGstCents)} />
        <AmountRow
          label={t('statements.gst.commission')}
          value={formatCurrency(totals.commissionGstCents)}
        />
        <Text variant="caption" style={styles.section}>
          {t('statements.gst.note')}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  section: { marginTop: spacing.sm },
});
