import { FONTS, SPACING, TYPOGRAPHY } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { type ReactElement, type Ref, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> & {
    ref?: Ref<TextInput>;
    value: string;
    onChange: (value: string) => void;
    /** Shows a long value on several lines. Unlike `multiline`, it allows no line break. */
    wraps?: boolean;
  };

const WRAPPING_PROPS: TextInputProps = {
  multiline: true,
  blurOnSubmit: true,
  onSubmitEditing: () => Keyboard.dismiss(),
};

export function TextField({
  label,
  error,
  hint,
  style,
  onChange,
  onFocus,
  onBlur,
  wraps,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isFocused);

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primaryText}
        // iOS moves a multiline input above the keyboard only if the input itself does not scroll.
        scrollEnabled={!inputProps.multiline && !wraps}
        {...(wraps && WRAPPING_PROPS)}
        {...inputProps}
        onChangeText={(text) => onChange(wraps ? text.replace(/\s*[\r\n]\s*/g, ' ') : text)}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          boxStyle,
          styles.input,
          inputProps.value === '' && styles.empty,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.medium,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  empty: { fontFamily: FONTS.regular },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
