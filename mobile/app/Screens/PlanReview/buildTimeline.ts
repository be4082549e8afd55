import { OFFERS_TEXT } from '@Constants/Text/offers';
import { PLAN_TEXT } from '@Constants/Text/plan';
import {
  type DraftBlock,
  type FreeTime,
  getBoundingInterval,
  getPlanRange,
  getUser,
  getWorkDay,
  type Interval,
  intervalsOverlap,
  listHolds,
  listScheduleItems,
  type LocalDate,
  MINUTE_MS,
  type RecordSet,
  type ScheduleItem,
  selectIncludedBlocks,
  subtractBreaks,
  subtractIntervals,
  sumMinutes,
  toWallTime,
} from '@daylark/core';

/** An event or a booked block has `item`; a hold and the break have neither `item` nor `block`. */
export type TimelineEntry = Interval &
  ({ block: DraftBlock } | { title: string; item?: ScheduleItem });

/** Entries that overlap share a row, and a gap is a row without any. */
export type TimelineSegment = Interval & {
  entries: TimelineEntry[];
  /** The full hours from `start`, and before `end`. */
  hours: number[];
  freeMin: number;
  /** The middle of the longest free stretch that no hour line crosses; null if none is free. */
  labelTime: number | null;
};

type TimelineOptions = {
  date: LocalDate;
  now: number;
  blocks: readonly DraftBlock[];
  freeTime: FreeTime;
};

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

function listFullHours({ start, end }: Interval, timeZone: string): number[] {
  const hours: number[] = [];
  for (
    let time = Math.ceil(start / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    time < end;
    time += QUARTER_HOUR_MS
  ) {
    if (toWallTime(time, timeZone).endsWith(':00')) hours.push(time);
  }
  return hours;
}

function findLabelTime(freeParts: Interval[], hours: number[]): number | null {
  const hourLines = hours.map((time) => ({ start: time, end: time + 1 }));
  const [longestPart] = subtractIntervals(freeParts, hourLines).sort(
    (first, second) => second.end - second.start - (first.end - first.start),
  );
  return longestPart ? (longestPart.start + longestPart.end) / 2 : null;
}

/** The rest of the working hours, extended to the day's blocks. Empty if the day has no block. */
export function buildTimeline(
  records: RecordSet,
  { date, now, blocks, freeTime }: TimelineOptions,
): TimelineSegment[] {
  const user = getUser(records);
  const day = getWorkDay(date, user);
  const dayRange = getPlanRange(day);
  const items = listScheduleItems(records, dayRange).filter(
    ({ busy, block }) => busy || (block && (block.eventId || Date.parse(block.end) <= now)),
  );
  const bookedItems = items.filter(({ block, start }) => block && start >= dayRange.start);
  const { period, freeIntervals } = freeTime;
  const remainingHours =
    now < period.end
      ? [
          {
            start: Math.max(period.start, Math.floor(now / QUARTER_HOUR_MS) * QUARTER_HOUR_MS),
            end: period.end,
          },
        ]
      : [];

  const otherEntries: TimelineEntry[] = [
    ...items.map((item) => ({ start: item.start, end: item.end, title: item.title, item })),
    ...listHolds(records, { range: dayRange, now }).map(({ start, end, offer }) => ({
      start,
      end,
      title: OFFERS_TEXT.heldFor(offer.label),
    })),
  ];
  const includedBlocks = selectIncludedBlocks(blocks);
  // An excluded block keeps its switch while its time is free and ahead.
  const shownBlocks = blocks.filter(
    (block) =>
      !block.isExcluded ||
      (block.end > now &&
        ![...otherEntries, ...includedBlocks].some((other) => intervalsOverlap(other, block))),
  );
  if (shownBlocks.length + bookedItems.length === 0) return [];

  const range = getBoundingInterval([...remainingHours, ...shownBlocks, ...bookedItems]);
  const blockEntries = shownBlocks.map((block) => ({ start: block.start, end: block.end, block }));
  const breaks = subtractIntervals(
    [period],
    [...subtractBreaks([period], day), ...otherEntries, ...shownBlocks],
  );
  const entries = [
    ...otherEntries,
    ...breaks.map((interval) => ({ ...interval, title: PLAN_TEXT.timeline.break })),
    ...blockEntries,
  ]
    .filter((entry) => intervalsOverlap(entry, range))
    .sort((first, second) => first.start - second.start);

  const rows: (Interval & { entries: TimelineEntry[] })[] = [];
  for (const entry of entries) {
    const end = Math.min(entry.end, range.end);
    const previous = rows[rows.length - 1];
    if (previous && entry.start < previous.end) {
      previous.end = Math.max(previous.end, end);
      previous.entries.push(entry);
    } else {
      rows.push({ start: Math.max(entry.start, range.start), end, entries: [entry] });
    }
  }
  const gaps = subtractIntervals([range], rows).map((gap) => ({ ...gap, entries: [] }));
  return [...rows, ...gaps]
    .sort((first, second) => first.start - second.start)
    .map((row) => {
      const hours = listFullHours(row, user.timeZone);
      const freeParts = subtractIntervals([row], subtractIntervals([row], freeIntervals));
      const freeMin = Math.floor(sumMinutes(freeParts));
      return { ...row, hours, freeMin, labelTime: findLabelTime(freeParts, hours) };
    });
}
