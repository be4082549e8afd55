import { type Interval, mergeIntervals, type TableRead } from '@daylark/core';

/** Tracks which reads the loaded part of one table can answer. */
export class TableCoverage {
  /** A caller chose the records by its own condition, which stands for every read but a range. */
  isPreselected = false;
  private isComplete = false;
  private ranges: Interval[] = [];
  private readonly valuesByField = new Map<string, Set<string>>();

  addRead(read: TableRead): void {
    if (read.kind === 'scan') {
      this.isComplete = true;
    } else if (read.kind === 'range') {
      this.ranges = mergeIntervals([...this.ranges, read.range]);
    } else {
      const values = this.valuesByField.get(read.field) ?? new Set();
      for (const value of read.values) values.add(value);
      this.valuesByField.set(read.field, values);
    }
  }

  coversRead(read: TableRead): boolean {
    if (this.isComplete) return true;
    if (read.kind === 'range') {
      const { start, end } = read.range;
      return end <= start || this.ranges.some((range) => range.start <= start && end <= range.end);
    }
    if (this.isPreselected) return true;
    if (read.kind === 'scan') return false;
    return read.values.every((value) => this.valuesByField.get(read.field)?.has(value));
  }

  /** The fewest reads that cover all that were added. */
  listReads(): TableRead[] {
    if (this.isComplete) return [{ kind: 'scan' }];
    return [
      ...this.ranges.map((range): TableRead => ({ kind: 'range', range })),
      ...[...this.valuesByField].map(([field, values]): TableRead => ({
        kind: 'field',
        field,
        values: [...values],
      })),
    ];
  }
}
