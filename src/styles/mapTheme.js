import { colors } from './tokens';

export const mapColors = {
  land: '#101016',
  park: '#111814',
  water: '#0B111C',
  localRoad: '#23232E',
  arterialRoad: '#303041',
  freeway: '#3F3F57',
  label: '#8B8996',
};

export const markerImages = {
  driver: require('../../assets/markers/driver.png'),
  pickup: require('../../assets/markers/pickup.png'),
  dropoff: require('../../assets/markers/dropoff.png'),
};

const LINE_WIDTH = 6;

/** The strokes of each kind of line, in drawing order. */
export const lineStrokes = {
  route: [
    { color: colors.background, width: LINE_WIDTH + 4, zIndex: 1 },
    { color: colors.primaryLight, width: LINE_WIDTH, zIndex: 2 },
  ],
  slow: [{ color: '#F0802E', width: LINE_WIDTH, zIndex: 3 }],
  congested: [{ color: colors.error, width: LINE_WIDTH, zIndex: 4 }],
};

const createColorRule = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const createHidingRule = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** Google Maps style rules. A later rule overrides an earlier one. */
export const googleMapStyle = [
  createColorRule('all', 'geometry', mapColors.land),
  createColorRule('all', 'labels.text.fill', mapColors.label),
  createColorRule('all', 'labels.text.stroke', mapColors.land),
  createColorRule('poi.park', 'geometry', mapColors.park),
  createColorRule('water', 'geometry', mapColors.water),
  createColorRule('road', 'geometry.fill', mapColors.localRoad),
  createColorRule('road.arterial', 'geometry.fill', mapColors.arterialRoad),
  createColorRule('road.highway', 'geometry.fill', mapColors.freeway),
  createHidingRule('all', 'labels.icon'),
  createHidingRule('poi', 'labels'),
  createHidingRule('transit.line', 'all'),
  createHidingRule('administrative.land_parcel', 'all'),
];
