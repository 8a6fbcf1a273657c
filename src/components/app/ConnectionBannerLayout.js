import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveOrder } from '../../hooks/useActiveOrder';
import { useIsReconnecting } from '../../hooks/useConnectionState';
import { spacing } from '../../styles/tokens';
import { Banner } from '../Banner';

/** Shows "Reconnecting…" above every screen, and adds its height to their top safe area. */
export function ConnectionBannerLayout({ children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isReconnecting = useIsReconnecting();
  const hasActiveOrder = Boolean(useActiveOrder());
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentInsets = isReconnecting ? { ...insets, top: insets.top + bannerHeight } : insets;

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {isReconnecting ? (
        <View
          style={[styles.container, { top: insets.top }]}
          onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        >
          <Banner
            tone="warning"
            icon="cloud-offline"
            title={t('app.connection.title')}
            message={hasActiveOrder ? t('app.connection.duringTrip') : undefined}
          />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingTop: spacing.sm,
    pointerEvents: 'none',
  },
});
