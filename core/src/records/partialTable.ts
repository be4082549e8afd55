import type { Interval } from '../time/types.ts';
import { TableView } from './tableView.ts';

/** The records that a read depends on. */
export type TableRead =
  | { kind: 'scan' }
  | { kind: 'field'; field: string; values: readonly string[] }
  | { kind: 'range'; range: Interval };

/**
 * A table of which the server has loaded a part. Each read is first passed to `checkRead`, so that
 * a record that was not loaded is never taken for one that does not exist.
 */
export class PartialTable<Value> extends TableView<Value> {
  readonly loadedRecords: ReadonlyMap<string, Value>;
  readonly checkRead: (read: TableRead) => void;

  constructor(loadedRecords: ReadonlyMap<string, Value>, checkRead: (read: TableRead) => void) {
    super();
    this.loadedRecords = loadedRecords;
    this.checkRead = checkRead;
  }

  get(id: string): Value | undefined {
    const record = this.loadedRecords.get(id);
    // Callers pass an empty id for a null reference, which no record can match.
    if (!record && id !== '') this.checkRead({ kind: 'field', field: 'id', values: [id] });
    return record;
  }

  protected scanTable(): ReadonlyMap<string, Value> {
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
