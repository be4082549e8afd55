import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import type { ToggleProps } from './Toggle';
import { ToggleIndicator } from './ToggleIndicator';
import { Touchable } from './Touchable';

type SwitchRowProps = Pick<ListRowProps, 'icon' | 'iconColor' | 'title' | 'subtitle'> &
  Omit<ToggleProps, 'label'>;

export function SwitchRow({
  value,
  disabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} right={<ToggleIndicator value={value} />} />
    </Touchable>
  );
}
