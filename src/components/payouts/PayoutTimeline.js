import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { formatDateTime } from '../../utils/formatters';
import { Icon } from '../Icon';
import { Text } from '../Text';

const ICON_SIZE = 22;
const COMPLETED_STYLE = { name: 'checkmark-circle', color: 'success' };
const UPCOMING_STYLE = { name: 'ellipse-outline', color: 'textSecondary' };
const FAILED_STYLE = { name: 'arrow-undo-circle', color: 'error' };

function listSteps(t, payout) {
  const steps = [
    { title: t('payouts.status.requested'), at: payout.createdAt },
    { title: t(`payouts.detail.sent.${payout.method.kind}`), at: payout.processingAt },
    {
      title: t('payouts.status.paid'),
      at: payout.paidAt,
      estimate: t(`payouts.detail.expected.${payout.arrivalEstimate}`),
    },
  ];
  if (!payout.failedAt) return steps;
  const refund = { title: t('payouts.detail.returned'), at: payout.failedAt, icon: FAILED_STYLE };
  return [...steps.filter((step) => step.at), refund];
}

export function PayoutTimeline({ payout }) {
  const { t } = useTranslation();
  const steps = listSteps(t, payout);
  return steps.map(({ title, at, estimate, icon }, index) => {
    const isLast = index === steps.length - 1;
    const caption = at ? formatDateTime(at) : estimate;
    return (
      <View key={title} accessible aria-disabled={!at} style={styles.step}>
        <View style={styles.rail}>
          <Icon size={ICON_SIZE} {...(icon ?? (at ? COMPLETED_STYLE : UPCOMING_STYLE))} />
          {isLast ? null : <View style={styles.connector} />}
        </View>
        <View style={[styles.text, !isLast && styles.spaced]}>
          <Text weight="semibold" color={at ? 'text' : 'textSecondary'}>
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { width: ICON_SIZE, alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.muted },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.lg },
});
