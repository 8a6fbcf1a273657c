import { mapColors } from '../../src/styles/mapTheme';
import { buildRoadNetwork } from '../routing/roadNetwork';

// In drawing order. A road is drawn at its true width, or at `minWidth` points if that is more.
const LAYERS = [
  {
    classes: ['residential', 'service'],
    color: mapColors.localRoad,
    meters: 8,
    minWidth: 0.9,
    minZoom: 11.5,
  },
  { classes: ['tertiary'], color: mapColors.localRoad, meters: 12, minWidth: 1.2, minZoom: 0 },
  {
    classes: ['secondary', 'primary'],
    color: mapColors.arterialRoad,
    meters: 18,
    minWidth: 2,
    minZoom: 0,
  },
  { classes: ['motorway_link'], color: mapColors.freeway, meters: 9, minWidth: 0.8, minZoom: 0 },
  { classes: ['motorway'], color: mapColors.freeway, meters: 18, minWidth: 2.8, minZoom: 0 },
];

let roadShapes;

export function formatSvgPath(points) {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function getRoadShapes() {
  roadShapes ??= buildRoadNetwork().map(({ tags, points }) => {
    const xs = points.map(({ x }) => x);
    const ys = points.map(({ y }) => y);
    return {
      roadClass: tags.highway,
      path: formatSvgPath(points),
      min: { x: Math.min(...xs), y: Math.min(...ys) },
      max: { x: Math.max(...xs), y: Math.max(...ys) },
    };
  });
  return roadShapes;
}

/** Returns one SVG path per layer, in metres, with the roads within `radiusMeters` of `center`. */
export function listRoadLayers({ center, radiusMeters, zoom, metersPerPoint }) {
  const visibleShapes = getRoadShapes().filter(({ min, max }) =>
    ['x', 'y'].every(
      (axis) => min[axis] < center[axis] + radiusMeters && max[axis] > center[axis] - radiusMeters,
    ),
  );
  return LAYERS.filter((layer) => zoom >= layer.minZoom).map((layer) => ({
    id: layer.classes[0],
    color: layer.color,
    widthMeters: Math.max(layer.meters, layer.minWidth * metersPerPoint),
    path: visibleShapes
      .filter((shape) => layer.classes.includes(shape.roadClass))
      .map((shape) => shape.path)
      .join(''),
  }));
}
