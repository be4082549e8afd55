import { FONTS } from '@Constants/Theme';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { useTheme } from './useTheme';

export function usePaperTheme(): MD3Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...baseTheme,
      fonts: configureFonts({ config: { fontFamily: FONTS.medium } }),
      colors: {
        ...baseTheme.colors,
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        background: colors.background,
        onBackground: colors.text,
        surface: colors.sheet,
        onSurface: colors.text,
        surfaceVariant: colors.surface,
        onSurfaceVariant: colors.textMuted,
        outline: colors.outline,
        outlineVariant: colors.border,
        error: colors.error,
      },
    };
  }, [colors, isDark]);
}

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
      fonts: {
        regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
        medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
        bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
        heavy: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      },
    }),
    [colors, isDark],
  );
}
