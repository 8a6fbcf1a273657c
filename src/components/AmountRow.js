import { StyleSheet } from 'react-native';

import { colors, spacing } from '../styles/tokens';
import { Row } from './Row';
import { Text } from './Text';

/** One line of a breakdown. `value` is already formatted. */
export function AmountRow({ label, value, isTotal }) {
  return (
    <Row
      accessible
      isSpread
      gap={spacing.md}
      style={[styles.row, isTotal ? styles.total : styles.line]}
    >
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'title' : 'body'}
        color={isTotal ? 'primaryLight' : 'text'}
        weight={isTotal ? 'bold' : 'medium'}
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label moves below it.
  row: { flexWrap: 'wrap', rowGap: 0 },
  line: { paddingVertical: 3 },
  total: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flexGrow: 1, flexBasis: '35%' },
  value: { marginLeft: 'auto', textAlign: 'right' },
});
