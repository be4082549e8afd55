import { ItemCard } from '@Components/ItemCard';
import { DRAFT_TEXT } from '@Constants/Text/assistant';
import { formatDuration, type TaskPayload } from '@daylark/core';
import { useRepeatText } from '@Features/Repeats/useRepeatText';
import { formatDue } from '@Features/Tasks/formatDue';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { ACTION_STYLES } from './actionStyles';

export function TaskDraftCard({ task }: { task: TaskPayload }): ReactElement {
  const user = useUser();
  const today = useToday();
  const dueText = task.due ? DRAFT_TEXT.due(formatDue(task.due, today, user)) : DRAFT_TEXT.noDue;
  const repeatText = useRepeatText(task.recurrence, task.due);
  const details = [dueText, task.estimateMin && formatDuration(task.estimateMin), repeatText];
  return (
    <ItemCard
      dashed
      {...ACTION_STYLES.createTask}
      title={task.title}
      subtitle={details.filter(Boolean).join(' · ')}
      caption={DRAFT_TEXT.board(task.boardName)}
    />
  );
}
