import { colors, gradients, tones } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_GRAPHIC_CONTRAST_RATIO = 3;

function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

/** WCAG relative luminance of `color` drawn over the opaque `backdrop`. */
function calculateLuminance(color, backdrop) {
  const [red, green, blue, alpha] = parseColor(color);
  const linearChannels = [red, green, blue].map((channel, index) => {
    const value = (channel * alpha + parseColor(backdrop)[index] * (1 - alpha)) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * linearChannels[0] + 0.7152 * linearChannels[1] + 0.0722 * linearChannels[2];
}

function calculateContrast(text, fill) {
  const [textLuminance, fillLuminance] = [text, fill].map(
    (color) => calculateLuminance(color, colors.surfaceRaised) + 0.05,
  );
  return Math.max(textLuminance / fillLuminance, fillLuminance / textLuminance);
}

test.each([
  ['text', 'surfaceSelected'],
  ['textSecondary', 'surfaceSelected'],
  ['placeholder', 'surfaceRaised'],
  ['onPrimary', 'primary'],
])('%s on %s has enough contrast', (text, fill) => {
  expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThan(MIN_CONTRAST_RATIO);
});

test.each(Object.keys(tones))('the %s tone has enough contrast on a card', (name) => {
  const { color, fill } = tones[name];

  expect(calculateContrast(color, fill)).toBeGreaterThan(MIN_CONTRAST_RATIO);
});

// The browser's accessibility check cannot measure text over a gradient, which every card has.
describe.each([...gradients.card, ...gradients.highlight])(
  'on the card gradient stop %s',
  (fill) => {
    test.each(['text', 'textSecondary', 'primary', 'success', 'warning', 'error'])(
      '%s has enough contrast',
      (name) => {
        expect(calculateContrast(colors[name], fill)).toBeGreaterThan(MIN_CONTRAST_RATIO);
      },
    );
  },
);

test('a chart bar has enough contrast on a card', () => {
  expect(calculateContrast(colors.chartBar, colors.surfaceRaised)).toBeGreaterThan(
    MIN_GRAPHIC_CONTRAST_RATIO,
  );
});
