import type { EntityName, RecordSet } from '@daylark/core';
import { selectRecords } from '@Store/selectors';

import { useAppSelector } from './useAppSelector';
import { useNow } from './useNow';

/** One table of `useRecords`. Changes to other tables cause no render. */
export function useRecordTable<Entity extends EntityName>(entity: Entity): RecordSet[Entity] {
  const now = useNow();
  return useAppSelector((state) => selectRecords(state, now)[entity]);
}
