import { useConfirmDeletion } from '@Components/Editor/useConfirmDeletion';
import { BOARD_TEXT as TEXT } from '@Constants/Text/boards';
import { LIFE_TEXT } from '@Constants/Text/life';
import { SEARCH_TEXT } from '@Constants/Text/search';
import { type Board, countBoardContents } from '@daylark/core';
import { ActionMenu } from '@Features/Life/ActionMenu';
import { BoardFormSheet } from '@Features/Life/BoardFormSheet';
import { formatCounts } from '@Features/Life/formatLife';
import { useRecords } from '@Hooks/useRecords';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { showNotice } from '@Utils/showNotice';
import { type ReactElement, useState } from 'react';

export function BoardMenu({ board }: { board: Board }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const records = useRecords();
  const confirmDeletion = useConfirmDeletion();
  const [isEditing, setIsEditing] = useState(false);

  function deleteBoard(): void {
    if (records.board.size === 1) return showNotice({ text: TEXT.onlyBoard, tone: 'info' });
    const { taskCount, goalCount } = countBoardContents(records, [board]);
    const contents = formatCounts({ task: taskCount, goal: goalCount });
    void confirmDeletion({
      edit: { type: 'deleteBoard', id: board.id, fields: {} },
      title: TEXT.deleteTitle,
      text: contents ? TEXT.deleteText(board.name, contents) : TEXT.deleteEmptyText(board.name),
      deletedText: TEXT.deleted,
    });
  }

  return (
    <>
      <ActionMenu
        label={TEXT.options}
        actions={[
          {
            label: LIFE_TEXT.addGoal,
            subtitle: LIFE_TEXT.addGoalHint,
            icon: 'flag-outline',
            onPress: () =>
              navigation.navigate('GoalEditor', { initialFields: { boardId: board.id } }),
          },
          {
            label: TEXT.editTitle,
            subtitle: TEXT.editHint,
            icon: 'pencil-outline',
            onPress: () => setIsEditing(true),
          },
          {
            label: TEXT.openArea,
            subtitle: TEXT.openAreaHint,
            icon: 'view-grid-outline',
            onPress: () => navigation.popTo('Area', { areaId: board.areaId }),
          },
          {
            label: SEARCH_TEXT.label,
            icon: 'magnify',
            onPress: () => navigation.navigate('Search'),
          },
          { label: TEXT.delete, icon: 'trash-can-outline', color: 'error', onPress: deleteBoard },
        ]}
      />
      <BoardFormSheet
        areaId={board.areaId}
        board={board}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
