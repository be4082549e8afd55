import { FONTS } from '@Constants/Theme';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from './useTheme';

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
