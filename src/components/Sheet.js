import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../styles/tokens';

/** The panel at the bottom of a map. Above the tab bar it takes `hasBottomInset={false}`. */
export function Sheet({ hasBottomInset = true, style, children, ...viewProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(hasBottomInset ? insets.bottom : 0, spacing.lg);
  return (
    <View style={[styles.sheet, { paddingBottom }, style]} {...viewProps}>
      <View style={styles.handle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.md,
    paddingTop: 10,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.borderStrong}, 0 -8px 28px ${colors.scrim}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.muted,
  },
});
