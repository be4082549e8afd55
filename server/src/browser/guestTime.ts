// core's formatters would add a time zone database to the page; the browser has its own.
import type { Instant, LocalDate, TimeFormatOptions } from '@daylark/core';

export type Slot = { start: Instant; end: Instant };

/** An instant on the guest's clock. `offset` has the form `GMT+5:30`. */
export type LocalTime = { date: LocalDate; hour: number; label: string; offset: string };

export type LocalSlot = Slot & LocalTime;

function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
  const formatter = new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
  return (date) => formatter.format(Date.parse(date)).replace(',', '');
}

export const formatLongDate = createDateFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});
export const formatMonth = createDateFormatter({ month: 'long', year: 'numeric' });
export const formatShortMonth = createDateFormatter({ month: 'short' });

export function createTimeConverter({
  timeZone,
  clockFormat,
}: TimeFormatOptions): (time: Instant | number) => LocalTime {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'shortOffset',
  });
  return (time) => {
    const parts = Object.fromEntries(
      formatter.formatToParts(new Date(time)).map(({ type, value }) => [type, value]),
    );
    const hour = Number(parts.hour);
    return {
      date: `${parts.year}-${parts.month}-${parts.day}`,
      hour,
      label:
        clockFormat === '24h'
          ? `${parts.hour}:${parts.minute}`
          : `${hour % 12 || 12}:${parts.minute} ${hour < 12 ? 'AM' : 'PM'}`,
      offset: String(parts.timeZoneName).replace(/\+0$/, ''),
    };
  };
}

/** Keeps the order of `items`. `Map.groupBy` is too recent for the phones that guests use. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
