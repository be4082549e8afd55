import { FONTS } from '@Constants/Theme';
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
