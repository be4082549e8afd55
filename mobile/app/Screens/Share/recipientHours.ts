import {
  DAY_MIN,
  DAY_WINDOW_RANGES,
  DAY_WINDOWS,
  type DayWindow,
  getUtcOffsetMin,
  OFFICE_MINUTES,
  type SlotDay,
  type TimeRange,
  toMinuteOfDay,
} from '@daylark/core';

const MIN_OVERLAP_MIN = 60;
const SUFFICIENT_OVERLAP_MIN = 120;

/** The recipient's UTC offset less the user's; null when DST changes it within `days`. */
export function getOffsetDifferenceMin(
  days: readonly Pick<SlotDay, 'range'>[],
  timeZone: string,
  recipientTimeZone: string,
): number | null {
  const [differenceMin = null, ...otherDifferences] = new Set(
    days.map(
      ({ range }) =>
        getUtcOffsetMin(range.start, recipientTimeZone) - getUtcOffsetMin(range.start, timeZone),
    ),
  );
  return otherDifferences.length === 0 ? differenceMin : null;
}

function getOfficeOverlapMin(hours: TimeRange, differenceMin: number): number {
  const durationMin =
    (toMinuteOfDay(hours.end) - toMinuteOfDay(hours.start) + DAY_MIN) % DAY_MIN || DAY_MIN;
  const start = (toMinuteOfDay(hours.start) + differenceMin + 2 * DAY_MIN) % DAY_MIN;
  const getOverlapMin = (startMin: number): number =>
    Math.max(
      0,
      Math.min(startMin + durationMin, OFFICE_MINUTES.end) -
        Math.max(startMin, OFFICE_MINUTES.start),
    );
  // The second term is the part of `hours` after the recipient's midnight.
  return getOverlapMin(start) + getOverlapMin(start - DAY_MIN);
}

/** The window that overlaps the recipient's working day most, if `workHours` barely overlap it. */
export function suggestRecipientWindow(
  workHours: TimeRange,
  differenceMin: number,
): DayWindow | null {
  const workOverlapMin = getOfficeOverlapMin(workHours, differenceMin);
  if (workOverlapMin >= SUFFICIENT_OVERLAP_MIN) return null;
  const getOverlapMin = (name: DayWindow): number =>
    getOfficeOverlapMin(DAY_WINDOW_RANGES[name], differenceMin);
  const [bestWindow = null] = DAY_WINDOWS.filter(
    (name) => getOverlapMin(name) >= MIN_OVERLAP_MIN && getOverlapMin(name) > workOverlapMin,
  ).sort((first, second) => getOverlapMin(second) - getOverlapMin(first));
  return bestWindow;
}
