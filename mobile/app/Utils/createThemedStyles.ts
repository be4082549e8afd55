import { useTheme } from '@Hooks/useTheme';
import { StyleSheet } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './createPalette';

/** Builds a style sheet for each palette at import, outside any tap, and returns a hook to it. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
