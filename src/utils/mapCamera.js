// Web Mercator, as in Google Maps: the world is a square of 256 points at zoom 0.
const WORLD_SIZE_POINTS = 256;
// Clears the driver's marker and the attribution under it.
const FIT_MARGIN_POINTS = 40;
const MIN_FIT_SIZE_POINTS = 48;
const MAX_FIT_ZOOM = 16;
const RADIANS_PER_DEGREE = Math.PI / 180;

const projectLatitude = (lat) => Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
const unprojectLatitude = (y) => Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE;

function calculateRange(values) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, span: max - min };
}

function calculateFitZoom(spanRadians, sizePoints) {
  const fitSizePoints = Math.max(sizePoints - 2 * FIT_MARGIN_POINTS, MIN_FIT_SIZE_POINTS);
  return Math.log2((fitSizePoints / WORLD_SIZE_POINTS) * ((2 * Math.PI) / spanRadians));
}

/** Returns the north-up camera that shows all of `points` inside the padded part of a view. */
export function calculateFitCamera(points, { width, height }, { top, right, bottom, left }) {
  const x = calculateRange(points.map(({ lng }) => lng * RADIANS_PER_DEGREE));
  const y = calculateRange(points.map(({ lat }) => projectLatitude(lat)));
  return {
    center: { lat: unprojectLatitude(y.middle), lng: x.middle / RADIANS_PER_DEGREE },
    zoom: Math.min(
      calculateFitZoom(x.span, width - left - right),
      calculateFitZoom(y.span, height - top - bottom),
      MAX_FIT_ZOOM,
    ),
    heading: 0,
  };
}
