import { toInstant } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { DAY_MS } from '../time/units.ts';

/** `start` and `end` are dates or instants, which both sort as strings. */
type Bounds = { start: string; end: string };

/** The records that start on one UTC date, with bounds that cover all of them. */
type Bucket<Value> = Bounds & { values: Value[] };

const DATE_KEY_LENGTH = 'YYYY-MM-DD'.length;

/** Later instants have a signed six-digit year and do not sort as strings. */
const MAX_SORTABLE_TIME = Date.UTC(10_000, 0, 1) - 1;

const bucketCache = new WeakMap<object, Bucket<Bounds>[]>();

/** One pass with no parsing or sorting, because every edit to a table rebuilds its index. */
function buildBuckets(table: ReadonlyMap<string, Bounds>): Bucket<Bounds>[] {
  const buckets = new Map<string, Bucket<Bounds>>();
  table.forEach((value) => {
    const dateKey = value.start.slice(0, DATE_KEY_LENGTH);
    const bucket = buckets.get(dateKey);
    if (bucket) {
      bucket.values.push(value);
      if (value.end > bucket.end) bucket.end = value.end;
    } else {
      buckets.set(dateKey, { start: dateKey, end: value.end, values: [value] });
    }
  });
  return [...buckets.values()];
}

function getBuckets<Value extends Bounds>(table: ReadonlyMap<string, Value>): Bucket<Value>[] {
  let buckets = bucketCache.get(table);
  if (!buckets) {
    buckets = buildBuckets(table);
    bucketCache.set(table, buckets);
  }
  return buckets as Bucket<Value>[];
}

/**
 * Selects the records within a day of `range`; the margin covers all-day dates in every zone.
 * The caller applies the exact test. `table` must not be mutated after the first call.
 */
export function selectNearRange<Value extends Bounds>(
  table: ReadonlyMap<string, Value>,
  range: Interval,
): Value[] {
  const lowerBound = toInstant(range.start - DAY_MS);
  const upperBound = toInstant(Math.min(range.end + DAY_MS, MAX_SORTABLE_TIME));
  const isNearRange = ({ start, end }: Bounds): boolean => start < upperBound && end > lowerBound;
  return getBuckets(table)
    .filter(isNearRange)
    .flatMap((bucket) => bucket.values.filter(isNearRange));
}
