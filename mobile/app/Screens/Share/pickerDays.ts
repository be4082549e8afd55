import {
  type Interval,
  MINUTE_MS,
  type PickProblem,
  type ShareSlot,
  SLOT_STEP_MS,
  type SlotDay,
  toLocalDate,
  toMinuteOfDay,
  toWallTime,
} from '@daylark/core';

/** What a cell shows: a listed slot, or a pick, which may be any time. */
export type PickerSlot = Pick<ShareSlot, 'start' | 'end' | 'offer' | 'isRecipientNight'> & {
  isPicked?: boolean;
  problem?: PickProblem['status'];
};

export type PickerDay = SlotDay & { picks: readonly PickerSlot[] };

export const COLUMN_COUNT = 4;

function compareStarts(first: Interval, second: Interval): number {
  return first.start - second.start;
}

/** Assigns each pick to the day whose hours contain it, else to the day of its date, if listed. */
export function groupPicksByDay(
  days: readonly SlotDay[],
  picks: readonly PickerSlot[],
  timeZone: string,
): PickerDay[] {
  const pickDates = picks.map(
    ({ start }) =>
      days.find(({ range }) => range.start <= start && start < range.end)?.date ??
      toLocalDate(start, timeZone),
  );
  return days.map((day) => ({
    ...day,
    picks: picks.filter((_, index) => pickDates[index] === day.date),
  }));
}

/** The slots and picks of `day` in time order. A pick replaces the slot with the same start. */
export function listAllSlots({ slots, picks }: PickerDay): PickerSlot[] {
  const slotsByStart = new Map([...slots, ...picks].map((slot) => [slot.start, slot]));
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

export function startsOnQuarterHour({ start }: Interval): boolean {
  return start % SLOT_STEP_MS === 0;
}
