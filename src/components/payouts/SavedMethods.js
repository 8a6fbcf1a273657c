import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRemovePayoutMethod, useSetDefaultPayoutMethod } from '../../hooks/usePayoutMethods';
import { colors, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/orderText';
import { formatTerms } from '../../utils/payoutText';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { MethodOption } from './MethodOption';

function MethodFooter({ method, isDefault, onRemove }) {
  const { t } = useTranslation();
  const details =
    method.kind === 'bank'
      ? joinDetails([t('payouts.methods.bsb', { bsb: method.bsb }), method.accountName])
      : t('payouts.methods.cardStorage');
  return (
    <Row style={styles.footer}>
      {isDefault ? <Pill label={t('payouts.default')} /> : null}
      <Text variant="caption" numberOfLines={3} style={styles.account}>
        {details}
      </Text>
      <Button
        variant="quiet"
        label={t('payouts.methods.removeAction')}
        accessibilityLabel={t('payouts.methods.remove', { label: method.label })}
        onPress={onRemove}
      />
    </Row>
  );
}

/** The driver's methods. Selecting one makes it the default. */
export function SavedMethods({ methods: { items, terms } }) {
  const { t } = useTranslation();
  const setDefault = useSetDefaultPayoutMethod();
  const removal = useRemovePayoutMethod();
  const [methodToRemove, setMethodToRemove] = useState(null);
  const closeDialog = () => setMethodToRemove(null);
  const isDefault = (method) =>
    setDefault.isPending ? method.id === setDefault.variables : method.isDefault;

  return (
    <>
      <SectionLabel>{t('payouts.methods.chooseDefault')}</SectionLabel>
      <View role="radiogroup" style={styles.options}>
        {items.map((method) => (
          <MethodOption
            key={method.id}
            method={method}
            subtitle={formatTerms(terms, method.kind)}
            isSelected={isDefault(method)}
            onSelect={setDefault.mutate}
            footer={
              <MethodFooter
                method={method}
                isDefault={isDefault(method)}
                onRemove={() => setMethodToRemove(method)}
              />
            }
          />
        ))}
      </View>
      <ConfirmDialog
        isVisible={methodToRemove !== null}
        icon="trash"
        title={t('payouts.methods.removeTitle', { label: methodToRemove?.label })}
        message={t('payouts.methods.removeMessage')}
        confirmLabel={t('payouts.methods.removeConfirm')}
        isDestructive
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate(methodToRemove.id, { onSettled: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  footer: { paddingLeft: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
  account: { flex: 1, marginVertical: spacing.xs },
});
