import { InsideCardContext } from '@Contexts/InsideCardContext';
import { useContext } from 'react';

import { useTheme } from './useTheme';

/** The fill of a neutral control: `surface` on a screen or a sheet, `background` inside a Card. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return useContext(InsideCardContext) ? colors.background : colors.surface;
}
