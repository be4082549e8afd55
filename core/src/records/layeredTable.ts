import { TableView } from './tableView.ts';

/** Records by id; null marks a deletion. */
type Writes<Value> = Map<string, Value | null>;

/** Copying a table with fewer records than this costs too little to avoid. */
const MAX_COPY_SIZE = 1000;
/** Each edit copies the writes, so they are merged once they exceed this part of the base. */
const MAX_WRITE_RATIO = 1 / 8;

function mergeWrites<Value>(
  base: ReadonlyMap<string, Value>,
  writes: Writes<Value>,
): Map<string, Value> {
  const table = new Map(base);
  writes.forEach((record, id) => (record ? table.set(id, record) : table.delete(id)));
  return table;
}

/** A large table with later writes. It is copied on its first scan, and not for every edit. */
class LayeredTable<Value> extends TableView<Value> {
  base: ReadonlyMap<string, Value>;
  writes: Writes<Value>;

  constructor(base: ReadonlyMap<string, Value>, writes: Writes<Value>) {
    super();
    this.base = base;
    this.writes = writes;
  }

  get(id: string): Value | undefined {
    const written = this.writes.get(id);
    return written === undefined ? this.base.get(id) : (written ?? undefined);
  }

  protected scanTable(): ReadonlyMap<string, Value> {
    if (this.writes.size > 0) {
      this.base = mergeWrites(this.base, this.writes);
      this.writes = new Map();
    }
    return this.base;
  }
}

function getLayers<Value>(
  table: ReadonlyMap<string, Value>,
): Pick<LayeredTable<Value>, 'base' | 'writes'> {
  return table instanceof LayeredTable ? table : { base: table, writes: new Map() };
}

/** `table` with `changes`. It is not mutated. */
export function writeRecords<Value>(
  table: ReadonlyMap<string, Value>,
  changes: readonly { id: string; record: Value | null }[],
): ReadonlyMap<string, Value> {
  const { base, writes: previousWrites } = getLayers(table);
  const writes = new Map(previousWrites);
  for (const { id, record } of changes) {
    if (record || base.has(id)) writes.set(id, record);
    else writes.delete(id);
  }
  const isLayered = base.size > MAX_COPY_SIZE && writes.size <= base.size * MAX_WRITE_RATIO;
  return isLayered ? new LayeredTable(base, writes) : mergeWrites(base, writes);
}

/**
 * Filters a table without merging its layers, so the order is unspecified. With a `baseMatchCache`
 * that only this `predicate` uses, a large table is not scanned again after each edit.
 */
export function filterLayers<Value extends { id: string }>(
  table: ReadonlyMap<string, Value>,
  predicate: (record: Value) => boolean,
  baseMatchCache?: WeakMap<object, Value[]>,
): Value[] {
  const { base, writes } = getLayers(table);
  const baseMatches = baseMatchCache?.get(base) ?? [...base.values()].filter(predicate);
  baseMatchCache?.set(base, baseMatches);
  const matches = baseMatches.filter(({ id }) => !writes.has(id));
  writes.forEach((record) => {
    if (record && predicate(record)) matches.push(record);
  });
  return matches;
}
