import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ListRow({ icon, title, subtitle, value, trailing, onPress }) {
  const content = (
    <Row gap={spacing.md} style={styles.row}>
      {icon ? <Icon name={icon} size={22} color="primary" /> : null}
      <View style={styles.text}>
        <Text weight="medium">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text variant="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ? <View style={styles.value}>{trailing}</View> : null}
      {onPress ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" style={styles.chevron} />
      ) : null}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget + spacing.xs, paddingHorizontal: spacing.lg },
  text: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '48%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
