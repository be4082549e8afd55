import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { BOARD_TEXT } from '@Constants/Text/boards';
import { useScreenRecord } from '@Features/Life/hooks/useScreenRecord';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { BoardColumns } from './Components/BoardColumns';

export function BoardScreen({ route }: ScreenProps<'Board'>): ReactElement {
  const board = useScreenRecord('board', route.params?.boardId);
  if (!board) return <MissingRecordScreen title={BOARD_TEXT.title} />;
  return <BoardColumns key={board.id} board={board} />;
}
