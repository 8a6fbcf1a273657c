import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../styles/layout';
import { colors, spacing } from '../styles/tokens';
import { Header } from './Header';
import { ScreenScrollView } from './ScreenScrollView';

/**
 * The frame of every screen without a full-screen map: safe areas, header, scrolling content and
 * a `footer` that stays above the keyboard. With `isScrollable={false}` the children get no gutter.
 */
export function Screen({
  title,
  hasBackButton = true,
  background,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };

  return (
    <View style={[styles.screen, safeArea]}>
      {background}
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {title ? <Header title={title} hasBackButton={hasBackButton} /> : null}
        {isScrollable ? (
          <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
