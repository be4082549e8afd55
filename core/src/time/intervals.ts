import type { Instant, Interval } from './types.ts';
import { MINUTE_MS } from './units.ts';

export function toInstant(time: number): Instant {
  return new Date(time).toISOString();
}

export function toInterval({ start, end }: { start: Instant; end: Instant }): Interval {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function toInstantRange({ start, end }: Interval): { start: Instant; end: Instant } {
  return { start: toInstant(start), end: toInstant(end) };
}

export function getDurationMin({ start, end }: Interval): number {
  return Math.round((end - start) / MINUTE_MS);
}

export function sumMinutes(intervals: readonly Interval[]): number {
  return intervals.reduce((sum, interval) => sum + getDurationMin(interval), 0);
}

export function getBoundingInterval(intervals: readonly Interval[]): Interval {
  return {
    start: Math.min(...intervals.map(({ start }) => start)),
    end: Math.max(...intervals.map(({ end }) => end)),
  };
}

export function padInterval({ start, end }: Interval, paddingMs: number): Interval {
  return { start: start - paddingMs, end: end + paddingMs };
}

export function intervalsOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/**
 * Returns sorted, disjoint intervals. It drops empty intervals, extends the others by `paddingMs`
 * on both sides, and joins those that overlap or are adjacent.
 */
export function mergeIntervals(intervals: readonly Interval[], paddingMs = 0): Interval[] {
  // A union does not depend on which start belongs to which end, so the two are sorted separately
  // in typed arrays, which is faster than sorting objects with a comparator.
  const nonEmptyIntervals = intervals.filter(({ start, end }) => start < end);
  const starts = new Float64Array(nonEmptyIntervals.length);
  const ends = new Float64Array(nonEmptyIntervals.length);
  nonEmptyIntervals.forEach(({ start, end }, index) => {
    starts[index] = start - paddingMs;
    ends[index] = end + paddingMs;
  });
  starts.sort();
  ends.sort();

  const merged: Interval[] = [];
  let firstIndex = 0;
  for (let index = 0; index < ends.length; index += 1) {
    const end = ends[index] as number;
    if (index === ends.length - 1 || end < (starts[index + 1] as number)) {
      merged.push({ start: starts[firstIndex] as number, end });
      firstIndex = index + 1;
    }
  }
  return merged;
}

/**
 * Returns the sorted parts of `intervals` that are at least `paddingMs` away from every one of
 * `removedIntervals`. Both lists may be unsorted and may overlap.
 */
export function subtractIntervals(
  intervals: readonly Interval[],
  removedIntervals: readonly Interval[],
  paddingMs = 0,
): Interval[] {
  const removals = mergeIntervals(removedIntervals, paddingMs);
  const remainder: Interval[] = [];
  let removalIndex = 0;
  for (const { start, end } of mergeIntervals(intervals)) {
    let cursor = start;
    let removal = removals[removalIndex];
    while (removal && removal.start < end) {
      if (removal.start > cursor) remainder.push({ start: cursor, end: removal.start });
      cursor = Math.max(cursor, removal.end);
      // A removal that extends past this interval may overlap the next one too.
      if (removal.end > end) break;
      removalIndex += 1;
      removal = removals[removalIndex];
    }
    if (cursor < end) remainder.push({ start: cursor, end });
  }
  return remainder;
}
