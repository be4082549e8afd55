import { getOptionIcon } from '@Components/OptionRow';
import { type Option, OptionSheet, type OptionValue } from '@Components/OptionSheet';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';

import { PickerField, type PickerFieldBaseProps } from './PickerField';

type SelectFieldProps<Value extends OptionValue> = PickerFieldBaseProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { getAccent } = useTheme();
  const selectedOption = options.find((option) => option.value === value);
  const color = selectedOption?.color;

  return (
    <PickerField
      {...fieldProps}
      hasChevron
      icon={selectedOption && getOptionIcon(selectedOption)}
      iconColor={color && getAccent(color)}
      text={selectedOption?.label ?? null}
      renderSheet={(visibility) => (
        <OptionSheet
          {...visibility}
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
        />
      )}
    />
  );
}
