import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';

export function Row({ gap = spacing.sm, isSpread, style, ...viewProps }) {
  return <View style={[styles.row, { gap }, isSpread && styles.spread, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
