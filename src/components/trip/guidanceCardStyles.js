import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';

export const guidanceCardStyles = StyleSheet.create({
  card: {
    backgroundColor: colors.surfaceOverlay,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  content: { minHeight: 92, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
