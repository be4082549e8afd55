import { COMPACT_FONT_SCALE, THEME_MODES, type ThemeMode } from '@Constants/Theme';
import type { Services } from '@Types/services';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@Utils/createPalette';
import { createContext, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

export type Theme = Palette & {
  /** The system font scale, as it applies to text in a fixed-size container. */
  compactFontScale: number;
  mode: ThemeMode;
  setMode: (mode: ThemeMode) => void;
};

export type ThemeProviderProps = { storage: Services['storage']; children: ReactNode };

export const THEME_MODE_STORAGE_KEY = 'themeMode';

export const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ storage, children }: ThemeProviderProps): ReactElement {
  const [mode, setMode] = useState<ThemeMode>(() => {
    const storedMode = storage.getString(THEME_MODE_STORAGE_KEY);
    return THEME_MODES.find((candidate) => candidate === storedMode) ?? 'system';
  });
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) !== 'light';
  const compactFontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);

  const theme = useMemo<Theme>(
    () => ({
      ...(isDark ? DARK_PALETTE : LIGHT_PALETTE),
      compactFontScale,
      mode,
      setMode: (nextMode) => {
        setMode(nextMode);
        storage.set(THEME_MODE_STORAGE_KEY, nextMode);
      },
    }),
    [compactFontScale, isDark, mode, storage],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
