import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useDriver } from '../../hooks/useDriver';
import { mapColors } from '../../styles/mapTheme';
import { colors, radii, spacing } from '../../styles/tokens';
import { calculateFitCamera } from '../../utils/mapCamera';
import { Text } from '../Text';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns `{ center, zoom, heading }` or null. Its identity changes only with its values. */
function useResolvedCamera(camera, size, padding) {
  const canFit = size && camera?.fitPoints?.length > 0;
  const resolved = canFit ? calculateFitCamera(camera.fitPoints, size, padding) : camera;
  const { lat, lng } = resolved?.center ?? {};
  const zoom = resolved?.zoom;
  const heading = resolved?.heading ?? 0;
  return useMemo(
    () => (lat === undefined ? null : { center: { lat, lng }, zoom, heading }),
    [lat, lng, zoom, heading],
  );
}

/**
 * The map, or an empty background until the driver has seen the map consent.
 *
 * `camera` is `{ center, zoom, heading }` or `{ fitPoints }`, framed inside `padding`. The map moves
 * when its values change, so pass null after `onUserPan` and the camera again to recentre.
 * `markers` are `{ id, kind, lat, lng, heading }` and `lines` are `{ id, kind, points }`, with the
 * kinds in styles/mapTheme.
 */
export function Map({
  camera,
  padding: partialPadding,
  markers = [],
  lines = [],
  isInteractive = true,
  onUserPan,
  style,
}) {
  const { t } = useTranslation();
  const { MapView } = useAdapters().map;
  const hasConsent = useDriver().data?.mapConsentShown;
  const [size, setSize] = useState(null);
  const padding = { ...NO_PADDING, ...partialPadding };
  const resolvedCamera = useResolvedCamera(camera, size, padding);

  return (
    <View
      testID="map-container"
      style={[styles.container, !isInteractive && styles.passThrough, style]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {hasConsent && (
        <MapView
          camera={resolvedCamera}
          padding={padding}
          markers={markers}
          lines={lines}
          isInteractive={isInteractive}
          onUserPan={onUserPan}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasConsent && lines.length > 0 && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.2}
          style={[styles.attribution, { bottom: padding.bottom }]}
        >
          {t('map.routeAttribution')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: mapColors.land, overflow: 'hidden' },
  passThrough: { pointerEvents: 'none' },
  // Google's logo occupies the bottom left corner.
  attribution: {
    position: 'absolute',
    right: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    fontSize: 10,
    lineHeight: 14,
  },
});
