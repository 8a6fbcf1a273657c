import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useGuidance } from '../../hooks/useGuidance';
import { usePosition } from '../../hooks/usePosition';
import { sizes, spacing } from '../../styles/tokens';
import { buildRouteLines } from '../../utils/routeGeometry';
import { Map } from '../map/Map';

// The driven part is trimmed in steps, because each change sends the whole line to the native map.
const LINE_TRIM_STEP_METERS = 50;
const STREET_ZOOM = 16.5;
const WIDE_ZOOM = 15;
const LONG_STEP_METERS = 1200;
// The share of the visible map that is added above the vehicle, to show more of the road ahead.
const LOOK_AHEAD_RATIO = 0.4;
const BUTTON_COLUMN_WIDTH = sizes.touchTarget + spacing.md;

/**
 * `cameraMode` is `following`, `overview` or `manual`. `viewport` is the `top`, `height` and
 * `bottom` of the part of the map that no panel covers.
 */
export function TripMap({ stop, stopKind, cameraMode, viewport, isCompact, onUserPan }) {
  const { route, pose, progress, offsetMeters, status } = useGuidance((snapshot) => snapshot);
  const position = usePosition();
  const vehicle = pose ?? position;

  const trimmedMeters = offsetMeters - (offsetMeters % LINE_TRIM_STEP_METERS);
  const lines = useMemo(
    () => (route ? buildRouteLines(route, trimmedMeters) : []),
    [route, trimmedMeters],
  );

  const isLookingAhead = cameraMode !== 'overview' && Boolean(route && vehicle);
  const lookAheadPoints = isLookingAhead ? viewport.height * LOOK_AHEAD_RATIO : 0;

  // A fitted view keeps its ends clear of the buttons over the map. Compact ones are side by side.
  const leftPoints = isLookingAhead ? 0 : BUTTON_COLUMN_WIDTH;
  const rightPoints = isCompact ? 2 * leftPoints : leftPoints;

  function getCamera() {
    if (cameraMode === 'manual') return null;
    if (!isLookingAhead) return { fitPoints: [stop, vehicle ?? stop, ...(lines[0]?.points ?? [])] };
    const isWideView = status === 'off_route' || progress.metersToManeuver > LONG_STEP_METERS;
    return {
      center: vehicle,
      zoom: isWideView ? WIDE_ZOOM : STREET_ZOOM,
      heading: vehicle.heading,
    };
  }

  const markers = [{ id: stopKind, kind: stopKind, lat: stop.lat, lng: stop.lng }];
  if (vehicle) markers.push({ ...vehicle, id: 'driver', kind: 'driver' });

  return (
    <Map
      camera={getCamera()}
      padding={{
        top: viewport.top + lookAheadPoints,
        bottom: viewport.bottom,
        left: leftPoints,
        right: rightPoints,
      }}
      markers={markers}
      lines={lines}
      onUserPan={onUserPan}
      style={StyleSheet.absoluteFill}
    />
  );
}
