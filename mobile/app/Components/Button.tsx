import { type ColorToken, FONTS, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { useControlColor } from '@Hooks/useControlColor';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

type ButtonProps = {
  label: string;
  /** Replaces `label` as the accessible name where several buttons share a label. */
  'aria-label'?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'small';
  loading?: boolean;
  disabled?: boolean;
  onPress: () => void;
  onPressIn?: () => void;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'error',
  text: 'primaryText',
};

export function Button({
  label,
  'aria-label': accessibleName = label,
  icon,
  variant = 'primary',
  size,
  loading = false,
  disabled = false,
  onPress,
  onPressIn,
  style,
}: ButtonProps): ReactElement {
  const { colors, getTint } = useTheme();
  const controlColor = useControlColor();
  const isSmall = size === 'small';
  const color = colors[LABEL_COLORS[variant]];
  const backgroundColor = {
    primary: colors.primary,
    secondary: controlColor,
    danger: getTint('error'),
    text: 'transparent',
  }[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      onPressIn={onPressIn}
      style={[styles.target, loading && styles.loading, style]}
    >
      <View
        style={[
          styles.pill,
          isSmall && styles.smallPill,
          variant === 'text' && styles.textPill,
          { backgroundColor },
        ]}
      >
        {loading && <ActivityIndicator aria-hidden color={color} />}
        {!loading && icon && <Icon name={icon} size={isSmall ? 17 : 20} color={color} />}
        <AppText variant={isSmall ? 'label' : 'bodyStrong'} color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  loading: { opacity: 0.8 },
  pill: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  smallPill: { minHeight: SIZES.chip, gap: 6, paddingHorizontal: 14 },
  textPill: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, fontFamily: FONTS.semiBold, textAlign: 'center' },
});
