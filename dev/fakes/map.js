import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { lineStrokes, markerImages } from '../../src/styles/mapTheme';
import { projectCoordinate } from '../routing/geometry';
import { formatSvgPath, listRoadLayers } from './mapRoads';

// Web Mercator's scale at Melbourne's latitude.
const METERS_PER_POINT_AT_ZOOM_0 = 123_700;
const MELBOURNE_CAMERA = { center: { lat: -37.76, lng: 144.92 }, zoom: 11, heading: 0 };
const MARKER_BOX_SIZE = 70;

function rotateVector({ x, y }, degrees) {
  const radians = (degrees * Math.PI) / 180;
  const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function createViewport({ center, zoom, heading }) {
  const metersPerPoint = METERS_PER_POINT_AT_ZOOM_0 / 2 ** zoom;
  return { center: projectCoordinate(center), zoom, heading, metersPerPoint };
}

/** Follows `camera` when it changes, and otherwise stays where it was dragged. */
function useViewport(camera, onUserPan) {
  const [viewport, setViewport] = useState(() => createViewport(camera ?? MELBOURNE_CAMERA));
  const [appliedCamera, setAppliedCamera] = useState(camera);
  const dragRef = useRef(null);
  if (camera !== appliedCamera) {
    setAppliedCamera(camera);
    if (camera) setViewport(createViewport(camera));
  }

  const dragHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, pageY } }) => {
      dragRef.current = { pageX, pageY, viewport, hasMoved: false };
    },
    onResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
      const drag = dragRef.current;
      if (!drag.hasMoved) onUserPan?.();
      drag.hasMoved = true;
      const { center, heading, metersPerPoint } = drag.viewport;
      const { x, y } = rotateVector({ x: drag.pageX - pageX, y: drag.pageY - pageY }, heading);
      setViewport({
        ...drag.viewport,
        center: { x: center.x + x * metersPerPoint, y: center.y + y * metersPerPoint },
      });
    },
  };
  return { viewport, dragHandlers };
}

function Shapes({ viewport, size, focus, lines }) {
  const { center, heading, metersPerPoint } = viewport;
  const radiusMeters = Math.hypot(size.width, size.height) * metersPerPoint;
  const transform =
    `translate(${focus.x} ${focus.y}) rotate(${-heading}) ` +
    `scale(${1 / metersPerPoint}) translate(${-center.x} ${-center.y})`;
  const lineLayers = lines.flatMap(({ id, kind, points }) =>
    lineStrokes[kind].map(({ color, width, zIndex }) => ({
      id: `${id}-${zIndex}`,
      color,
      widthMeters: width * metersPerPoint,
      path: formatSvgPath(points.map(projectCoordinate)),
    })),
  );
  const layers = [...listRoadLayers({ ...viewport, radiusMeters }), ...lineLayers];
  return (
    <Svg width={size.width} height={size.height}>
      <G transform={transform} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {layers.map(({ id, color, widthMeters, path }) => (
          <Path key={id} d={path} stroke={color} strokeWidth={widthMeters} />
        ))}
      </G>
    </Svg>
  );
}

function Marker({ marker, viewport: { center, heading, metersPerPoint }, focus }) {
  const point = projectCoordinate(marker);
  const offset = rotateVector({ x: point.x - center.x, y: point.y - center.y }, -heading);
  const isDriver = marker.kind === 'driver';
  const placement = {
    left: focus.x + offset.x / metersPerPoint,
    top: focus.y + offset.y / metersPerPoint,
    zIndex: isDriver ? 2 : 1,
    transform: [{ rotate: `${isDriver ? (marker.heading ?? 0) - heading : 0}deg` }],
  };
  return (
    <View testID={`map-marker-${marker.kind}`} style={[styles.marker, placement]}>
      <Image source={markerImages[marker.kind]} />
    </View>
  );
}

function MapView({ camera, padding, markers, lines, isInteractive, onUserPan, style }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { viewport, dragHandlers } = useViewport(camera, onUserPan);
  const focus = {
    x: (size.width + padding.left - padding.right) / 2,
    y: (size.height + padding.top - padding.bottom) / 2,
  };
  return (
    <View
      testID="map"
      style={style}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      {...(isInteractive && dragHandlers)}
    >
      {size.width > 0 && <Shapes viewport={viewport} size={size} focus={focus} lines={lines} />}
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} viewport={viewport} focus={focus} />
      ))}
    </View>
  );
}

/** Draws the development road network in place of Google Maps. */
export function createFakeMap() {
  return { MapView };
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
