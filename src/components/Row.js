import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';

export function Row({ gap = spacing.sm, isSpread, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { columnGap: gap }, isSpread && styles.spread, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', rowGap: spacing.sm },
  spread: { justifyContent: 'space-between' },
});
