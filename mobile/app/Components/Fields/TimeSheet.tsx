import { Button } from '@Components/Button';
import { SegmentedControl } from '@Components/SegmentedControl';
import { Sheet } from '@Components/Sheet';
import { Stepper } from '@Components/Stepper';
import { CONTROLS_TEXT, FIELDS_TEXT } from '@Constants/Text/controls';
import {
  type ClockFormat,
  DAY_MIN,
  formatWallTime,
  fromMinuteOfDay,
  toMinuteOfDay,
  type WallTime,
} from '@daylark/core';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import type { ReactElement } from 'react';

import { ChoiceGrid } from './ChoiceGrid';
import { FieldFrame } from './FieldFrame';
import type { PickerSheetProps } from './types';

type TimeSheetProps = PickerSheetProps<WallTime> & { clockFormat: ClockFormat };

const TEXT = FIELDS_TEXT.time;
const DEFAULT_TIME = '09:00';
const COLUMN_COUNT = 6;
const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

/** Each value is the first hour of its period. */
const PERIOD_OPTIONS = [
  { value: 0, label: TEXT.am },
  { value: 12, label: TEXT.pm },
];

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function TimeSheet({
  visible,
  onClose,
  title = TEXT.title,
  value,
  clockFormat,
  onSelect,
}: TimeSheetProps): ReactElement {
  const [time, setTime] = useSheetDraft(visible, value ?? DEFAULT_TIME);
  const hour = Math.floor(toMinuteOfDay(time) / 60);
  const minute = toMinuteOfDay(time) % 60;
  const periodStartHour = hour < 12 ? 0 : 12;
  const hasPeriod = clockFormat === '12h';

  function updateTime(nextHour: number, nextMinute: number): void {
    setTime(fromMinuteOfDay((nextHour * 60 + nextMinute + DAY_MIN) % DAY_MIN));
  }

  function confirmTime(): void {
    onClose();
    onSelect(time);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={<Button label={CONTROLS_TEXT.done} onPress={confirmTime} />}
    >
      <Stepper
        text={formatWallTime(time, clockFormat)}
        decrementLabel={TEXT.decrement}
        incrementLabel={TEXT.increment}
        onStep={(direction) => updateTime(hour, minute + direction)}
      />
      {hasPeriod && (
        <SegmentedControl
          label={TEXT.period}
          options={PERIOD_OPTIONS}
          value={periodStartHour}
          onChange={(startHour) => updateTime(startHour + (hour % 12), minute)}
        />
      )}
      <FieldFrame label={TEXT.hour}>
        <ChoiceGrid
          label={TEXT.hour}
          values={hasPeriod ? HOURS.slice(periodStartHour, periodStartHour + 12) : HOURS}
          columnCount={COLUMN_COUNT}
          selectedValue={hour}
          formatValue={hasPeriod ? (cellHour) => String(cellHour % 12 || 12) : formatTwoDigits}
          onSelect={(nextHour) => updateTime(nextHour, minute)}
        />
      </FieldFrame>
      <FieldFrame label={TEXT.minute}>
        <ChoiceGrid
          label={TEXT.minute}
          values={MINUTES}
          columnCount={COLUMN_COUNT}
          selectedValue={minute}
          formatValue={(cellMinute) => `:${formatTwoDigits(cellMinute)}`}
          onSelect={(nextMinute) => updateTime(hour, nextMinute)}
        />
      </FieldFrame>
    </Sheet>
  );
}
