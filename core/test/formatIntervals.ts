import { formatDate, formatTimeRange } from '../src/time/format.ts';
import type { Interval } from '../src/time/types.ts';
import { toLocalDate } from '../src/time/zones.ts';
import { TEST_TIME_ZONE } from './builders.ts';

/** `10:00-11:00`, the inverse of `buildInterval`. */
export function formatHours(interval: Interval) {
  const options = { timeZone: TEST_TIME_ZONE, clockFormat: '24h' } as const;
  return formatTimeRange(interval, options).replace('–', '-');
}

/** `Tue 11 May 10:00-11:00`. */
export function formatDatedHours(interval: Interval) {
  return `${formatDate(toLocalDate(interval.start, TEST_TIME_ZONE))} ${formatHours(interval)}`;
}
