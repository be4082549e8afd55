import { useFieldBoxStyle } from '@Components/Fields/useFieldBoxStyle';
import { Icon, type IconName } from '@Components/Icon';
import { FONTS, SPACING, TYPOGRAPHY } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

type InputBarProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  icon?: IconName;
  hasError?: boolean;
  /** Buttons after the text. */
  right?: ReactNode;
};

/** A one-line input outside a form, with its buttons inside the box. */
export function InputBar({
  label,
  icon,
  hasError = false,
  right,
  ...inputProps
}: InputBarProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[useFieldBoxStyle(hasError, isFocused), styles.box]}>
      {icon && <Icon name={icon} color="textMuted" />}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primaryText}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      <View style={styles.buttons}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.xxs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  buttons: { flexDirection: 'row' },
});
