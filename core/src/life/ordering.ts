import { compareByOrder } from '../edits/defaults.ts';
import type { Edit } from '../edits/registry.ts';
import { filterRecords, type RecordSet } from '../records/recordSet.ts';
import type { Area, Board } from '../schemas/entities/life.ts';

export type ReorderEditType = 'updateArea' | 'updateBoard';

export function listAreas(records: Pick<RecordSet, 'area'>): Area[] {
  return [...records.area.values()].sort(compareByOrder);
}

export function listBoards(records: Pick<RecordSet, 'board'>, areaId: string): Board[] {
  return filterRecords(records.board, (board) => board.areaId === areaId).sort(compareByOrder);
}

/** Moves one of the sorted `siblings`. Renumbers them all, because two phones can create ties. */
export function createReorderEdits(
  type: ReorderEditType,
  siblings: readonly { id: string; order: number }[],
  { fromIndex, toIndex }: { fromIndex: number; toIndex: number },
): Edit[] {
  const reordered = [...siblings];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered.flatMap(({ id, order }, index) =>
    order === index ? [] : [{ type, id, fields: { order: index } }],
  );
}
