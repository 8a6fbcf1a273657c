import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { IconTile } from '../components/IconTile';
import { AddMethodScreen } from '../components/payouts/AddMethodScreen';
import { Text } from '../components/Text';
import { useAddCard } from '../hooks/usePayoutMethods';
import { spacing } from '../styles/tokens';
import { METHOD_ICONS } from '../utils/payoutText';

export function AddCardScreen() {
  const { t } = useTranslation();
  const mutation = useAddCard();
  const form = useForm({ defaultValues: { password: '' } });

  return (
    <AddMethodScreen kind="card" form={form} mutation={mutation}>
      <Card variant="highlight" style={styles.card}>
        <IconTile icon={METHOD_ICONS.card} />
        <Text variant="heading">{t('payouts.card.title')}</Text>
        <Text variant="secondary">{t('payouts.card.message')}</Text>
      </Card>
    </AddMethodScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
});
