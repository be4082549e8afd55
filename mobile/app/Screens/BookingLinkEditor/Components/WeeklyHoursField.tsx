import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { FieldFrame } from '@Components/Fields/FieldFrame';
import { Icon } from '@Components/Icon';
import { Toggle } from '@Components/Toggle';
import { Touchable } from '@Components/Touchable';
import { LINK_EDITOR_TEXT } from '@Constants/Text/bookingLinks';
import { COMPACT_FONT_SCALE } from '@Constants/Theme';
import {
  formatWallTimeRange,
  formatWeekday,
  getUsualHours,
  type TimeRange,
  toWeeklyHours,
  type Weekday,
  WEEKDAY_NAMES,
  WEEKDAYS,
  type WeeklyHours,
} from '@daylark/core';
import { useTimeZoneCity } from '@Hooks/useTimeZoneCity';
import { useUser } from '@Hooks/useUser';
import { preventLineBreaks } from '@Utils/preventLineBreaks';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';
import { DayHoursSheet } from './DayHoursSheet';

type WeeklyHoursFieldProps = {
  value: WeeklyHours;
  error?: string;
  onChange: (hours: WeeklyHours) => void;
};

const TEXT = LINK_EDITOR_TEXT.hours;

export function WeeklyHoursField({ value, error, onChange }: WeeklyHoursFieldProps): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const [city] = useTimeZoneCity(user.timeZone);
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);
  // The ranges of days that were switched off, which switching them on restores.
  const [disabledHours, setDisabledHours] = useState<WeeklyHours>({});
  const enabledWeekdays = WEEKDAYS.filter((weekday) => value[weekday]?.length);

  function setRanges(weekdays: Weekday[], ranges: TimeRange[]): void {
    onChange({ ...value, ...toWeeklyHours(ranges, weekdays) });
  }

  function setEnabled(weekday: Weekday, isEnabled: boolean): void {
    if (isEnabled) return setRanges([weekday], disabledHours[weekday] ?? [getUsualHours(user)]);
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
    <FieldFrame label={TEXT.label} hint={TEXT.formatHint(city)} error={error}>
      <Card style={styles.hoursCard}>
        {WEEKDAYS.map((weekday, index) => {
          const name = WEEKDAY_NAMES[weekday];
          const ranges = value[weekday] ?? [];
          const isEnabled = ranges.length > 0;
          const lines = isEnabled
            ? ranges.map((range) => formatWallTimeRange(range, user.clockFormat))
            : [TEXT.unavailable];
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
        enabledWeekdays={enabledWeekdays}
        onChange={setRanges}
        onClose={() => setEditedWeekday(null)}
      />
    </FieldFrame>
  );
}
