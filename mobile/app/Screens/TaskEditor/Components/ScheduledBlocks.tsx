import { Banner } from '@Components/Banner';
import { TASK_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { filterRecords, toInterval } from '@daylark/core';
import { useSetBlockStatus } from '@Features/Events/useSetBlockStatus';
import { formatSlot } from '@Features/Planning/formatSlot';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactNode, useMemo } from 'react';

/** The task's approved blocks, each with an action that frees its time. */
export function ScheduledBlocks({ taskId }: { taskId: string }): ReactNode {
  const user = useUser();
  const today = useToday();
  const setBlockStatus = useSetBlockStatus();
  const table = useRecordTable('block');
  const blocks = useMemo(
    () =>
      filterRecords(table, (block) => block.taskId === taskId && block.status === 'approved').sort(
        (first, second) => Date.parse(first.start) - Date.parse(second.start),
      ),
    [table, taskId],
  );

  return blocks.map((block) => (
    <Banner
      key={block.id}
      tone="success"
      icon="calendar-check-outline"
      text={formatSlot(toInterval(block), today, user)}
      actionLabel={TEXT.unschedule}
      onAction={() => setBlockStatus(block, 'dismissed', TEXT.unscheduled)}
    />
  ));
}
