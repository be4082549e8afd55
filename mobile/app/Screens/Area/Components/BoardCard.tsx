import { ItemCard } from '@Components/ItemCard';
import { BOARD_TEXT } from '@Constants/Text/boards';
import { type Board, countColumnItems, type GoalSummary, TASK_STATUSES } from '@daylark/core';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { memo, type ReactElement } from 'react';

type BoardCardProps = { board: Board; color: string; goalSummaries: GoalSummary[] };

export const BOARD_ICON = 'view-column-outline';

export const BoardCard = memo(function BoardCard({
  board,
  color,
  goalSummaries,
}: BoardCardProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const counts = countColumnItems({ task: useRecordTable('task') }, goalSummaries, board.id);

  return (
    <ItemCard
      plain
      color={color}
      icon={BOARD_ICON}
      title={board.name}
      caption={TASK_STATUSES.map(
        (column) => `${counts[column]} ${BOARD_TEXT.columnNames[column].toLowerCase()}`,
      ).join(' · ')}
      right={<SyncMarker recordId={board.id} />}
      onPress={() => navigation.navigate('Board', { boardId: board.id })}
    />
  );
});
