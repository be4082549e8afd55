import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Sheet } from '@Components/Sheet';
import { SCHEDULING_TEXT as TEXT } from '@Constants/Text/scheduling';
import {
  DEFAULT_TASK_ESTIMATE_MIN,
  type Edit,
  formatDuration,
  getTaskProgress,
  INPUT_LIMITS,
  type Interval,
  isTaskSplittable,
  MAX_SESSION_MIN,
  proposeTaskSessions,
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
import { type ReactElement, useMemo, useState } from 'react';

import { createScheduleEdit } from './createScheduleEdit';
import { DaysOffChip } from './DaysOffChip';
import { formatSlot } from './formatSlot';
import { TaskSessionsSheet } from './TaskSessionsSheet';
import { TaskSlotPicker } from './TaskSlotPicker';

type ScheduleTaskSheetProps = {
  task: Task | null;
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
  const [includesDaysOff, setIncludesDaysOff] = useSheetDraft(visible, false);
  const progress = task && getTaskProgress(records, { ...task, status: 'todo' }, now);
  const doneMin = progress?.doneMin ?? 0;
  const estimateMin = task?.estimateMin ?? 0;
  const unfinishedMin = estimateMin > doneMin ? estimateMin - doneMin : DEFAULT_TASK_ESTIMATE_MIN;
  const { slots, sessions } = useMemo(() => {
    if (!visible || !task) return { slots: [], sessions: [] };
    const isSplittable = isTaskSplittable(task);
    const wholeSlots =
      isSplittable && unfinishedMin > MAX_SESSION_MIN
        ? []
        : proposeTaskSlots(records, {
            task: { ...task, estimateMin: unfinishedMin },
            now,
            includesDaysOff,
          });
    if (!isSplittable || wholeSlots[0]?.isAfterDue === false)
      return { slots: wholeSlots, sessions: [] };
    const parts = proposeTaskSessions(records, {
      task: { ...task, status: 'todo' },
      now,
      includesDaysOff,
    });
    // A late task stays whole unless splitting it meets the due time.
    const isSplit = wholeSlots.length === 0 || parts.every(({ isAfterDue }) => !isAfterDue);
    return {
      slots: wholeSlots,
      sessions: isSplit ? parts.slice(0, INPUT_LIMITS.blocksPerRequest) : [],
    };
  }, [visible, records, task, unfinishedMin, now, includesDaysOff]);
  const slot = slots.find(({ start }) => start === selectedStart) ?? slots[0];
  const duration = formatDuration(unfinishedMin);
  const sheetProps = { visible: visible && task !== null, onClose, title: TEXT.scheduleIt };
  const daysOffChip = <DaysOffChip value={includesDaysOff} onChange={setIncludesDaysOff} />;

  function confirmSlots(intervals: Interval[], text: string): void {
    if (!task || !(onSubmit ?? submitEdit)(createScheduleEdit({ taskId: task.id }, intervals)))
      return;
    showNotice({ text });
    onClose();
  }

  // It stays mounted while it closes, since `sessions` is empty from then on.
  const [isSplit, setIsSplit] = useState(false);
  if (visible && isSplit !== sessions.length > 0) setIsSplit(!isSplit);
  if (task && isSplit) {
    return (
      <TaskSessionsSheet
        task={task}
        sessions={sessions}
        unfinishedMin={unfinishedMin}
        visible={visible}
        onClose={onClose}
        onConfirm={confirmSlots}
      >
        {daysOffChip}
      </TaskSessionsSheet>
    );
  }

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
        {daysOffChip}
      </Sheet>
    );
  }

  const slotText = formatSlot(slot, today, user);
  const caption = slot === slots[0] ? `${duration} · ${TEXT.earliestSlot}` : duration;

  const confirmSlot = (): void => confirmSlots([slot], TEXT.scheduled(slotText));

  return (
    <Sheet {...sheetProps} footer={<Button label={TEXT.confirmSlot} onPress={confirmSlot} />}>
      <TaskSlotPicker
        {...areaStyle}
        title={task.title}
        caption={task.estimateMin === null ? TEXT.assumedEstimate(duration) : caption}
        slots={slots}
        selectedSlot={slot}
        onSelect={setSelectedStart}
      />
      {daysOffChip}
    </Sheet>
  );
}
