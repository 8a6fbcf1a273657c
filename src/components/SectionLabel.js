import { StyleSheet } from 'react-native';

import { spacing } from '../styles/tokens';
import { Text } from './Text';

export function SectionLabel({ children, style }) {
  return (
    <Text variant="label" role="heading" style={[styles.label, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
});
