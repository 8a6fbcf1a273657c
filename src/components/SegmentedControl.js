import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - spacing.xs,
  },
  selected: { backgroundColor: colors.surfaceSelected },
});
