import { TimeSheet } from '@Components/Fields/TimeSheet';
import { OptionSheet } from '@Components/OptionSheet';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { formatDuration, formatWallTime } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { useUpdateUser } from '../hooks/useUpdateUser';
import { PickerRow } from './PickerRow';
import { SettingsSection } from './SettingsSection';

function formatTaskCap(capMin: number | null): string {
  return capMin === null
    ? SETTINGS_TEXT.noTaskCap
    : SETTINGS_TEXT.taskCapValue(formatDuration(capMin));
}

const TASK_CAP_OPTIONS = [null, 60, 120, 180, 240, 300, 360, 480].map((value) => ({
  value,
  label: formatTaskCap(value),
}));

export function PlanSection(): ReactElement {
  const { planTime, clockFormat, dailyTaskCapMin } = useUser();
  const updateUser = useUpdateUser();

  return (
    <SettingsSection title={SETTINGS_TEXT.planSection} footnote={SETTINGS_TEXT.taskCapHint}>
      <PickerRow
        icon="weather-sunset-up"
        iconColor="warning"
        title={SETTINGS_TEXT.planTime}
        value={formatWallTime(planTime, clockFormat)}
        renderSheet={(sheetProps) => (
          <TimeSheet
            {...sheetProps}
            value={planTime}
            clockFormat={clockFormat}
            onSelect={(wallTime) => updateUser({ planTime: wallTime })}
          />
        )}
      />
      <PickerRow
        icon="timer-sand"
        iconColor="warning"
        title={SETTINGS_TEXT.taskCap}
        value={formatTaskCap(dailyTaskCapMin)}
        renderSheet={(sheetProps) => (
          <OptionSheet
            {...sheetProps}
            options={TASK_CAP_OPTIONS}
            value={dailyTaskCapMin}
            onSelect={(capMin) => updateUser({ dailyTaskCapMin: capMin })}
          />
        )}
      />
    </SettingsSection>
  );
}
