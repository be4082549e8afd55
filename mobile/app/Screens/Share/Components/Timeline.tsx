import type { LocalDate } from '@daylark/core';
import { type ReactElement, useState } from 'react';

import { TimelineDates } from './TimelineDates';
import { TimelineDay } from './TimelineDay';
import type { PickerViewProps } from './types';

export function Timeline({ picker, onAddTime }: PickerViewProps): ReactElement | null {
  const { days, format } = picker;
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const day =
    days.find(({ date }) => date === selectedDate) ??
    days.find(({ selectedSlots }) => selectedSlots.length > 0) ??
    days.find(({ slots }) => slots.length > 0) ??
    days[0];
  if (!day) return null;
  // The default date is stored, so that removing its last selected slot does not switch the day.
  if (day.date !== selectedDate) setSelectedDate(day.date);

  return (
    <>
      {days.length > 1 && (
        <TimelineDates
          days={days}
          selectedDate={day.date}
          today={format.today}
          onSelect={setSelectedDate}
        />
      )}
      <TimelineDay picker={picker} day={day} onAddTime={onAddTime} />
    </>
  );
}
