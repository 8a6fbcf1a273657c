import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServerTime } from '../../hooks/useServerTime';
import { colors, spacing } from '../../styles/tokens';
import { formatShortCurrency } from '../../utils/amounts';
import { formatCurrency, formatRelativeDay, formatTime } from '../../utils/formatters';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { Row } from '../Row';
import { Text } from '../Text';

const CLOCK_INTERVAL_MS = 60_000;

function BalanceNote({ summary: { balanceCents, pendingCents, fullyAvailableAt } }) {
  const { t } = useTranslation();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  if (balanceCents < 0) {
    return (
      <Text variant="caption" color="warning">
        {t('earnings.balance.owing', { amount: formatCurrency(-balanceCents) })}
      </Text>
    );
  }
  if (pendingCents === 0) return null;
  return (
    <Text variant="caption">
      {t('earnings.balance.pending', {
        amount: formatCurrency(pendingCents),
        time: formatTime(fullyAvailableAt),
        day: formatRelativeDay(fullyAvailableAt, nowMs).toLowerCase(),
      })}
    </Text>
  );
}

export function BalanceCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMinimumShown, setIsMinimumShown] = useState(false);
  const { withdrawableCents, minimumPayoutCents } = summary;

  function handleWithdraw() {
    if (withdrawableCents < minimumPayoutCents) setIsMinimumShown(true);
    else navigation.navigate('Withdraw');
  }

  const renderLink = (routeName, icon, label) => (
    <Button
      variant="quiet"
      icon={icon}
      label={label}
      onPress={() => navigation.navigate(routeName)}
      style={styles.link}
    />
  );

  return (
    <Card variant="highlight" style={styles.card}>
      <Row isSpread style={styles.wrapping}>
        <View accessible style={styles.balance}>
          <Text variant="secondary">{t('earnings.balance.ready')}</Text>
          <Text variant="title" color="primaryLight">
            {formatCurrency(withdrawableCents)}
          </Text>
        </View>
        <Button
          size="small"
          label={t('earnings.balance.withdraw')}
          onPress={handleWithdraw}
          style={styles.withdrawButton}
        />
      </Row>
      <BalanceNote summary={summary} />
      <Row gap={0} style={[styles.wrapping, styles.links]}>
        {renderLink('PayoutHistory', 'swap-vertical', t('payouts.history.title'))}
        {renderLink('Statements', 'document-text-outline', t('statements.title'))}
      </Row>
      <ConfirmDialog
        isVisible={isMinimumShown}
        icon="wallet"
        title={t('earnings.belowMinimum.title', {
          minimum: formatShortCurrency(minimumPayoutCents),
        })}
        message={t('earnings.belowMinimum.message', {
          amount: formatCurrency(withdrawableCents),
        })}
        confirmLabel={t('earnings.belowMinimum.confirm')}
        cancelLabel={null}
        onConfirm={() => setIsMinimumShown(false)}
        onCancel={() => setIsMinimumShown(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 0 },
  wrapping: { flexWrap: 'wrap' },
  // The balance takes the spare width, unless the button wraps to a line of its own.
  balance: { flexGrow: 100 },
  withdrawButton: { flexGrow: 1 },
  links: {
    marginTop: spacing.sm,
    marginHorizontal: -spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  link: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
