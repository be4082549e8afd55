import { FONTS } from '@Constants/Theme';
import { useMemo } from 'react';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { useTheme } from './useTheme';

/**
 * Both themes extend `DefaultTheme`: Paper's Babel plugin has no mapping for `MD3DarkTheme` or
 * `MD3LightTheme`, so importing either bundles every component.
 */
export function usePaperTheme(): MD3Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    return {
      ...DefaultTheme,
      dark: isDark,
      fonts: configureFonts({ config: { fontFamily: FONTS.medium } }),
      colors: {
        ...DefaultTheme.colors,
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
