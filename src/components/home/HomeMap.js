import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useAirports } from '../../hooks/useAirports';
import { useDriver } from '../../hooks/useDriver';
import { usePosition } from '../../hooks/usePosition';
import { Map } from '../map/Map';

const SUBURB_ZOOM = 13.5;
const AIRPORT_ZOOM = 12;
const AUSTRALIA_CAMERA = { center: { lat: -27, lng: 134 }, zoom: 3 };

/** The view with no position: the largest airport in the driver's time zone, else the country. */
function useDefaultCamera() {
  const timeZone = useDriver().data?.timeZone;
  const [airport] = useAirports()
    .filter((item) => item.timeZone === timeZone && item.terminals.length > 0)
    .sort((a, b) => b.terminals.length - a.terminals.length);
  if (!airport) return AUSTRALIA_CAMERA;
  return { center: airport.terminals[0].pickupPoint, zoom: AIRPORT_ZOOM };
}

/** The only part of Home that renders on every position. */
export function HomeMap({ isFollowing, padding, onUserPan }) {
  const position = usePosition();
  // Home stays mounted under Active Trip, where animating a second map would waste battery.
  const isFocused = useIsFocused();
  const defaultCamera = useDefaultCamera();
  const camera = position ? { center: position, zoom: SUBURB_ZOOM } : defaultCamera;
  return (
    <Map
      camera={isFocused && isFollowing ? camera : null}
      padding={padding}
      markers={isFocused && position ? [{ id: 'driver', kind: 'driver', ...position }] : []}
      onUserPan={onUserPan}
      style={StyleSheet.absoluteFill}
    />
  );
}
