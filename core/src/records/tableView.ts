/** A table that finds single records itself, and supplies another table for each scan. */
export abstract class TableView<Value> implements ReadonlyMap<string, Value> {
  abstract get(id: string): Value | undefined;

  protected abstract scanTable(): ReadonlyMap<string, Value>;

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
}
