export const colors = {
  background: '#0A0A0F',
  surface: '#13131A',
  surfaceRaised: '#1C1C26',
  surfaceOverlay: '#242432',
  surfaceSelected: '#2E2E3E',
  /** Decorative shapes: sheet handles, timeline connectors, inactive tracks. */
  muted: '#3D3D52',
  chartBar: '#696984',
  border: 'rgba(255, 255, 255, 0.07)',
  borderStrong: 'rgba(255, 255, 255, 0.13)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  transparent: 'transparent',
  primary: '#C9A84C',
  primaryLight: '#E8C76B',
  primaryBorder: 'rgba(201, 168, 76, 0.35)',
  onPrimary: '#0A0A0F',
  text: '#F0EFE8',
  textSecondary: '#A9A7B2',
  placeholder: '#8B8996',
  white: '#FFFFFF',
  success: '#34C97E',
  warning: '#F2A33C',
  error: '#F07070',
  errorBorder: 'rgba(240, 112, 112, 0.45)',
  info: '#6AA9E9',
};

/** The foreground and 15% fill of tinted components: pills, banners and icon tiles. */
export const tones = {
  primary: { color: colors.primary, fill: 'rgba(201, 168, 76, 0.15)' },
  success: { color: colors.success, fill: 'rgba(52, 201, 126, 0.15)' },
  warning: { color: colors.warning, fill: 'rgba(242, 163, 60, 0.15)' },
  error: { color: colors.error, fill: 'rgba(240, 112, 112, 0.15)' },
  info: { color: colors.info, fill: 'rgba(106, 169, 233, 0.15)' },
  neutral: { color: colors.textSecondary, fill: colors.border },
};

export const gradients = {
  primary: [colors.primary, colors.primaryLight],
  card: [colors.surfaceRaised, '#16161E'],
  highlight: ['#262116', '#16161E'],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { pill: 8, tile: 14, input: 16, card: 20, sheet: 30, full: 999 };

export const sizes = { touchTarget: 48, control: 56, controlLarge: 64, header: 60 };

/** Android selects a custom font's weight by family name, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const typography = {
  hero: { fontFamily: fonts.extrabold, fontSize: 46, lineHeight: 54, letterSpacing: -1.6 },
  display: { fontFamily: fonts.extrabold, fontSize: 34, lineHeight: 40, letterSpacing: -1.2 },
  headline: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.9 },
  title: { fontFamily: fonts.bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
};
