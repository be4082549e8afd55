import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { FIELDS_TEXT } from '@Constants/Text/controls';
import { FONTS, SPACING, type ThemeColor } from '@Constants/Theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClearButton } from './ClearButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { PickerVisibility } from './types';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export type PickerFieldBaseProps = FieldProps & { placeholder?: string };

type PickerFieldProps = PickerFieldBaseProps & {
  icon?: IconName;
  iconColor?: ThemeColor;
  hasChevron?: boolean;
  /** The formatted value, or null when the field is empty. */
  text: string | null;
  onClear?: () => void;
  renderSheet: (visibility: PickerVisibility) => ReactElement;
};

/** A field that opens a sheet. Its accessible name is `<label>, <text>`. */
export function PickerField({
  icon,
  iconColor = 'textMuted',
  hasChevron = false,
  text,
  placeholder = FIELDS_TEXT.noValue,
  onClear,
  renderSheet,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { label, error } = fieldProps;
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isOpen);

  return (
    <FieldFrame {...fieldProps}>
      <View style={[boxStyle, styles.box]}>
        <Touchable
          aria-label={`${label}, ${text ?? placeholder}`}
          onPress={() => setIsOpen(true)}
          style={[styles.button, !hasChevron && !onClear && styles.withoutAccessory]}
        >
          {icon && <Icon name={icon} size={20} color={iconColor} />}
          <AppText
            color={text === null ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={[styles.text, text !== null && styles.value]}
          >
            {text ?? placeholder}
          </AppText>
          {hasChevron && <Icon name="chevron-down" color="textMuted" />}
        </Touchable>
        {onClear && text !== null && (
          <View style={styles.clearButton}>
            <ClearButton fieldLabel={label} onPress={onClear} />
          </View>
        )}
      </View>
      {renderSheet({ visible: isOpen, onClose: () => setIsOpen(false) })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // Fits a date such as "Wed 26 May" in half of a screen 320 points wide.
  withoutAccessory: { paddingRight: SPACING.xs },
  text: { flex: 1 },
  value: { fontFamily: FONTS.medium },
  clearButton: { justifyContent: 'center', marginLeft: -SPACING.lg },
});
