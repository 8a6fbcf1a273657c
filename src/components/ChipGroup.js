import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../styles/tokens';
import { Chip } from './Chip';

/** A single choice that scrolls horizontally, out to the edges of a screen with the gutter. */
export function ChipGroup({ label, options, value, onChange, style }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.group, style]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
