import { fireEvent, render, screen } from '@testing-library/react-native';
import { Marker, Polyline } from 'react-native-maps';

import { lineStrokes } from '../styles/mapTheme';
import { map } from './map';

const mockMapHandle = { animateCamera: jest.fn(), setCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function GoogleMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMapHandle);
    return <View testID="google-map" {...props} />;
  }
  return {
    __esModule: true,
    default: GoogleMapView,
    Marker: () => null,
    Polyline: () => null,
    PROVIDER_GOOGLE: 'google',
  };
});

const CAMERA = { center: { lat: -37.67, lng: 144.85 }, zoom: 16, heading: 90 };
const GOOGLE_CAMERA = {
  center: { latitude: -37.67, longitude: 144.85 },
  zoom: 16,
  heading: 90,
  pitch: 0,
};
const PADDING = { top: 0, right: 0, bottom: 300, left: 0 };

function createMap(props) {
  return <map.MapView camera={CAMERA} padding={PADDING} markers={[]} lines={[]} {...props} />;
}

function renderReadyMap(props) {
  render(createMap(props));
  fireEvent(getGoogleMap(), 'mapReady');
}

const getGoogleMap = () => screen.getByTestId('google-map');

beforeEach(() => jest.clearAllMocks());

test('uses the Google provider', () => {
  renderReadyMap();

  expect(getGoogleMap()).toHaveProp('provider', 'google');
});

test('sends no camera command and no padding before the native map is ready', () => {
  render(createMap());

  expect(mockMapHandle.setCamera).not.toHaveBeenCalled();
  expect(getGoogleMap().props.mapPadding).toBeUndefined();
});

test('sets the first camera without animation', () => {
  renderReadyMap();

  expect(mockMapHandle.setCamera.mock.calls).toEqual([[GOOGLE_CAMERA]]);
});

test('animates to a changed camera', () => {
  renderReadyMap();

  screen.rerender(createMap({ camera: { ...CAMERA, heading: 180 } }));

  expect(mockMapHandle.animateCamera.mock.lastCall[0]).toEqual({ ...GOOGLE_CAMERA, heading: 180 });
});

test('does not move when the camera becomes null', () => {
  renderReadyMap();

  screen.rerender(createMap({ camera: null }));

  expect(mockMapHandle.animateCamera).not.toHaveBeenCalled();
});

test.each([
  { isGesture: true, expectedCallCount: 1 },
  { isGesture: false, expectedCallCount: 0 },
])('calls onUserPan $expectedCallCount times when isGesture is $isGesture', (example) => {
  const onUserPan = jest.fn();
  renderReadyMap({ onUserPan });

  fireEvent(getGoogleMap(), 'regionChangeStart', {}, { isGesture: example.isGesture });

  expect(onUserPan).toHaveBeenCalledTimes(example.expectedCallCount);
});

test('rotates the driver marker in the plane of the map', () => {
  renderReadyMap({ markers: [{ id: 'driver', kind: 'driver', lat: -37, lng: 144, heading: 45 }] });

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: { latitude: -37, longitude: 144 },
    flat: true,
    rotation: 45,
  });
});

test('draws a line in the colour of its kind', () => {
  renderReadyMap({ lines: [{ id: 'a', kind: 'congested', points: [{ lat: -37, lng: 144 }] }] });

  expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
    coordinates: [{ latitude: -37, longitude: 144 }],
    strokeColor: lineStrokes.congested[0].color,
  });
});
