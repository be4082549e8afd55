import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { FIELDS_TEXT } from '@Constants/Text/controls';
import { SPACING } from '@Constants/Theme';
import { formatDuration } from '@daylark/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { type DurationLimits, DurationSheet } from './DurationSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { ClearableProps } from './types';

/** `value` and `presets` are in minutes. */
type DurationFieldProps = FieldProps &
  ClearableProps<number> &
  DurationLimits & { presets: readonly number[] };

const TEXT = FIELDS_TEXT.duration;

export function DurationField({
  value,
  presets,
  min,
  max,
  clearable,
  onChange,
  ...fieldProps
}: DurationFieldProps): ReactElement {
  const { label } = fieldProps;
  const [isOpen, setIsOpen] = useState(false);
  const customText = value === null || presets.includes(value) ? null : formatDuration(value);

  return (
    <FieldFrame {...fieldProps}>
      <View role="group" aria-label={label} style={styles.chips}>
        <ChipRow>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={formatDuration(preset)}
              selected={preset === value}
              onPress={() => onChange(preset)}
            />
          ))}
          <Chip
            role="button"
            icon={customText === null ? undefined : 'timer-edit-outline'}
            label={customText ?? TEXT.custom}
            aria-label={customText === null ? TEXT.custom : TEXT.formatCustomLabel(customText)}
            selected={customText !== null}
            onPress={() => setIsOpen(true)}
          />
        </ChipRow>
      </View>
      {clearable && value !== null && (
        <Button
          variant="text"
          size="small"
          label={FIELDS_TEXT.clear}
          aria-label={FIELDS_TEXT.formatClearLabel(label)}
          onPress={() => onChange(null)}
          style={styles.clearButton}
        />
      )}
      <DurationSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={value}
        min={min}
        max={max}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // On the label's line, where the chips cannot push it onto a row of its own.
  clearButton: { position: 'absolute', top: -14, right: -SPACING.sm },
  chips: { marginVertical: -SPACING.xs },
});
