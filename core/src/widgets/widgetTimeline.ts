import type { Interval } from '../time/types.ts';
import { getDateRangeInterval, toLocalDate } from '../time/zones.ts';

export type TimelineItem = Interval & { id: string; title: string };

export type Agenda<Item> = { currentItem: Item | null; nextItem: Item | null };

/** An entry lasts from `start`, in epoch milliseconds, until the next entry's. */
export type TimelineEntry<Item = TimelineItem> = Agenda<Item> & { start: number };

export type WidgetTimelineOptions<Item> = {
  now: number;
  timeZone: string;
  /** May be unsorted and may overlap. */
  items: readonly Item[];
  /** Among overlapping items, the highest priority is current. Defaults to equal priorities. */
  getPriority?: (item: Item) => number;
};

/** The midnight that ends tomorrow. */
export function getTimelineEnd(now: number, timeZone: string): number {
  return getDateRangeInterval(toLocalDate(now, timeZone), 2, timeZone).end;
}

/**
 * The item running at `time` and the first that starts after it. An overlap goes to the highest
 * priority, then the latest start, then the earliest end, so a meeting inside a long event shows.
 */
export function findAgenda<Item extends TimelineItem>(
  items: readonly Item[],
  time: number,
  getPriority: (item: Item) => number = () => 0,
): Agenda<Item> {
  const compareByPrecedence = (first: Item, second: Item): number =>
    getPriority(second) - getPriority(first) ||
    second.start - first.start ||
    first.end - second.end ||
    (first.id < second.id ? -1 : 1);

  let currentItem: Item | null = null;
  let nextItem: Item | null = null;
  for (const item of items) {
    if (item.start > time) {
      if (!nextItem || (item.start - nextItem.start || compareByPrecedence(item, nextItem)) < 0) {
        nextItem = item;
      }
    } else if (item.end > time && (!currentItem || compareByPrecedence(item, currentItem) < 0)) {
      currentItem = item;
    }
  }
  return { currentItem, nextItem };
}

/** An entry at `now`, then one whenever the current or the next item changes, through tomorrow. */
export function buildWidgetTimeline<Item extends TimelineItem>(
  options: WidgetTimelineOptions<Item>,
): TimelineEntry<Item>[] {
  const { now, timeZone, getPriority } = options;
  const timelineEnd = getTimelineEnd(now, timeZone);
  const items = options.items.filter(({ end }) => end > now);
  const boundaries = items
    .flatMap(({ start, end }) => [start, end])
    .filter((time) => time > now && time <= timelineEnd)
    .sort((first, second) => first - second);

  const entries: TimelineEntry<Item>[] = [];
  for (const start of new Set([now, ...boundaries])) {
    const { currentItem, nextItem } = findAgenda(items, start, getPriority);
    const previousEntry = entries[entries.length - 1];
    if (previousEntry?.currentItem !== currentItem || previousEntry.nextItem !== nextItem) {
      entries.push({ start, currentItem, nextItem });
    }
  }
  return entries;
}

/** The entry in force at `time`. The first one also covers earlier times. */
export function getEntryAt<Entry extends { start: number }>(
  entries: readonly Entry[],
  time: number,
): Entry {
  const entry = entries.filter(({ start }) => start <= time).pop() ?? entries[0];
  if (!entry) throw new RangeError('entries must not be empty.');
  return entry;
}
