import type { ThemeColor } from '@Constants/Theme';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ThemeColor };

/** Decorative: the control or text next to an icon carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { getColor } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={getColor(color)} />;
}
