import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { FieldFrame } from '@Components/Fields/FieldFrame';
import { WINDOW_ICONS } from '@Constants/dayWindows';
import { GOAL_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import {
  DAY_WINDOWS,
  type DayWindow,
  formatWallTimeRange,
  getUsualHours,
  getWindowRanges,
  type TimeRange,
} from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

type WindowsFieldProps = {
  value: DayWindow[];
  error?: string;
  onChange: (windows: DayWindow[]) => void;
};

export function WindowsField({ value, error, onChange }: WindowsFieldProps): ReactElement {
  const user = useUser();
  const formatHours = (range: TimeRange): string => formatWallTimeRange(range, user.clockFormat);
  const hint =
    value.length === 0
      ? TEXT.noWindowsHint(formatHours(getUsualHours(user)))
      : TEXT.windowsHint(getWindowRanges(value).map(formatHours));

  function toggleWindow(toggled: DayWindow): void {
    onChange(DAY_WINDOWS.filter((name) => value.includes(name) !== (name === toggled)));
  }

  return (
    <FieldFrame label={TEXT.windows} hint={hint} error={error}>
      <ChipRow>
        {DAY_WINDOWS.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={TEXT.windowNames[name]}
            icon={value.includes(name) ? 'check' : WINDOW_ICONS[name]}
            selected={value.includes(name)}
            onPress={() => toggleWindow(name)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
