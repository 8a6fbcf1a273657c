import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, spacing } from '../styles/tokens';
import { Touchable } from './Touchable';

/** A padded surface, which is a button when it has `onPress`. "highlight" tints it gold. */
export function Card({ variant = 'default', isSelected, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  const isHighlighted = variant === 'highlight';
  return (
    <Container
      style={[
        styles.card,
        isHighlighted && styles.highlighted,
        isSelected && styles.selected,
        style,
      ]}
      {...containerProps}
    >
      <LinearGradient
        colors={isHighlighted ? gradients.highlight : gradients.card}
        start={{ x: 0.4, y: 0 }}
        end={{ x: 0.6, y: 1 }}
        style={styles.background}
      />
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    isolation: 'isolate',
  },
  background: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
  highlighted: { borderColor: colors.primaryBorder },
  selected: { borderColor: colors.primary },
});
