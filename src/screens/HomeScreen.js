import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActiveTripCard } from '../components/home/ActiveTripCard';
import { HomeMap } from '../components/home/HomeMap';
import { NoReservationCard } from '../components/home/NoReservationCard';
import { OnlineStatusRow } from '../components/home/OnlineStatusRow';
import { ReadinessWarnings } from '../components/home/ReadinessWarnings';
import { TodayEarnings } from '../components/home/TodayEarnings';
import { IconButton } from '../components/IconButton';
import { NotificationsButton } from '../components/notifications/NotificationsButton';
import { NextReservationCard } from '../components/reservations/NextReservationCard';
import { Row } from '../components/Row';
import { Sheet } from '../components/Sheet';
import { useActiveOrder } from '../hooks/useActiveOrder';
import { useDriver } from '../hooks/useDriver';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';

const MAP_CONTROLS_HEIGHT = 76;

export function HomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: driver } = useDriver();
  const activeOrder = useActiveOrder();
  const [isFollowing, setIsFollowing] = useState(true);
  const [sheetHeight, setSheetHeight] = useState(0);

  return (
    <View style={layout.fill}>
      <HomeMap
        isFollowing={isFollowing}
        padding={{ top: insets.top + MAP_CONTROLS_HEIGHT, bottom: sheetHeight }}
        onUserPan={() => setIsFollowing(false)}
      />
      <View style={[styles.mapControls, { paddingTop: insets.top + spacing.md }]}>
        <TodayEarnings />
        <Row>
          {isFollowing ? null : (
            <IconButton
              variant="raised"
              icon="locate"
              label={t('home.recentre')}
              onPress={() => setIsFollowing(true)}
            />
          )}
          <NotificationsButton />
        </Row>
      </View>
      <Sheet
        hasBottomInset={false}
        style={styles.sheet}
        onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
      >
        <OnlineStatusRow />
        <ScrollView bounces={false} contentContainerStyle={styles.sheetContent}>
          {activeOrder ? <ActiveTripCard order={activeOrder} /> : null}
          {driver ? <ReadinessWarnings driver={driver} /> : null}
          {activeOrder ? null : <NextReservationCard emptyContent={<NoReservationCard />} />}
        </ScrollView>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  mapControls: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    // Leaves the map's logo visible when the sheet is at its tallest.
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  sheet: { flexShrink: 1 },
  sheetContent: { gap: spacing.sm },
});
