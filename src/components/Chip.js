import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One option of a single choice. */
export function Chip({ label, isSelected, onPress }) {
  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="secondary"
          weight="medium"
          color={isSelected ? 'primaryLight' : 'textSecondary'}
          isCentered
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: tones.primary.fill, borderColor: colors.primary },
});
