import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';

import { colors, fonts } from './tokens';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.surfaceOverlay,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.scrim,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.extrabold, fontWeight: 'normal' },
  },
};
