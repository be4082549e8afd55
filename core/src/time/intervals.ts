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

export function intervalsOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

function sortByStart(intervals: readonly Interval[]): readonly Interval[] {
  let previousStart = -Infinity;
  for (const { start } of intervals) {
    if (start < previousStart) return [...intervals].sort((a, b) => a.start - b.start);
    previousStart = start;
  }
  return intervals;
}

/**
 * Returns sorted, disjoint intervals. It drops empty intervals, extends the others by `paddingMs`
 * on both sides, and joins those that overlap or are adjacent.
 */
export function mergeIntervals(intervals: readonly Interval[], paddingMs = 0): Interval[] {
  const merged: Interval[] = [];
  let current: Interval | undefined;
  for (const interval of sortByStart(intervals)) {
    if (interval.end <= interval.start) continue;
    const start = interval.start - paddingMs;
    const end = interval.end + paddingMs;
    if (current && start <= current.end) {
      if (end > current.end) current.end = end;
    } else {
      current = { start, end };
      merged.push(current);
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
