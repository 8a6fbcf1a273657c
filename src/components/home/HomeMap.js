import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { usePosition } from '../../hooks/usePosition';
import { Map } from '../map/Map';

const SUBURB_ZOOM = 13.5;
const AUSTRALIA_CAMERA = { center: { lat: -27, lng: 134 }, zoom: 3 };

/** The only part of Home that renders on every position. */
export function HomeMap({ isFollowing, padding, onUserPan }) {
  const position = usePosition();
  // Home stays mounted under Active Trip, where animating a second map would waste battery.
  const isFocused = useIsFocused();
  const camera = position ? { center: position, zoom: SUBURB_ZOOM } : AUSTRALIA_CAMERA;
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
