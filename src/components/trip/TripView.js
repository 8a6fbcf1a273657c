import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { colors, spacing } from '../../styles/tokens';
import { formatStopName } from '../../utils/orderText';
import { Banner } from '../Banner';
import { Sheet } from '../Sheet';
import { DrivingPanel } from './DrivingPanel';
import { GuidanceBanner } from './GuidanceBanner';
import { MapControls } from './MapControls';
import { PickupPanel } from './PickupPanel';
import { StageButton } from './StageButton';
import { TripMap } from './TripMap';

const MIN_TALL_WINDOW_HEIGHT = 740;

/** A trip in progress. Only leaf components subscribe to fixes and to the clock. */
export function TripView({ order, needsSettlement }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const isCompact = useIsNarrowLayout() || isShort;
  const [cameraMode, setCameraMode] = useState('following');
  const [mapArea, setMapArea] = useState({ y: 0, height: 0 });
  const [sheetHeight, setSheetHeight] = useState(0);
  useKeepAwake();

  // A new stage has a new stop, so the camera returns to the vehicle.
  const [cameraStatus, setCameraStatus] = useState(order.status);
  if (cameraStatus !== order.status) {
    setCameraStatus(order.status);
    setCameraMode('following');
  }

  const isDriving = order.status !== 'arrived';
  const stopKind = order.status === 'on_board' ? 'dropoff' : 'pickup';
  const stopAddress = formatStopName(order, stopKind);
  const Panel = isDriving ? DrivingPanel : PickupPanel;

  return (
    <View style={styles.screen}>
      <TripMap
        stop={order[stopKind]}
        stopKind={stopKind}
        cameraMode={cameraMode}
        viewport={{ top: mapArea.y, height: mapArea.height, bottom: sheetHeight }}
        isCompact={isCompact && isDriving}
        onUserPan={() => setCameraMode('manual')}
      />
      <View style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
        {isDriving ? <GuidanceBanner stopAddress={stopAddress} /> : null}
      </View>
      <View style={styles.mapArea} onLayout={(event) => setMapArea(event.nativeEvent.layout)}>
        <MapControls
          isDriving={isDriving}
          isCompact={isCompact}
          cameraMode={cameraMode}
          onCameraModeChange={setCameraMode}
        />
      </View>
      <Sheet
        style={styles.sheet}
        onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
      >
        <ScrollView key={order.status} bounces={false} contentContainerStyle={styles.panel}>
          <Panel order={order} stopAddress={stopAddress} isCompact={isCompact} />
          {needsSettlement ? (
            <Banner
              tone="warning"
              title={t('trip.unsettled.title')}
              message={t('trip.unsettled.onBoard')}
            />
          ) : null}
        </ScrollView>
        <StageButton order={order} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  mapArea: { flexGrow: 1, pointerEvents: 'box-none' },
  sheet: { flexShrink: 1 },
  panel: { gap: spacing.md },
});
