import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { AREA_TEXT as TEXT } from '@Constants/Text/areas';
import type { Area } from '@daylark/core';
import { ActionMenu } from '@Features/Life/ActionMenu';
import { AreaCard } from '@Features/Life/AreaCard';
import { AreaFormSheet } from '@Features/Life/AreaFormSheet';
import { BoardFormSheet } from '@Features/Life/BoardFormSheet';
import { useAreaContents } from '@Features/Life/hooks/useAreaContents';
import { useGoalSummaries } from '@Features/Life/hooks/useGoalSummaries';
import { ReorderSheet } from '@Features/Life/ReorderSheet';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { useRecordTable } from '@Hooks/useRecordTable';
import { showNotice } from '@Utils/showNotice';
import { type ReactElement, useState } from 'react';

import { AreaGoals } from './AreaGoals';
import { AreaSection } from './AreaSection';
import { BOARD_ICON, BoardCard } from './BoardCard';
import { DeleteAreaSheet } from './DeleteAreaSheet';

type SheetName = 'edit' | 'newBoard' | 'reorder' | 'delete';

export function AreaDetails({ area }: { area: Area }): ReactElement {
  const isOnlyArea = useRecordTable('area').size === 1;
  const contents = useAreaContents(area.id, useGoalSummaries());
  const { boards, goals, counts } = contents;
  const [firstBoard] = boards;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const addBoard = (): void => setOpenSheet('newBoard');

  function requestDeletion(): void {
    if (isOnlyArea) showNotice({ text: TEXT.onlyArea, tone: 'info' });
    else setOpenSheet('delete');
  }

  const menu = (
    <ActionMenu
      label={TEXT.options}
      actions={[
        {
          label: TEXT.editTitle,
          subtitle: TEXT.editHint,
          icon: 'pencil-outline',
          onPress: () => setOpenSheet('edit'),
        },
        boards.length > 1 && {
          label: TEXT.reorderBoards,
          icon: 'swap-vertical',
          onPress: () => setOpenSheet('reorder'),
        },
        { label: TEXT.delete, icon: 'trash-can-outline', color: 'error', onPress: requestDeletion },
      ]}
    />
  );

  return (
    <Screen title={TEXT.title} right={menu}>
      <SyncBanner />
      <AreaCard layout="banner" area={area} contents={contents} />
      {firstBoard ? (
        <>
          <AreaSection title={TEXT.boards} addLabel={TEXT.addBoard} onAdd={addBoard}>
            {boards.map((board) => (
              <BoardCard key={board.id} board={board} color={area.color} goalSummaries={goals} />
            ))}
          </AreaSection>
          <AreaGoals summaries={goals} defaultBoardId={firstBoard.id} />
        </>
      ) : (
        <EmptyState
          title={TEXT.noBoardsTitle}
          text={TEXT.noBoardsText}
          actionLabel={TEXT.addBoard}
          onAction={addBoard}
        />
      )}
      <AreaFormSheet area={area} visible={openSheet === 'edit'} onClose={closeSheet} />
      <BoardFormSheet areaId={area.id} visible={openSheet === 'newBoard'} onClose={closeSheet} />
      <ReorderSheet
        visible={openSheet === 'reorder'}
        title={TEXT.reorderBoards}
        editType="updateBoard"
        rows={boards.map((board) => ({ ...board, icon: BOARD_ICON, color: area.color }))}
        onClose={closeSheet}
      />
      <DeleteAreaSheet
        area={area}
        counts={counts}
        visible={openSheet === 'delete'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
