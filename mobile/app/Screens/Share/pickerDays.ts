import {
  type Interval,
  isSlotRange,
  MINUTE_MS,
  type ShareSlot,
  type SlotDay,
  type SlotProblem,
  toLocalDate,
  toMinuteOfDay,
  toWallTime,
} from '@daylark/core';

/** What a cell shows: a listed slot, or a selected slot, which may be any time. */
export type PickerSlot = Pick<ShareSlot, 'start' | 'end' | 'offer' | 'isRecipientNight'> & {
  isPicked?: boolean;
  problem?: SlotProblem['status'];
};

export type PickerDay = SlotDay & Record<'selectedSlots' | 'selectedRanges', readonly PickerSlot[]>;

export const COLUMN_COUNT = 4;

function compareStarts(first: Interval, second: Interval): number {
  return first.start - second.start;
}

/** Assigns each selected slot to the day whose hours contain it, else to the day of its date, if listed. */
export function groupSlotsByDay(
  days: readonly SlotDay[],
  selectedSlots: readonly PickerSlot[],
  { timeZone, durationMin }: { timeZone: string; durationMin: number },
): PickerDay[] {
  const pickDates = selectedSlots.map(
    ({ start }) =>
      days.find(({ range }) => range.start <= start && start < range.end)?.date ??
      toLocalDate(start, timeZone),
  );
  return days.map((day) => {
    const slots = selectedSlots.filter((_, index) => pickDates[index] === day.date);
    return {
      ...day,
      selectedSlots: slots.filter((slot) => !isSlotRange(slot, durationMin)),
      selectedRanges: slots.filter((slot) => isSlotRange(slot, durationMin)),
    };
  });
}

/** The slots and selected slots of `day` in time order. A selected slot replaces the slot with the same start. */
export function listAllSlots({ slots, selectedSlots }: PickerDay): PickerSlot[] {
  const slotsByStart = new Map([...slots, ...selectedSlots].map((slot) => [slot.start, slot]));
  return [...slotsByStart.values()].sort(compareStarts);
}

/** The featured slots outside the recipient's night; each pinned slot replaces the nearest one. */
export function listCollapsedSlots(
  day: PickerDay,
  pinnedStarts: ReadonlySet<number>,
): PickerSlot[] {
  const slots = listAllSlots(day);
  if (slots.length <= COLUMN_COUNT) return slots;
  const featuredStarts = day.featuredSlots
    .filter((slot) => !slot.isRecipientNight)
    .map(({ start }) => start);
  const fillerStarts = featuredStarts.filter((start) => !pinnedStarts.has(start));
  for (const { start } of slots) {
    if (!pinnedStarts.has(start) || featuredStarts.includes(start)) continue;
    fillerStarts
      .sort((first, second) => Math.abs(first - start) - Math.abs(second - start))
      .shift();
  }
  return slots.filter(({ start }) => pinnedStarts.has(start) || fillerStarts.includes(start));
}

/** The start of the wall-clock hour that contains `time`. */
export function getHourStart(time: number, timeZone: string): number {
  return time - (toMinuteOfDay(toWallTime(time, timeZone)) % 60) * MINUTE_MS;
}
