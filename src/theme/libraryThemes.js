import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperTheme } from 'react-native-paper';
import { FONTS, PALETTES } from '../constants/tokens';

export function createPaperTheme({ colors, isDark, isMotionReduced }) {
  const inverseColors = isDark ? PALETTES.light : PALETTES.dark;
  return {
    ...PaperTheme,
    dark: isDark,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...PaperTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      surfaceVariant: colors.border,
      surfaceDisabled: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      onSurfaceDisabled: colors.muted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors.onPrimary,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
