import polyline from '@mapbox/polyline';

import { buildRouteLines, decodeRoute } from './routeGeometry';

// 0.01 degrees of latitude.
const SEGMENT_METERS = 1111.95;

function decodeSouthboundRoute(congestion = []) {
  const coordinates = [-37.0, -37.01, -37.02].map((lat) => [lat, 144.123456]);
  return decodeRoute({ geometry: polyline.encode(coordinates, 6), congestion });
}

const listLatitudes = (line) => line.points.map(({ lat }) => Number(lat.toFixed(4)));

test('decodeRoute keeps six decimal places', () => {
  expect(decodeSouthboundRoute().points[0]).toEqual({ lat: -37, lng: 144.123456 });
});

test('decodeRoute accumulates the distance to each point', () => {
  const { pointOffsetsMeters } = decodeSouthboundRoute();

  expect(pointOffsetsMeters.map(Math.round)).toEqual([0, 1112, 2224]);
});

test('buildRouteLines returns the whole route by default', () => {
  const lines = buildRouteLines(decodeSouthboundRoute());

  expect(lines.map(listLatitudes)).toEqual([[-37, -37.01, -37.02]]);
});

test('buildRouteLines starts between two points at startMeters', () => {
  const [line] = buildRouteLines(decodeSouthboundRoute(), SEGMENT_METERS * 1.5);

  expect(listLatitudes(line)).toEqual([-37.015, -37.02]);
});

test('buildRouteLines collapses to the destination when startMeters is past the end', () => {
  const [line] = buildRouteLines(decodeSouthboundRoute(), 9000);

  expect(listLatitudes(line)).toEqual([-37.02, -37.02]);
});

test('buildRouteLines clips a congested range at startMeters', () => {
  const range = { startMeters: 0, endMeters: SEGMENT_METERS * 1.5, level: 'congested' };

  const [, line] = buildRouteLines(decodeSouthboundRoute([range]), SEGMENT_METERS / 2);

  expect([line.kind, listLatitudes(line)]).toEqual(['congested', [-37.005, -37.01, -37.015]]);
});

test('buildRouteLines omits a range that ends before startMeters', () => {
  const route = decodeSouthboundRoute([{ startMeters: 0, endMeters: 100, level: 'slow' }]);

  expect(buildRouteLines(route, 200).map((line) => line.kind)).toEqual(['route']);
});
