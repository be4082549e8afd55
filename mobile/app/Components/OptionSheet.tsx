import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type OptionContent, OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export type OptionValue = string | number | null;

export type Option<Value extends OptionValue = string> = OptionContent & { value: Value };

type OptionSheetProps<Value extends OptionValue> = {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  /** The current choice. Without it the options are a menu of actions. */
  value?: Value | null;
  /** Called after `onClose`, so it may open another sheet. */
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value extends OptionValue>({
  visible,
  onClose,
  title,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>): ReactElement {
  const isMenu = value === undefined;
  return (
    <Sheet visible={visible} onClose={onClose} title={title}>
      <View role={isMenu ? undefined : 'radiogroup'}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            selected={isMenu ? undefined : option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
