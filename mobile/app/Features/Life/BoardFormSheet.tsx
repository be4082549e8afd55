import { SelectField } from '@Components/Fields/SelectField';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { AREA_TEXT } from '@Constants/Text/areas';
import { BOARD_TEXT as TEXT } from '@Constants/Text/boards';
import { EDITOR_TEXT } from '@Constants/Text/editors';
import { type Board, boardSchema, listAreas } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { createId } from '@Utils/createId';
import type { ReactElement } from 'react';

import { NameFormSheet } from './NameFormSheet';

type BoardFormSheetProps = {
  areaId: string;
  /** Undefined for a new board. */
  board?: Board;
  visible: boolean;
  /** Always true for an existing board. */
  canChooseArea?: boolean;
  onCreated?: (boardId: string) => void;
  onClose: () => void;
};

export function BoardFormSheet({
  areaId,
  board,
  canChooseArea = false,
  onCreated,
  ...sheetProps
}: BoardFormSheetProps): ReactElement {
  const submitEdit = useSubmitEdit();
  const areaOptions = listAreas({ area: useRecordTable('area') }).map((area) => ({
    value: area.id,
    label: area.name,
    icon: AREA_ICON_NAMES[area.icon],
    color: area.color,
  }));

  function createBoard(fields: Pick<Board, 'name' | 'areaId'>): boolean {
    const id = createId();
    const isCreated = submitEdit({ type: 'createBoard', id, fields });
    if (isCreated) onCreated?.(id);
    return isCreated;
  }

  return (
    <NameFormSheet
      {...sheetProps}
      title={board ? TEXT.editTitle : TEXT.newTitle}
      namePlaceholder={TEXT.namePlaceholder}
      submitLabel={board ? EDITOR_TEXT.save : TEXT.create}
      schema={boardSchema}
      initialValues={{ name: board?.name ?? '', areaId }}
      onSubmit={(values, changedFields) =>
        board
          ? submitEdit({ type: 'updateBoard', id: board.id, fields: changedFields })
          : createBoard(values)
      }
      renderFields={(values, setFields) =>
        (board || canChooseArea) && (
          <SelectField
            label={AREA_TEXT.title}
            options={areaOptions}
            value={values.areaId}
            onChange={(value) => setFields({ areaId: value })}
          />
        )
      }
    />
  );
}
