import type { EntityMap, EntityName, RecordSet } from '@daylark/core';

export type Preferences = Readonly<Record<string, unknown>>;

/** An edit of any format version, whose type or fields may no longer exist. */
export type StoredEdit = { type: string; id: string; fields: Record<string, unknown> };

/** One change to the stored format. A part that it omits stays as it is. */
export type UpgradeStep = {
  upgradeRecords?: (records: RecordSet) => RecordSet;
  /** `records` are in the current format, and are empty if the cache was erased. */
  upgradeEdit?: (edit: StoredEdit, records: RecordSet) => StoredEdit;
  upgradePreferences?: (preferences: Preferences) => Preferences;
};

/** Keeps a value that is present, since an earlier app caches all that a later server sends. */
export function addField<Entity extends EntityName, Field extends keyof EntityMap[Entity]>(
  entity: Entity,
  field: Field,
  getValue: (record: EntityMap[Entity], records: RecordSet) => EntityMap[Entity][Field],
): UpgradeStep {
  return {
    upgradeRecords(records) {
      const table = new Map(records[entity] as ReadonlyMap<string, EntityMap[Entity]>);
      table.forEach((record, id) => {
        if (!(field in record)) table.set(id, { ...record, [field]: getValue(record, records) });
      });
      return { ...records, [entity]: table };
    },
  };
}

export function rewriteEdit(
  type: string,
  upgradeEdit: NonNullable<UpgradeStep['upgradeEdit']>,
): UpgradeStep {
  return {
    upgradeEdit: (edit, records) => (edit.type === type ? upgradeEdit(edit, records) : edit),
  };
}
