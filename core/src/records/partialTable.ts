import type { Interval } from '../time/types.ts';

/** The records that a read depends on. */
export type TableRead =
  | { kind: 'scan' }
  | { kind: 'field'; field: string; values: readonly string[] }
  | { kind: 'range'; range: Interval };

/**
 * A table of which the server has loaded a part. Each read is first passed to `checkRead`, so that
 * a record that was not loaded is never taken for one that does not exist.
 */
export class PartialTable<Value> implements ReadonlyMap<string, Value> {
  readonly loadedRecords: ReadonlyMap<string, Value>;
  readonly checkRead: (read: TableRead) => void;

  constructor(loadedRecords: ReadonlyMap<string, Value>, checkRead: (read: TableRead) => void) {
    this.loadedRecords = loadedRecords;
    this.checkRead = checkRead;
  }

  get(id: string): Value | undefined {
    const record = this.loadedRecords.get(id);
    // Callers pass an empty id for a null reference, which no record can match.
    if (!record && id !== '') this.checkRead({ kind: 'field', field: 'id', values: [id] });
    return record;
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  get size(): number {
    return this.scanTable().size;
  }

  forEach(callback: (value: Value, id: string, table: ReadonlyMap<string, Value>) => void): void {
    this.scanTable().forEach(callback);
  }

  keys(): MapIterator<string> {
    return this.scanTable().keys();
  }

  values(): MapIterator<Value> {
    return this.scanTable().values();
  }

  entries(): MapIterator<[string, Value]> {
    return this.scanTable().entries();
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }

  private scanTable(): ReadonlyMap<string, Value> {
    return getTableForRead(this, { kind: 'scan' });
  }
}

/** Returns a table that holds at least the records of `read`, and may be scanned for them. */
export function getTableForRead<Value>(
  table: ReadonlyMap<string, Value>,
  read: TableRead,
): ReadonlyMap<string, Value> {
  if (!(table instanceof PartialTable)) return table;
  table.checkRead(read);
  return (table as PartialTable<Value>).loadedRecords;
}
