import { SIZES, type ThemeColor } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; color: ThemeColor; size?: number; round?: boolean };

export function IconTile({
  icon,
  color,
  size = SIZES.iconTile,
  round = false,
}: IconTileProps): ReactElement {
  const { getAccent } = useTheme();
  const borderRadius = round ? size / 2 : size / 4;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: getAccent(color) },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
