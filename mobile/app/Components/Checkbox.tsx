import { RADIUS, SIZES, type ThemeColor } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type CheckboxProps = {
  checked: boolean;
  color?: ThemeColor;
  label: string;
  onChange: (checked: boolean) => void;
};

export function Checkbox({
  checked,
  color = 'primaryText',
  label,
  onChange,
}: CheckboxProps): ReactElement {
  const accent = useTheme().getAccent(color);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View
        style={[styles.circle, { borderColor: accent }, checked && { backgroundColor: accent }]}
      >
        {checked && <Icon name="check-bold" size={15} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
