import { SwitchRow } from '@Components/SwitchRow';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { WEEK_TEXT as TEXT } from '@Constants/Text/week';
import { getUsualHours, getWeeklyWorkHours } from '@daylark/core';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';

import { RangeFields } from './RangeFields';
import { WeeklyHoursField } from './WeeklyHoursField';
import { applyWeeklyHours, getDefaultBreak } from './workWeekForm';

/** It reports invalid weeks too, so the owner must check `getWorkWeekError` before saving. */
export function WorkWeekFields({ settings, onChange }: UserSettingsProps): ReactElement {
  const { breakHours, clockFormat } = settings;
  return (
    <>
      <RangeFields
        range={getUsualHours(settings)}
        clockFormat={clockFormat}
        startLabel={SETTINGS_TEXT.workStart}
        endLabel={SETTINGS_TEXT.workEnd}
        onChange={({ start, end }) => onChange({ workStart: start, workEnd: end })}
      />
      <SwitchRow
        icon="coffee-outline"
        title={TEXT.break}
        subtitle={TEXT.breakHint}
        value={breakHours !== null}
        onChange={(isOn) => onChange({ breakHours: isOn ? getDefaultBreak(settings) : null })}
      />
      {breakHours && (
        <RangeFields
          range={breakHours}
          clockFormat={clockFormat}
          startLabel={TEXT.breakStart}
          endLabel={TEXT.breakEnd}
          onChange={(range) => onChange({ breakHours: range })}
        />
      )}
      <WeeklyHoursField
        label={TEXT.days}
        value={getWeeklyWorkHours(settings)}
        settings={settings}
        disabledDayText={TEXT.dayOff}
        maxRangeCount={1}
        onChange={(weeklyHours) => onChange(applyWeeklyHours(settings, weeklyHours))}
      />
    </>
  );
}
