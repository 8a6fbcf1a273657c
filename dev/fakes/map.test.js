import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createFakeMap } from './map';

const { MapView } = createFakeMap();
// Away from the road network, so that no roads are drawn.
const CENTER = { lat: -37, lng: 144 };
const CAMERA = { center: CENTER, zoom: 16, heading: 0 };

function createMap({ camera = CAMERA, point = CENTER, onUserPan }) {
  return (
    <MapView
      camera={camera}
      padding={{ top: 0, right: 0, bottom: 200, left: 0 }}
      markers={[{ id: 'driver', kind: 'driver', ...point }]}
      lines={[]}
      isInteractive
      onUserPan={onUserPan}
    />
  );
}

function renderMap(props = {}) {
  render(createMap(props));
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });
}

function dragMap(pageX, pageY) {
  fireEvent(screen.getByTestId('map'), 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
  fireEvent(screen.getByTestId('map'), 'responderMove', { nativeEvent: { pageX, pageY } });
}

function getMarkerPosition() {
  const { left, top } = StyleSheet.flatten(screen.getByTestId('map-marker-driver').props.style);
  return { x: Math.round(left), y: Math.round(top) };
}

test('centres the camera in the area that padding leaves', () => {
  renderMap();

  expect(getMarkerPosition()).toEqual({ x: 200, y: 300 });
});

test('draws the camera heading upwards', () => {
  renderMap({ camera: { ...CAMERA, heading: 90 }, point: { ...CENTER, lng: 144.001 } });

  expect(getMarkerPosition()).toEqual({ x: 200, y: 253 });
});

test('moves with a drag on a rotated map', () => {
  renderMap({ camera: { ...CAMERA, heading: 90 } });

  dragMap(30, 40);

  expect(getMarkerPosition()).toEqual({ x: 230, y: 340 });
});

test('reports a drag to onUserPan', () => {
  const onUserPan = jest.fn();
  renderMap({ onUserPan });

  dragMap(30, 40);

  expect(onUserPan).toHaveBeenCalledTimes(1);
});

test('recentres when the camera is passed again after a drag', () => {
  renderMap();
  dragMap(30, 40);
  screen.rerender(createMap({ camera: null }));

  screen.rerender(createMap({ camera: CAMERA }));

  expect(getMarkerPosition()).toEqual({ x: 200, y: 300 });
});
