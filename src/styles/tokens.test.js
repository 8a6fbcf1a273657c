import { colors, tones } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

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
