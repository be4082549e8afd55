import { type Theme, ThemeContext } from '@Contexts/ThemeProvider';
import { useContext } from 'react';

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor.');
  return theme;
}
