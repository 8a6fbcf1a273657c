import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { formatCurrency } from '../../utils/formatters';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Text } from '../Text';

function UnconfirmedBanner({ unconfirmed: { amountCents, isMissing } }) {
  const { t } = useTranslation();
  const key = `payouts.withdraw.${isMissing ? 'notReceived' : 'checking'}`;
  return (
    <Banner
      tone="warning"
      icon={isMissing ? undefined : 'sync'}
      title={t(`${key}Title`, { amount: formatCurrency(amountCents) })}
      message={t(`${key}Message`)}
    />
  );
}

/** Confirms `quote`. It repeats the fee, because the keyboard can cover the quote itself. */
export function WithdrawFooter({ withdrawal, quote, describeError, onConfirm }) {
  const { t } = useTranslation();
  const { unconfirmed, refusal, isSubmitting } = withdrawal;
  return (
    <View style={styles.footer}>
      {refusal ? <Banner tone="error" message={describeError(refusal)} /> : null}
      {unconfirmed && !refusal ? <UnconfirmedBanner unconfirmed={unconfirmed} /> : null}
      {quote?.feeCents ? (
        <Text variant="caption" isCentered>
          {t('payouts.withdraw.afterFee', {
            received: formatCurrency(quote.receivedCents),
            fee: formatCurrency(quote.feeCents),
          })}
        </Text>
      ) : null}
      <Button
        label={t('payouts.withdraw.confirm')}
        isLoading={isSubmitting}
        isDisabled={!quote && !isSubmitting}
        onPress={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
