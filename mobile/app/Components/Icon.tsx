import { FONTS, type ThemeColor } from '@Constants/Theme';
import { useColorStyle } from '@Hooks/useColorStyle';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import glyphMap from '../../assets/icons.json';

/**
 * To add an icon, use its name from https://pictogrammers.com/library/mdi and run
 * `npm run generate:icons`. That command also resolves a merge conflict in `assets/icons.*`.
 */
export type IconName = keyof typeof glyphMap;

type IconProps = { name: IconName; size?: number; color?: ThemeColor };

/** Decorative: the control or text next to an icon carries the accessible name. */
export function Icon({ name, size, color = 'text' }: IconProps): ReactElement {
  const colorStyle = useColorStyle(color);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, colorStyle, size !== undefined && { fontSize: size }]}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: FONTS.icons, fontSize: 22, fontWeight: 'normal' },
});
