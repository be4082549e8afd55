import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { LINK_EDITOR_TEXT } from '@Constants/Text/bookingLinks';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import {
  DAY_MIN,
  fromMinuteOfDay,
  INPUT_LIMITS,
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
  enabledWeekdays: Weekday[];
  onChange: (weekdays: Weekday[], ranges: TimeRange[]) => void;
  onClose: () => void;
};

const TEXT = LINK_EDITOR_TEXT.hours;

function addHours(time: WallTime, hourCount: number): WallTime {
  return fromMinuteOfDay((toMinuteOfDay(time) + hourCount * 60) % DAY_MIN);
}

/** Each change applies to the form at once, so dismissing the sheet loses nothing. */
export function DayHoursSheet(props: DayHoursSheetProps): ReactElement {
  const { weekday, hours, enabledWeekdays, onChange, onClose } = props;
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
      {lastEnd !== undefined && ranges.length < INPUT_LIMITS.hourRangesPerDay && (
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
