import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { HOURS_TEXT as TEXT } from '@Constants/Text/week';
import {
  type ClockFormat,
  DAY_MIN,
  fromMinuteOfDay,
  type TimeRange,
  toMinuteOfDay,
  type WallTime,
  type Weekday,
  WEEKDAY_NAMES,
  type WeeklyHours,
} from '@daylark/core';
import type { ReactElement } from 'react';

import { RangeFields } from './RangeFields';

type DayHoursSheetProps = {
  /** Null closes the sheet. */
  weekday: Weekday | null;
  hours: WeeklyHours;
  clockFormat: ClockFormat;
  maxRangeCount: number;
  enabledWeekdays: Weekday[];
  onChange: (weekdays: Weekday[], ranges: TimeRange[]) => void;
  onClose: () => void;
};

function addHours(time: WallTime, hourCount: number): WallTime {
  return fromMinuteOfDay((toMinuteOfDay(time) + hourCount * 60) % DAY_MIN);
}

/** Each change applies to the form at once, so dismissing the sheet loses nothing. */
export function DayHoursSheet(props: DayHoursSheetProps): ReactElement {
  const { weekday, hours, clockFormat, maxRangeCount, enabledWeekdays, onChange, onClose } = props;
  const ranges = (weekday && hours[weekday]) ?? [];
  const lastEnd = ranges.at(-1)?.end;
  const differsFromOtherDays = enabledWeekdays.some(
    (other) => JSON.stringify(hours[other]) !== JSON.stringify(ranges),
  );

  function setRanges(nextRanges: TimeRange[]): void {
    if (weekday) onChange([weekday], nextRanges);
  }

  function copyRanges(): void {
    onChange(enabledWeekdays, ranges);
    onClose();
  }

  return (
    <Sheet
      visible={weekday !== null}
      onClose={onClose}
      title={weekday ? TEXT.formatTitle(WEEKDAY_NAMES[weekday]) : undefined}
      footer={
        <>
          {differsFromOtherDays && (
            <Button
              variant="secondary"
              icon="content-copy"
              label={TEXT.copy}
              onPress={copyRanges}
            />
          )}
          <Button label={CONTROLS_TEXT.done} onPress={onClose} />
        </>
      }
    >
      {ranges.map((range, index) => (
        <RangeFields
          key={index}
          range={range}
          clockFormat={clockFormat}
          onChange={(changed) =>
            setRanges(ranges.map((other) => (other === range ? changed : other)))
          }
          onRemove={
            ranges.length > 1
              ? () => setRanges(ranges.filter((other) => other !== range))
              : undefined
          }
        />
      ))}
      {lastEnd !== undefined && ranges.length < maxRangeCount && (
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={TEXT.add}
          onPress={() =>
            setRanges([...ranges, { start: addHours(lastEnd, 1), end: addHours(lastEnd, 3) }])
          }
        />
      )}
    </Sheet>
  );
}
