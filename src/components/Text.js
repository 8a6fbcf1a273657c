import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, fonts, typography } from '../styles/tokens';

const SECONDARY_VARIANTS = ['secondary', 'caption', 'label'];
// Large variants are legible already, and would overflow a narrow phone at the full font scale.
const MAX_FONT_SCALES = { hero: 1.15, display: 1.2, headline: 1.3, title: 1.5 };

/** `variant` is a key of `typography`, `color` a key of `colors` and `weight` a key of `fonts`. */
export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text',
  weight,
  isTabular,
  isCentered,
  style,
  ...textProps
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
