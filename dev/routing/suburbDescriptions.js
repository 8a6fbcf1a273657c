// Each suburb is [centre, bearing of its street grid in degrees, block length in metres].
const SUBURBS = {
  Tullamarine: ['-37.6930,144.8700', 52, 220],
  'Gladstone Park': ['-37.6800,144.8920', 98, 240],
  Broadmeadows: ['-37.6840,144.9250', 95, 280],
  'Airport West': ['-37.7180,144.8800', 88, 240],
  Glenroy: ['-37.7080,144.9200', 98, 260],
  Fawkner: ['-37.7080,144.9550', 82, 280],
  Keilor: ['-37.7280,144.8480', 120, 280],
  Niddrie: ['-37.7450,144.8800', 98, 260],
  Essendon: ['-37.7500,144.9130', 98, 220],
  Coburg: ['-37.7380,144.9520', 96, 240],
  Preston: ['-37.7500,144.9930', 96, 280],
  'Moonee Ponds': ['-37.7730,144.9170', 98, 220],
  Brunswick: ['-37.7660,144.9560', 97, 220],
  Northcote: ['-37.7770,144.9900', 97, 240],
  Maribyrnong: ['-37.7740,144.8830', 88, 280],
  Sunshine: ['-37.7830,144.8370', 90, 280],
  Footscray: ['-37.8010,144.8930', 92, 220],
  Yarraville: ['-37.8180,144.8700', 98, 260],
  Newport: ['-37.8430,144.8800', 96, 260],
  'North Melbourne': ['-37.7990,144.9440', 97, 200],
  Carlton: ['-37.7980,144.9680', 97, 200],
  Collingwood: ['-37.8010,144.9910', 97, 180],
  Docklands: ['-37.8170,144.9440', 72, 180],
  Richmond: ['-37.8210,145.0020', 97, 180],
  Hawthorn: ['-37.8210,145.0310', 97, 260],
  Southbank: ['-37.8260,144.9620', 58, 180],
  'Port Melbourne': ['-37.8340,144.9420', 40, 200],
  'Albert Park': ['-37.8420,144.9580', 128, 200],
  Prahran: ['-37.8460,144.9970', 97, 200],
  Malvern: ['-37.8540,145.0280', 97, 260],
  'St Kilda': ['-37.8660,144.9860', 97, 200],
  'Hoppers Crossing': ['-37.8780,144.6980', 60, 280],
  Werribee: ['-37.9000,144.6600', 55, 240],
};

// Airfields, parks and the bay: a point that is nearer to one of these than to a suburb's centre
// has no residential street.
const OPEN_SPACE_CENTERS = [
  '-37.6730,144.8500',
  '-37.6900,144.8420',
  '-37.7250,144.9030',
  '-37.7870,144.9520',
  '-37.8170,144.9190',
  '-37.8280,144.9790',
  '-37.8500,144.9260',
  '-37.8580,144.9470',
  '-37.8730,144.9640',
];

const STREET_NAMES = (
  'Acacia Banksia Bellbird Blackwood Boronia Brolga Cedar Correa Currawong Elm Finch Grevillea ' +
  'Hakea Heath Heron Ibis Ironbark Jacaranda Jarrah Karri Kestrel Kurrajong Lorikeet Lyrebird ' +
  'Magpie Mallee Maple Myrtle Oak Orchard Plover Poplar Robin Rosella Sheoak Swan Teal Tuart ' +
  'Waratah Wattle Willow Wren'
).split(' ');

module.exports = { OPEN_SPACE_CENTERS, STREET_NAMES, SUBURBS };
