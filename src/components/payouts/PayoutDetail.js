import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/tokens';
import { formatCurrency } from '../../utils/formatters';
import { STATUS_STYLES } from '../../utils/payoutText';
import { AmountRow } from '../AmountRow';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { PayoutAmounts } from './PayoutAmounts';
import { PayoutTimeline } from './PayoutTimeline';

export function PayoutDetail({ payout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFailed = payout.status === 'failed';
  const headline = t(`payouts.detail.headline.${payout.status}`);
  useAnnouncement(headline);

  return (
    <>
      <View accessible style={styles.hero}>
        <IconTile {...STATUS_STYLES[payout.status]} size={56} style={styles.icon} />
        <Text variant="heading" isCentered>
          {headline}
        </Text>
        <Text variant="display" color={isFailed ? 'textSecondary' : 'text'} isCentered>
          {formatCurrency(isFailed ? payout.amountCents : payout.receivedCents)}
        </Text>
        <Text variant="secondary" isCentered>
          {t('payouts.detail.to', { label: payout.method.label })}
        </Text>
      </View>
      {isFailed ? (
        <Banner
          tone="error"
          title={t('payouts.detail.refunded', { amount: formatCurrency(payout.amountCents) })}
          message={payout.failureReason}
          actionLabel={t('payouts.detail.checkMethods')}
          onAction={() => navigation.navigate('PayoutMethods')}
        />
      ) : null}
      <Card>
        <PayoutTimeline payout={payout} />
      </Card>
      <Card>
        <AmountRow label={t('payouts.detail.reference')} value={payout.reference} />
        {isFailed ? null : <PayoutAmounts payout={payout} methodKind={payout.method.kind} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2, marginBottom: spacing.sm },
  icon: { marginBottom: spacing.sm },
});
