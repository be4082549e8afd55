import { listHolds } from '../offers/holds.ts';
import type { RecordSet } from '../records/recordSet.ts';
import { mergeIntervals, padInterval } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { listOccurrences } from './occurrences.ts';
import { BUFFER_MIN } from './openSlots.ts';

type UnavailableTimeOptions = {
  range: Interval;
  now: number;
  bufferMin?: number;
  ignoredEventId?: string | null;
};

/** The busy time that overlaps `range`: sorted and merged, but not clipped to the range. */
export function getBusyIntervals(
  records: RecordSet,
  range: Interval,
  { ignoredEventId }: Pick<UnavailableTimeOptions, 'ignoredEventId'> = {},
): Interval[] {
  const occurrences = listOccurrences(records, range, { isBusyOnly: true });
  return mergeIntervals(occurrences.filter(({ id }) => id !== ignoredEventId));
}

/**
 * The time that planning and slot searches avoid: busy time and holds. It includes intervals up to
 * `bufferMin` outside `range`, because their buffers extend into it.
 */
export function getUnavailableIntervals(
  records: RecordSet,
  options: UnavailableTimeOptions,
): Interval[] {
  const { range, now, bufferMin = BUFFER_MIN } = options;
  const bufferMs = bufferMin * MINUTE_MS;
  const bufferedRange = padInterval(range, bufferMs);
  const holds = listHolds(records, { range: bufferedRange, now });
  return mergeIntervals([...getBusyIntervals(records, bufferedRange, options), ...holds]);
}
