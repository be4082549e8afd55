import { FONTS, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { useControlColor } from '@Hooks/useControlColor';
import { useTheme } from '@Hooks/useTheme';
import { addAlpha } from '@Utils/color';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  'aria-label'?: string;
  icon?: IconName;
  selected?: boolean;
  /** Defaults to `radio` when `selected` is given, else `button`. Multi-select uses `checkbox`. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Tints the chip and adds a cross, for a value that a tap removes. */
  removable?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function Chip({
  label,
  'aria-label': accessibleName = label,
  icon,
  selected,
  role: explicitRole,
  removable,
  disabled,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const role = explicitRole ?? (selected === undefined ? 'button' : 'radio');
  const color = selected ? 'onPrimary' : removable ? 'primaryText' : 'text';
  const restingColor = removable ? addAlpha(colors.primary, 0.14) : controlColor;

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: selected ? colors.primary : restingColor }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {removable && <Icon name="close" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, maxWidth: 260, paddingVertical: SPACING.xs },
  pill: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontFamily: FONTS.semiBold },
});
