import { StyleSheet } from 'react-native';

import { usePosition } from '../../hooks/usePosition';
import { Map } from '../map/Map';

const SUBURB_ZOOM = 13.5;
const AUSTRALIA_CAMERA = { center: { lat: -27, lng: 134 }, zoom: 3 };

/** The only part of Home that renders on every position. */
export function HomeMap({ isFollowing, padding, onUserPan }) {
  const position = usePosition();
  const camera = position ? { center: position, zoom: SUBURB_ZOOM } : AUSTRALIA_CAMERA;
  return (
    <Map
      camera={isFollowing ? camera : null}
      padding={padding}
      markers={position ? [{ id: 'driver', kind: 'driver', ...position }] : []}
      onUserPan={onUserPan}
      style={StyleSheet.absoluteFill}
    />
  );
}
