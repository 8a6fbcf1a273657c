import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatCurrency } from '../../utils/formatters';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

/** A list row for a sum of money, with an optional `note` under it and `badge` under the amount. */
export function AmountCard({ title, subtitle, note, amountCents, amountColor, badge, onPress }) {
  return (
    <Card accessible onPress={onPress} style={styles.card}>
      <Row>
        <View style={layout.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        <View style={styles.amount}>
          <Text variant="bodyStrong" color={amountColor} isTabular>
            {formatCurrency(amountCents)}
          </Text>
          {badge}
        </View>
        {onPress ? (
          <Icon name="chevron-forward" size={16} color="textSecondary" style={styles.chevron} />
        ) : null}
      </Row>
      {note ? (
        <Text variant="secondary" color="text">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: 14 },
  amount: { alignItems: 'flex-end', gap: 2 },
  chevron: { marginHorizontal: -spacing.xs },
});
