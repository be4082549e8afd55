import { FONTS, type ThemeColor } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import glyphMap from '../../assets/icons.json';

/**
 * To add an icon, use its name from https://pictogrammers.com/library/mdi and run
 * `npm run generate:icons`. That command also resolves a merge conflict in `assets/icons.*`.
 */
export type IconName = keyof typeof glyphMap;

type IconProps = { name: IconName; size?: number; color?: ThemeColor };

/** Decorative: the control or text next to an icon carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { getColor } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{
        fontFamily: FONTS.icons,
        fontSize: size,
        fontWeight: 'normal',
        color: getColor(color),
      }}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}
