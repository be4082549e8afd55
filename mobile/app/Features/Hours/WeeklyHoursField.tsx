import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { FieldFrame, type FieldProps } from '@Components/Fields/FieldFrame';
import { Icon } from '@Components/Icon';
import { Toggle } from '@Components/Toggle';
import { Touchable } from '@Components/Touchable';
import { HOURS_TEXT as TEXT } from '@Constants/Text/week';
import { COMPACT_FONT_SCALE } from '@Constants/Theme';
import {
  formatWallTimeRange,
  formatWeekday,
  getWeekdayHours,
  type TimeRange,
  toWeeklyHours,
  type Weekday,
  WEEKDAY_NAMES,
  WEEKDAYS,
  type WeeklyHours,
} from '@daylark/core';
import type { UserSettings } from '@Types/userSettings';
import { preventLineBreaks } from '@Utils/preventLineBreaks';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DayHoursSheet } from './DayHoursSheet';
import { useStyles } from './styles';

type WeeklyHoursFieldProps = FieldProps & {
  value: WeeklyHours;
  /** Supplies the clock format, and the hours of a day that is switched on. */
  settings: UserSettings;
  disabledDayText: string;
  maxRangeCount: number;
  onChange: (hours: WeeklyHours) => void;
};

export function WeeklyHoursField({
  value,
  settings,
  disabledDayText,
  maxRangeCount,
  onChange,
  ...fieldProps
}: WeeklyHoursFieldProps): ReactElement {
  const styles = useStyles();
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);
  // The ranges of days that were switched off, which switching them on restores.
  const [disabledHours, setDisabledHours] = useState<WeeklyHours>({});
  const enabledWeekdays = WEEKDAYS.filter((weekday) => value[weekday]?.length);

  function setRanges(weekdays: Weekday[], ranges: TimeRange[]): void {
    onChange({ ...value, ...toWeeklyHours(ranges, weekdays) });
  }

  function setEnabled(weekday: Weekday, isEnabled: boolean): void {
    if (isEnabled)
      return setRanges([weekday], disabledHours[weekday] ?? [getWeekdayHours(weekday, settings)]);
    const otherHours = { ...value };
    delete otherHours[weekday];
    setDisabledHours({ ...disabledHours, [weekday]: value[weekday] });
    onChange(otherHours);
  }

  function editWeekday(weekday: Weekday): void {
    if (!enabledWeekdays.includes(weekday)) setEnabled(weekday, true);
    setEditedWeekday(weekday);
  }

  return (
    <FieldFrame {...fieldProps}>
      <Card style={styles.hoursCard}>
        {WEEKDAYS.map((weekday, index) => {
          const name = WEEKDAY_NAMES[weekday];
          const ranges = value[weekday] ?? [];
          const isEnabled = ranges.length > 0;
          const lines = isEnabled
            ? ranges.map((range) => formatWallTimeRange(range, settings.clockFormat))
            : [disabledDayText];
          return (
            <View key={weekday} style={[styles.dayRow, index > 0 && styles.divider]}>
              <Toggle
                label={name}
                value={isEnabled}
                onChange={(isOn) => setEnabled(weekday, isOn)}
              />
              <Touchable
                aria-label={[TEXT.formatTitle(name), ...lines].join(', ')}
                onPress={() => editWeekday(weekday)}
                style={styles.dayButton}
              >
                <AppText variant="bodyStrong" color={isEnabled ? 'text' : 'textMuted'}>
                  {formatWeekday(weekday)}
                </AppText>
                <AppText
                  variant="label"
                  color={isEnabled ? 'primaryText' : 'textMuted'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={styles.dayRanges}
                >
                  {lines.map(preventLineBreaks).join('\n')}
                </AppText>
                <Icon name="chevron-right" size={20} color="textMuted" />
              </Touchable>
            </View>
          );
        })}
      </Card>
      <DayHoursSheet
        weekday={editedWeekday}
        hours={value}
        clockFormat={settings.clockFormat}
        maxRangeCount={maxRangeCount}
        enabledWeekdays={enabledWeekdays}
        onChange={setRanges}
        onClose={() => setEditedWeekday(null)}
      />
    </FieldFrame>
  );
}
