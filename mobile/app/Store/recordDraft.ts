import type { EntityName, RecordChange, RecordSet } from '@daylark/core';

type MutableTable = Map<string, unknown>;

export type RecordDraft = {
  /** Valid only until the next `applyChanges`. */
  getView: () => RecordSet;
  applyChanges: (changes: readonly RecordChange[]) => void;
  /** The draft must not change after this call. */
  toRecordSet: () => RecordSet;
};

/** Applies many lists of changes with one copy of each changed table, instead of one per list. */
export function createRecordDraft(baseRecords: RecordSet): RecordDraft {
  const tables: Partial<Record<EntityName, MutableTable>> = {};
  let view = baseRecords;

  return {
    getView: () => view,
    applyChanges(changes) {
      for (const { entity, id, record } of changes) {
        const table = (tables[entity] ??= new Map<string, unknown>(baseRecords[entity]));
        if (record) table.set(id, record);
        else table.delete(id);
        view = { ...view, [entity]: createTableAlias(table) };
      }
    },
    toRecordSet: () =>
      view === baseRecords ? baseRecords : ({ ...baseRecords, ...tables } as RecordSet),
  };
}

/** The same table under a new identity, because core memoizes its indexes on table identity. */
function createTableAlias(table: MutableTable): MutableTable {
  return new Proxy(table, {
    get(target, name): unknown {
      const member: unknown = Reflect.get(target, name);
      return typeof member === 'function' ? member.bind(target) : member;
    },
  });
}
