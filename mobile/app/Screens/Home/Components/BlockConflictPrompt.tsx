import { Button } from '@Components/Button';
import { formatItemTime } from '@Components/Schedule/formatScheduleItem';
import { formatSlot } from '@Components/Scheduling/formatSlot';
import { ScheduleTaskSheet } from '@Components/Scheduling/ScheduleTaskSheet';
import { PLAN_TEXT } from '@Constants/Text/plan';
import type { ScheduleItem } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';

import { useBlockConflict } from '../hooks/useBlockConflict';
import { PromptCard } from './PromptCard';

const TEXT = PLAN_TEXT.conflict;

export function BlockConflictPrompt(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const today = useToday();
  const tasks = useRecordTable('task');
  const conflict = useBlockConflict();
  const [openTaskId, setOpenTaskId] = useState<string | null>(null);
  const openTask = (openTaskId && tasks.get(openTaskId)) || null;

  function startMove({ block, event }: ScheduleItem): void {
    if (block?.taskId) setOpenTaskId(block.taskId);
    else if (event) navigation.navigate('EventEditor', { eventId: event.id });
    else if (block?.goalId) navigation.navigate('Goal', { goalId: block.goalId });
  }

  return (
    <>
      {conflict && (
        <PromptCard
          color="warning"
          icon="calendar-alert"
          title={conflict.blockItem.title}
          subtitle={formatSlot(conflict.blockItem, today, user)}
          caption={TEXT.detail(conflict.eventItem.title, formatItemTime(conflict.eventItem, user))}
        >
          <Button
            size="small"
            variant="secondary"
            label={TEXT.keep}
            onPress={conflict.dismissConflict}
          />
          <Button
            size="small"
            icon="calendar-arrow-right"
            label={TEXT.move}
            onPress={() => startMove(conflict.blockItem)}
          />
        </PromptCard>
      )}
      <ScheduleTaskSheet
        task={openTask}
        visible={openTask !== null}
        onClose={() => setOpenTaskId(null)}
      />
    </>
  );
}
