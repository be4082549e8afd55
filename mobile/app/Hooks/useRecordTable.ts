import type { EntityName, RecordSet } from '@daylark/core';

import { useAppSelector } from './useAppSelector';

/** One table of `useRecords`. Changes to other tables cause no render. */
export function useRecordTable<Entity extends EntityName>(entity: Entity): RecordSet[Entity] {
  return useAppSelector((state) => state.replica.records[entity]);
}
