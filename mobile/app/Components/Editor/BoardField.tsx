import { SelectField } from '@Components/Fields/SelectField';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { EDITOR_TEXT } from '@Constants/Text/editors';
import { compareByOrder, filterRecords } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { type ReactElement, useMemo } from 'react';

type BoardFieldProps = { value: string; error?: string; onChange: (boardId: string) => void };

export function BoardField(props: BoardFieldProps): ReactElement {
  const areas = useRecordTable('area');
  const boards = useRecordTable('board');
  const options = useMemo(
    () =>
      [...areas.values()].sort(compareByOrder).flatMap((area) =>
        filterRecords(boards, (board) => board.areaId === area.id)
          .sort(compareByOrder)
          .map((board) => ({
            value: board.id,
            label: `${area.name} · ${board.name}`,
            icon: AREA_ICON_NAMES[area.icon],
            color: area.color,
          })),
      ),
    [areas, boards],
  );
  return <SelectField label={EDITOR_TEXT.board} options={options} {...props} />;
}
