import { AREA_TEXT } from '@Constants/Text/areas';
import type { Area } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { createId } from '@Utils/createId';

export type AreaFields = Pick<Area, 'name' | 'color' | 'icon'>;

/** Creates an area with one board, so that it can take tasks at once. Returns whether it saved. */
export function useCreateArea(): (fields: AreaFields) => boolean {
  const submitEdit = useSubmitEdit();
  return (fields) => {
    const areaId = createId();
    return submitEdit([
      { type: 'createArea', id: areaId, fields },
      { type: 'createBoard', id: createId(), fields: { areaId, name: AREA_TEXT.firstBoardName } },
    ]);
  };
}
