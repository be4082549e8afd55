import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { OptionRow } from '@Components/OptionRow';
import type { Option } from '@Components/OptionSheet';
import { Sheet } from '@Components/Sheet';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { AREA_TEXT as TEXT } from '@Constants/Text/areas';
import { type Area, type BoardContentCounts, listAreas } from '@daylark/core';
import { formatCounts } from '@Features/Life/formatLife';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type DeleteAreaSheetProps = {
  area: Area;
  counts: BoardContentCounts;
  visible: boolean;
  onClose: () => void;
};

const DELETE_CONTENTS_OPTION: Option<null> = {
  value: null,
  label: TEXT.deleteContents,
  subtitle: TEXT.deleteContentsHint,
  icon: 'trash-can-outline',
  color: 'error',
};

export function DeleteAreaSheet({
  area,
  counts,
  visible,
  onClose,
}: DeleteAreaSheetProps): ReactElement {
  const { boardCount, taskCount, goalCount } = counts;
  const submitEdit = useSubmitEdit();
  const hasBoardElsewhere = useRecordTable('board').size > boardCount;
  const moveOptions = listAreas({ area: useRecordTable('area') })
    .filter(({ id }) => id !== area.id)
    .map(({ id, name, icon, color }) => ({
      value: id,
      label: TEXT.moveTo(name),
      icon: AREA_ICON_NAMES[icon],
      color,
    }));
  const options = hasBoardElsewhere ? [...moveOptions, DELETE_CONTENTS_OPTION] : moveOptions;
  const [moveToAreaId, setMoveToAreaId] = useSheetDraft(visible, moveOptions[0]?.value ?? null);
  const contents = formatCounts({ board: boardCount, task: taskCount, goal: goalCount });
  const formatConfirmLabel = moveToAreaId ? TEXT.moveAndDelete : TEXT.deleteWithBoards;
  const hasBoards = boardCount > 0;

  function deleteArea(): void {
    const fields = moveToAreaId ? { moveToAreaId } : {};
    if (!submitEdit({ type: 'deleteArea', id: area.id, fields })) return;
    showNotice({ text: TEXT.deleted });
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={TEXT.deleteTitle}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={hasBoards ? formatConfirmLabel(boardCount) : TEXT.delete}
          onPress={deleteArea}
        />
      }
    >
      <AppText color="textMuted">
        {hasBoards ? TEXT.deleteQuestion(area.name, contents) : TEXT.deleteEmptyText(area.name)}
      </AppText>
      {hasBoards && (
        <View role="radiogroup">
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              option={option}
              selected={option.value === moveToAreaId}
              onPress={() => setMoveToAreaId(option.value)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
