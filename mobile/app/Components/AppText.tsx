import { type TextVariant, type ThemeColor, TYPOGRAPHY } from '@Constants/Theme';
import { useColorStyle } from '@Hooks/useColorStyle';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ThemeColor };

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyle = useColorStyle(color);
  return (
    <Text maxFontSizeMultiplier={2} {...textProps} style={[styles[variant], colorStyle, style]} />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
