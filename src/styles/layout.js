import { StyleSheet } from 'react-native';

import { spacing } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Content that is about to be replaced. */
  dimmed: { opacity: 0.5 },
  /** The content container of a screen's scroll view or list. */
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
