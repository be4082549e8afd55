import { RADIUS, SIZES, SPACING, type ThemeColor } from '@Constants/Theme';
import { useControlColor } from '@Hooks/useControlColor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  color?: ThemeColor;
  variant?: 'filled' | 'plain';
  disabled?: boolean;
  onPress: () => void;
};

export function IconButton({
  icon,
  label,
  color,
  variant = 'filled',
  disabled,
  onPress,
}: IconButtonProps): ReactElement {
  const backgroundColor = useControlColor();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.tile, variant === 'filled' && { backgroundColor }]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: SPACING.xxs },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
});
