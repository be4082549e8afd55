import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import {
  type Block,
  formatDate,
  formatTime,
  formatTimeRange,
  getBoundingInterval,
  type Interval,
  type ScheduleItem,
  type TimeFormatOptions,
  toLocalDate,
} from '@daylark/core';

/** `10:00–11:00` or `All day`; an item that covers several dates names the first and the last. */
export function formatItemTime(
  item: Interval & { allDay: boolean },
  options: TimeFormatOptions,
): string {
  const firstDate = toLocalDate(item.start, options.timeZone);
  const lastDate = toLocalDate(Math.max(item.start, item.end - 1), options.timeZone);
  if (firstDate === lastDate) {
    return item.allDay ? SCHEDULE_TEXT.allDay : formatTimeRange(item, options);
  }
  if (item.allDay) return `${formatDate(firstDate, options)} – ${formatDate(lastDate, options)}`;
  return [item.start, item.end]
    .map(
      (time) =>
        `${formatDate(toLocalDate(time, options.timeZone), options)} ${formatTime(time, options)}`,
    )
    .join(' – ');
}

/** From the first start to the last end of `items`. */
export function formatCombinedTime(items: readonly Interval[], options: TimeFormatOptions): string {
  return formatItemTime({ ...getBoundingInterval(items), allDay: false }, options);
}

export function formatBlockStatus({ status }: Block): string {
  return SCHEDULE_TEXT.blockStatus[
    status === 'completed' || status === 'missed' ? status : 'approved'
  ];
}

/** The accessible name of an item's tile. */
export function formatItemLabel(item: ScheduleItem, options: TimeFormatOptions): string {
  return [item.title, formatItemTime(item, options), item.block && formatBlockStatus(item.block)]
    .filter(Boolean)
    .join(', ');
}
