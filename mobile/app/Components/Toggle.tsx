import { SIZES } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ToggleIndicator } from './ToggleIndicator';
import { Touchable } from './Touchable';

export type ToggleProps = {
  value: boolean;
  label: string;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

export function Toggle({ value, label, disabled, onChange }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <ToggleIndicator value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
