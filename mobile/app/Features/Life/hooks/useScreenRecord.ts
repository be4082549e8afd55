import { useEditedRecord } from '@Components/Editor/useEditedRecord';
import type { EntityMap, EntityName } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * The record that a screen shows, or undefined if `id` was unknown from the start. Deleting the
 * record closes the screen, which keeps its content during the transition.
 */
export function useScreenRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | undefined,
): EntityMap[Entity] | undefined {
  const navigation = useNavigation();
  const table = useRecordTable(entity);
  const record = useEditedRecord(entity, id);
  const isDeleted = record !== undefined && !table.has(record.id);

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );
  return record;
}
