import type { EntityMap, EntityName } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useState } from 'react';

/** The record with `id`. It outlives its deletion, so an open form keeps what was typed. */
export function useEditedRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | undefined,
): EntityMap[Entity] | undefined {
  const table = useRecordTable(entity);
  const record = id ? table.get(id) : undefined;
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  return record ?? (lastRecord?.id === id ? lastRecord : undefined);
}
