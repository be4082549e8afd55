import { useTheme } from '@Hooks/useTheme';
import { StyleSheet } from 'react-native';

import type { Palette } from './createPalette';

/** Returns a hook whose style sheet is built once per palette and shared by all its callers. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache = new Map<boolean, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = cache.get(theme.isDark) ?? StyleSheet.create(buildStyles(theme));
    cache.set(theme.isDark, styles);
    return styles;
  };
}
