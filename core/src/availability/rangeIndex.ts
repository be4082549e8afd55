import { getTableForRead } from '../records/partialTable.ts';
import { padInterval, toInstant, toInstantRange } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { DAY_MS } from '../time/units.ts';

/** `start` and `end` are dates or instants, which both sort as strings. */
type Bounds = { start: string; end: string; allDay?: boolean };

/** The records that start on one UTC day. `end` is at or after the end of each. */
type Bucket<Value> = { end: string; hasAllDay: boolean; values: Value[] };

type RangeIndex<Value = Bounds> = {
  /** By epoch day. Successive indexes of a table share their unchanged buckets. */
  buckets: Map<number, Bucket<Value>>;
  /** No record ends more than this many days after the day on which it starts. */
  maxDaySpan: number;
};

/** Later instants have a signed six-digit year and do not sort as strings. */
const MAX_SORTABLE_TIME = Date.UTC(10_000, 0, 1) - 1;

const EMPTY_BUCKET: Bucket<Bounds> = { end: '', hasAllDay: false, values: [] };

const indexCache = new WeakMap<object, RangeIndex>();

function getUtcDay(dateOrInstant: string): number {
  return Math.floor(Date.parse(dateOrInstant) / DAY_MS);
}

function insertValue(index: RangeIndex, day: number, bucket: Bucket<Bounds>, value: Bounds): void {
  bucket.values.push(value);
  if (value.allDay) bucket.hasAllDay = true;
  if (value.end <= bucket.end) return;
  bucket.end = value.end;
  index.maxDaySpan = Math.max(index.maxDaySpan, getUtcDay(value.end) - day);
}

function getIndex<Value extends Bounds>(table: ReadonlyMap<string, Value>): RangeIndex<Value> {
  if (!indexCache.has(table)) {
    const index: RangeIndex = { buckets: new Map(), maxDaySpan: 0 };
    table.forEach((value) => {
      const day = getUtcDay(value.start);
      let bucket = index.buckets.get(day);
      if (!bucket) index.buckets.set(day, (bucket = { ...EMPTY_BUCKET, values: [] }));
      insertValue(index, day, bucket, value);
    });
    indexCache.set(table, index);
  }
  return indexCache.get(table) as RangeIndex<Value>;
}

/**
 * If `previousTable` is indexed, indexes `table` by copying only the buckets of `changedIds`, which
 * must hold every id whose record differs between the two.
 */
export function deriveRangeIndex(
  previousTable: ReadonlyMap<string, unknown>,
  table: ReadonlyMap<string, unknown>,
  changedIds: readonly string[],
): void {
  const previousIndex = indexCache.get(previousTable);
  if (!previousIndex) return;
  const index = { ...previousIndex, buckets: new Map(previousIndex.buckets) };

  function getWritableBucket(day: number): Bucket<Bounds> {
    const bucket = index.buckets.get(day) ?? EMPTY_BUCKET;
    if (bucket !== (previousIndex?.buckets.get(day) ?? EMPTY_BUCKET)) return bucket;
    const copy = { end: bucket.end, hasAllDay: bucket.hasAllDay, values: bucket.values.slice() };
    index.buckets.set(day, copy);
    return copy;
  }

  new Set(changedIds).forEach((id) => {
    const previous = previousTable.get(id) as Bounds | undefined;
    const value = table.get(id) as Bounds | undefined;
    if (previous) {
      const { values } = getWritableBucket(getUtcDay(previous.start));
      values.splice(values.indexOf(previous), 1);
    }
    if (!value) return;
    const day = getUtcDay(value.start);
    insertValue(index, day, getWritableBucket(day), value);
  });
  indexCache.set(table, index);
}

/** The days whose buckets can hold a record that overlaps `firstDay` to `lastDay`, ascending. */
function listBucketDays(index: RangeIndex, firstDay: number, lastDay: number): number[] {
  const minDay = firstDay - index.maxDaySpan;
  if (lastDay - minDay > index.buckets.size) {
    return [...index.buckets.keys()]
      .filter((day) => day <= lastDay)
      .sort((left, right) => left - right);
  }
  const days: number[] = [];
  for (let day = minDay; day <= lastDay; day += 1) days.push(day);
  return days;
}

/**
 * Selects the all-day records within a day of `range`, which covers their dates in every zone, and
 * the others within `marginMs`. The caller applies the exact test. `table` must not be mutated
 * after the first call.
 */
export function selectNearRange<Value extends Bounds>(
  table: ReadonlyMap<string, Value>,
  range: Interval,
  marginMs = DAY_MS,
): Value[] {
  const index = getIndex(getTableForRead(table, { kind: 'range', range }));
  const values: Value[] = [];
  if (index.buckets.size === 0) return values;
  const end = Math.min(range.end, MAX_SORTABLE_TIME - DAY_MS);
  const [minTime, maxTime] = [toInstant(range.start - marginMs), toInstant(end + marginMs)];
  const [firstDay, lastDay] = [Math.floor(range.start / DAY_MS) - 1, Math.floor(end / DAY_MS) + 1];
  let dateBounds: Bounds | undefined;
  for (const day of listBucketDays(index, firstDay, lastDay)) {
    const bucket = index.buckets.get(day);
    if (!bucket) continue;
    if (!bucket.hasAllDay && (bucket.end <= minTime || day * DAY_MS > end + marginMs)) continue;
    // Only the buckets at the ends of the range hold records that lie outside it.
    const isInside = day * DAY_MS > range.start - marginMs && bucket.end < maxTime;
    for (const value of bucket.values) {
      if (value.allDay) {
        dateBounds ??= toInstantRange(padInterval({ start: range.start, end }, DAY_MS));
        if (value.start < dateBounds.end && value.end > dateBounds.start) values.push(value);
      } else if (isInside || (value.start < maxTime && value.end > minTime)) values.push(value);
    }
  }
  return values;
}
