import { getTableForRead } from '../records/partialTable.ts';
import { toInstant } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { DAY_MS } from '../time/units.ts';

/** `start` and `end` are dates or instants, which both sort as strings. */
type Bounds = { start: string; end: string };

/** The records that start on one UTC date, with bounds that cover all of them. */
type Bucket<Value> = Bounds & { values: Value[] };

/** Buckets by `getDateKey`. Successive indexes of a table share their unchanged buckets. */
type RangeIndex<Value = Bounds> = Map<number, Bucket<Value>>;

const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Later instants have a signed six-digit year and do not sort as strings. */
const MAX_SORTABLE_TIME = Date.UTC(10_000, 0, 1) - 1;

const indexCache = new WeakMap<object, RangeIndex>();

/** A distinct small integer for each start date; hashing a substring takes twice as long. */
function getDateKey({ start }: Bounds): number {
  let dateKey = 0;
  for (let offset = 0; offset < DATE_LENGTH; offset += 1) {
    if (offset !== 4 && offset !== 7) dateKey = dateKey * 10 + start.charCodeAt(offset);
  }
  return dateKey;
}

function insertValue(index: RangeIndex, value: Bounds): void {
  const dateKey = getDateKey(value);
  const bucket = index.get(dateKey);
  if (bucket) {
    bucket.values.push(value);
    if (value.end > bucket.end) bucket.end = value.end;
  } else {
    index.set(dateKey, {
      start: value.start.slice(0, DATE_LENGTH),
      end: value.end,
      values: [value],
    });
  }
}

function getIndex<Value extends Bounds>(table: ReadonlyMap<string, Value>): RangeIndex<Value> {
  if (!indexCache.has(table)) {
    const index: RangeIndex = new Map();
    table.forEach((value) => insertValue(index, value));
    indexCache.set(table, index);
  }
  return indexCache.get(table) as RangeIndex<Value>;
}

/**
 * If `previousTable` is indexed, indexes `table` by rebuilding only the buckets of `changedIds`,
 * which must hold every id whose record differs between the two.
 */
export function deriveRangeIndex(
  previousTable: ReadonlyMap<string, unknown>,
  table: ReadonlyMap<string, unknown>,
  changedIds: readonly string[],
): void {
  const previousIndex = indexCache.get(previousTable);
  if (!previousIndex) return;
  const getChangedValues = (source: ReadonlyMap<string, unknown>): Set<Bounds> =>
    new Set(changedIds.flatMap((id) => (source.get(id) as Bounds | undefined) ?? []));
  const removedValues = getChangedValues(previousTable);
  const addedValues = getChangedValues(table);

  const index = new Map(previousIndex);
  for (const dateKey of new Set([...removedValues, ...addedValues].map(getDateKey))) {
    const bucket = previousIndex.get(dateKey);
    const values = bucket?.values.filter((value) => !removedValues.has(value)) ?? [];
    // The previous bounds still cover the remaining values.
    if (bucket && values.length > 0) index.set(dateKey, { ...bucket, values });
    else index.delete(dateKey);
  }
  addedValues.forEach((value) => insertValue(index, value));
  indexCache.set(table, index);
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
  const values: Value[] = [];
  getIndex(getTableForRead(table, { kind: 'range', range })).forEach((bucket) => {
    if (!isNearRange(bucket)) return;
    // Only the buckets at the ends of the range hold records that lie outside it.
    const isInside = bucket.start > lowerBound && bucket.end < upperBound;
    for (const value of bucket.values) if (isInside || isNearRange(value)) values.push(value);
  });
  return values;
}
