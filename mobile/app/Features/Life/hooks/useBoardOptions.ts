import type { Option } from '@Components/OptionSheet';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { listAreas, listBoards } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

/** Every board, labelled `Area · Board`, in the order of areas and then of boards. */
export function useBoardOptions(): Option[] {
  const areaTable = useRecordTable('area');
  const boardTable = useRecordTable('board');
  return useMemo(
    () =>
      listAreas({ area: areaTable }).flatMap((area) =>
        listBoards({ board: boardTable }, area.id).map((board) => ({
          value: board.id,
          label: `${area.name} · ${board.name}`,
          icon: AREA_ICON_NAMES[area.icon],
          color: area.color,
        })),
      ),
    [areaTable, boardTable],
  );
}

export function getBoardLabel(boardOptions: readonly Option[], boardId: string): string {
  return boardOptions.find(({ value }) => value === boardId)?.label ?? '';
}
