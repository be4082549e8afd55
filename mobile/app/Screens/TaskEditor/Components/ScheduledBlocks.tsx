import { Banner } from '@Components/Banner';
import { formatSlot } from '@Components/Scheduling/formatSlot';
import { TASK_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { type BlockStatus, filterRecords, toInterval } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { showNotice } from '@Utils/showNotice';
import { type ReactNode, useMemo } from 'react';

/** The task's approved blocks, each with an action that frees its time. */
export function ScheduledBlocks({ taskId }: { taskId: string }): ReactNode {
  const user = useUser();
  const today = useToday();
  const submitEdit = useSubmitEdit();
  const table = useRecordTable('block');
  const blocks = useMemo(
    () => filterRecords(table, (block) => block.taskId === taskId && block.status === 'approved'),
    [table, taskId],
  );

  function unscheduleBlock(id: string): void {
    const setStatus = (status: BlockStatus): boolean =>
      submitEdit({ type: 'updateBlock', id, fields: { status } });
    if (!setStatus('dismissed')) return;
    showNotice({
      text: TEXT.unscheduled,
      actionLabel: TEXT.undo,
      onAction: () => setStatus('approved'),
    });
  }

  return blocks.map((block) => (
    <Banner
      key={block.id}
      tone="success"
      icon="calendar-check-outline"
      text={formatSlot(toInterval(block), today, user)}
      actionLabel={TEXT.unschedule}
      onAction={() => unscheduleBlock(block.id)}
    />
  ));
}
