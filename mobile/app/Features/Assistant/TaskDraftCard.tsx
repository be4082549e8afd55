import { ItemCard } from '@Components/ItemCard';
import { DRAFT_TEXT } from '@Constants/Text/assistant';
import { formatDuration, type TaskPayload } from '@daylark/core';
import { formatDue } from '@Features/Tasks/formatDue';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { ACTION_STYLES } from './actionStyles';

export function TaskDraftCard({ task }: { task: TaskPayload }): ReactElement {
  const user = useUser();
  const today = useToday();
  const dueText = task.due ? DRAFT_TEXT.due(formatDue(task.due, today, user)) : DRAFT_TEXT.noDue;
  return (
    <ItemCard
      dashed
      {...ACTION_STYLES.createTask}
      title={task.title}
      subtitle={task.estimateMin ? `${dueText} · ${formatDuration(task.estimateMin)}` : dueText}
      caption={DRAFT_TEXT.board(task.boardName)}
    />
  );
}
