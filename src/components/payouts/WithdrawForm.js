import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePayoutQuote } from '../../hooks/useWithdrawal';
import { spacing } from '../../styles/tokens';
import {
  findAmountErrorCode,
  formatAmountInput,
  formatShortCurrency,
  parseAmount,
} from '../../utils/amounts';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCurrency } from '../../utils/formatters';
import { joinDetails } from '../../utils/orderText';
import { formatTerms } from '../../utils/payoutText';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { AmountInput } from './AmountInput';
import { MethodOption } from './MethodOption';
import { QuoteCard } from './QuoteCard';
import { WithdrawFooter } from './WithdrawFooter';

function selectMethod(methods, selectedId) {
  return (
    methods.find(({ id }) => id === selectedId) ??
    methods.find(({ isDefault }) => isDefault) ??
    methods[0]
  );
}

/** Starts with the whole balance and the default method. `withdrawal` is `useWithdrawal`'s. */
export function WithdrawForm({ summary, methods: { items, terms }, withdrawal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typedText, setTypedText] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const { isSubmitting } = withdrawal;

  const method = selectMethod(items, selectedId);
  const text = typedText ?? formatAmountInput(summary.withdrawableCents);
  const amountCents = parseAmount(text);
  // The balance drops as soon as the payout exists, which must not flash an error.
  const errorCode = isSubmitting ? null : findAmountErrorCode(amountCents, summary);
  const quoteQuery = usePayoutQuote({
    methodId: method.id,
    amountCents: errorCode ? null : amountCents,
  });
  const quote = quoteQuery.isSuccess ? quoteQuery.data : null;

  const limits = {
    available: formatCurrency(summary.withdrawableCents),
    minimum: formatShortCurrency(summary.minimumPayoutCents),
  };
  const describeError = (error) => getErrorMessage(error, limits);

  function confirmQuote() {
    Keyboard.dismiss();
    setTypedText(text);
    return withdrawal.submit(quote);
  }

  return (
    <Screen
      title={t('payouts.withdraw.title')}
      footer={
        <WithdrawFooter
          withdrawal={withdrawal}
          quote={quote}
          describeError={describeError}
          onConfirm={confirmQuote}
        />
      }
    >
      <AmountInput
        text={text}
        onChangeText={setTypedText}
        hint={t('payouts.withdraw.limits', limits)}
        errorMessage={text && errorCode ? describeError({ code: errorCode }) : null}
        isEditable={!isSubmitting}
        onUseAll={() => setTypedText(null)}
      />
      <SectionLabel style={styles.label}>{t('payouts.withdraw.payTo')}</SectionLabel>
      <View role="radiogroup" style={styles.options}>
        {items.map((item) => (
          <MethodOption
            key={item.id}
            method={item}
            subtitle={joinDetails([
              item.isDefault && t('payouts.default'),
              formatTerms(terms, item.kind),
            ])}
            isSelected={item.id === method.id}
            isDisabled={isSubmitting}
            onSelect={setSelectedId}
          />
        ))}
      </View>
      <Button
        variant="text"
        icon="add"
        label={t('payouts.withdraw.addMethod')}
        isDisabled={isSubmitting}
        onPress={() => navigation.navigate('PayoutMethods')}
        style={styles.addButton}
      />
      {errorCode ? null : (
        <QuoteCard query={quoteQuery} methodKind={method.kind} describeError={describeError} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 0 },
  options: { gap: spacing.md },
  addButton: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
