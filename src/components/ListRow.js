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
      <View style={styles.body}>
        <View style={[styles.text, subtitle && styles.textWithSubtitle]}>
          <Text weight="medium">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {value ? <Text variant="secondary">{value}</Text> : null}
        {trailing}
      </View>
      {onPress ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" style={styles.chevron} />
      ) : null}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  // On a narrow phone or with large fonts, the value wraps below the title.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  textWithSubtitle: { flexBasis: '50%', paddingVertical: spacing.xs },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
