import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies } from './fonts';
import { colors } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.textOnAccent,
    primaryContainer: colors.surfaceRaised,
    onPrimaryContainer: colors.text,
    secondary: colors.secondary,
    onSecondary: colors.textOnAccent,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceRaised,
    onSurfaceVariant: colors.textMuted,
    outline: colors.border,
    outlineVariant: colors.border,
    error: colors.error,
    onError: colors.textOnAccent,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surfaceRaised,
      level5: colors.surfaceRaised,
    },
  },
};
