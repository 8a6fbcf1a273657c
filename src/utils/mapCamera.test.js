import { calculateFitCamera } from './mapCamera';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE_SIZE = { width: 390, height: 844 };
const AIRPORT = { lat: -37.67, lng: 144.85 };
const CITY = { lat: -37.81, lng: 144.97 };

test('centres on the middle of the points', () => {
  const { center } = calculateFitCamera([AIRPORT, CITY], PHONE_SIZE, NO_PADDING);

  expect(center).toEqual({ lat: expect.closeTo(-37.74, 3), lng: expect.closeTo(144.91, 3) });
});

test('fits 1/1024 of the world into 256 points at zoom 10', () => {
  const points = [AIRPORT, { ...AIRPORT, lng: AIRPORT.lng + 360 / 1024 }];

  const { zoom } = calculateFitCamera(points, { width: 256 + 2 * 40, height: 844 }, NO_PADDING);

  expect(zoom).toBeCloseTo(10);
});

test('zooms out when padding covers part of the view', () => {
  const unpadded = calculateFitCamera([AIRPORT, CITY], PHONE_SIZE, NO_PADDING);

  const padded = calculateFitCamera([AIRPORT, CITY], PHONE_SIZE, { ...NO_PADDING, bottom: 500 });

  expect(padded.zoom).toBeLessThan(unpadded.zoom);
});

test('shows a single point at street zoom', () => {
  expect(calculateFitCamera([AIRPORT], PHONE_SIZE, NO_PADDING).zoom).toBe(16);
});

test('returns a usable zoom when padding covers the whole view', () => {
  const { zoom } = calculateFitCamera([AIRPORT, CITY], PHONE_SIZE, { ...NO_PADDING, top: 900 });

  expect(zoom).toBeGreaterThan(5);
});
