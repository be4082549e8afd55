import { FONTS, SPACING, TYPOGRAPHY } from '@Constants/Theme';
import type { Span } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import { addAlpha } from '@Utils/color';
import { Fragment, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { useFieldBoxStyle } from './useFieldBoxStyle';

type HighlightedInputProps = Pick<TextInputProps, 'autoFocus' | 'placeholder'> & {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  value: string;
  /** In order, and without overlap. */
  highlights: readonly Span[];
  hasError: boolean;
  /** Buttons after the text. */
  right?: ReactNode;
  onFocus?: () => void;
  onChange: (value: string) => void;
  onSubmit: () => void;
};

/**
 * Return submits, and pasted text keeps its line breaks. A transparent copy of the text lies behind
 * the input, where it draws the highlights and sets the height.
 */
export function HighlightedInput({
  label,
  value,
  highlights,
  hasError,
  right,
  onFocus,
  onChange,
  onSubmit,
  ...inputProps
}: HighlightedInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const highlightStyle = [
    styles.highlight,
    { backgroundColor: addAlpha(colors.primaryText, 0.24) },
  ];

  return (
    <View style={[useFieldBoxStyle(hasError, isFocused), styles.box]}>
      <ScrollView keyboardShouldPersistTaps="handled" nestedScrollEnabled style={styles.scrollView}>
        <View>
          <Text
            aria-hidden
            maxFontSizeMultiplier={2}
            textBreakStrategy="simple"
            style={[styles.text, styles.copy]}
          >
            {highlights.map(({ start, end }, index) => (
              <Fragment key={start}>
                {value.slice(highlights[index - 1]?.end ?? 0, start)}
                <Text style={highlightStyle}>{value.slice(start, end)}</Text>
              </Fragment>
            ))}
            {/* The zero-width space gives an empty last line its height. */}
            {`${value.slice(highlights.at(-1)?.end ?? 0)}\u200b`}
          </Text>
          <TextInput
            multiline
            aria-label={label}
            aria-invalid={hasError}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primaryText}
            returnKeyType="done"
            scrollEnabled={false}
            submitBehavior="submit"
            textBreakStrategy="simple"
            {...inputProps}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            onKeyPress={(event) => {
              // react-native-web does not implement `submitBehavior`.
              if (Platform.OS !== 'web' || event.nativeEvent.key !== 'Enter') return;
              if ('isComposing' in event.nativeEvent && event.nativeEvent.isComposing) return;
              event.preventDefault();
              onSubmit();
            }}
            onFocus={() => {
              setIsFocused(true);
              onFocus?.();
            }}
            onBlur={() => setIsFocused(false)}
            style={[styles.text, StyleSheet.absoluteFill, styles.input, { color: colors.text }]}
          />
        </View>
      </ScrollView>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xxs },
  scrollView: { flex: 1, maxHeight: 116 },
  text: {
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    lineHeight: TYPOGRAPHY.body.lineHeight,
  },
  copy: { color: 'transparent' },
  highlight: { borderRadius: SPACING.xs },
  // The box's border is the focus indicator.
  input: { overflow: 'hidden', textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
});
