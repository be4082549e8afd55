import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { ItemCard } from '@Components/ItemCard';
import { Sheet } from '@Components/Sheet';
import { SCHEDULING_TEXT as TEXT } from '@Constants/Text/scheduling';
import {
  DEFAULT_TASK_ESTIMATE_MIN,
  type Edit,
  formatDuration,
  proposeTaskSlots,
  type Task,
  TASK_SEARCH_DAY_COUNT,
} from '@daylark/core';
import { useAreaStyle } from '@Features/Life/hooks/useAreaStyle';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { showNotice } from '@Utils/showNotice';
import { type ReactElement, useMemo } from 'react';

import { createScheduleEdit } from './createScheduleEdit';
import { formatSlot } from './formatSlot';
import { TaskSlotPicker } from './TaskSlotPicker';

type ScheduleTaskSheetProps = {
  task: Pick<Task, 'id' | 'title' | 'boardId' | 'due' | 'estimateMin'> | null;
  visible: boolean;
  onClose: () => void;
  /** Replaces `useSubmitEdit`, so that an editor can save `task` in the same step. */
  onSubmit?: (edit: Edit) => boolean;
};

export function ScheduleTaskSheet({
  task,
  visible,
  onClose,
  onSubmit,
}: ScheduleTaskSheetProps): ReactElement {
  const records = useRecords();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const submitEdit = useSubmitEdit();
  const areaStyle = useAreaStyle(task);
  const [selectedStart, setSelectedStart] = useSheetDraft<number | null>(visible, null);
  const slots = useMemo(
    () => (visible && task ? proposeTaskSlots(records, { task, now }) : []),
    [visible, records, task, now],
  );
  const slot = slots.find(({ start }) => start === selectedStart) ?? slots[0];
  const duration = formatDuration(task?.estimateMin ?? DEFAULT_TASK_ESTIMATE_MIN);
  const sheetProps = { visible: visible && task !== null, onClose, title: TEXT.scheduleIt };

  if (!task || !slot) {
    return (
      <Sheet
        {...sheetProps}
        footer={<Button variant="secondary" label={TEXT.ok} onPress={onClose} />}
      >
        <EmptyState
          compact
          pose="sleeping"
          title={TEXT.noFreeTime}
          text={TEXT.noTaskSlot(duration, TASK_SEARCH_DAY_COUNT)}
        />
      </Sheet>
    );
  }

  const slotText = formatSlot(slot, today, user);
  const caption = slot === slots[0] ? `${duration} · ${TEXT.earliestSlot}` : duration;

  const confirmSlot = (): void => {
    if (!(onSubmit ?? submitEdit)(createScheduleEdit({ taskId: task.id }, [slot]))) return;
    showNotice({ text: TEXT.scheduled(slotText) });
    onClose();
  };

  return (
    <Sheet {...sheetProps} footer={<Button label={TEXT.confirmSlot} onPress={confirmSlot} />}>
      <ItemCard
        dashed
        {...areaStyle}
        title={task.title}
        subtitle={slotText}
        caption={task.estimateMin === null ? TEXT.assumedEstimate(duration) : caption}
      />
      <TaskSlotPicker
        slots={slots}
        selectedSlot={slot}
        today={today}
        timeFormat={user}
        onSelect={({ start }) => setSelectedStart(start)}
      />
    </Sheet>
  );
}
