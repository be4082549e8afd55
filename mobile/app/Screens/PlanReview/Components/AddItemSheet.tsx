import { Button } from '@Components/Button';
import { OptionRow } from '@Components/OptionRow';
import { Sheet } from '@Components/Sheet';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import { formatDuration } from '@daylark/core';
import { getBlockAppearance } from '@Features/Planning/getBlockAppearance';
import { formatDue } from '@Features/Tasks/formatDue';
import { useNow } from '@Hooks/useNow';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getUnplannedMin, type UnplannedEntry } from '../buildPlanView';
import type { PlanReview } from '../hooks/usePlanReview';

const PAGE_SIZE = 12;

type AddItemSheetProps = {
  visible: boolean;
  review: PlanReview;
  onClose: () => void;
  onNewTask: () => void;
};

export function AddItemSheet({
  visible,
  review,
  onClose,
  onNewTask,
}: AddItemSheetProps): ReactElement {
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useSheetDraft(visible, PAGE_SIZE);
  const records = review.plannedRecords;
  const entries = visible
    ? [...review.namedEntries, ...review.backlogEntries].filter(({ cause }) => cause !== 'expired')
    : [];

  function renderEntry(entry: UnplannedEntry): ReactElement {
    const { type, record } = entry;
    const { title, icon, color } = getBlockAppearance(
      records,
      type === 'task' ? { taskId: record.id } : { goalId: record.id },
    );
    const due = type === 'task' && record.due;
    const durationMin = getUnplannedMin(records, entry, now);
    return (
      <OptionRow
        key={record.id}
        option={{
          label: title,
          icon,
          color,
          subtitle: due ? TASKS_TEXT.due(formatDue(due, today, user)) : undefined,
          detail: durationMin > 0 ? formatDuration(durationMin) : undefined,
        }}
        onPress={() => {
          onClose();
          review.addSubject(entry);
        }}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      title={PLAN_TEXT.add.title}
      onClose={onClose}
      footer={
        <Button variant="secondary" icon="plus" label={PLAN_TEXT.add.newTask} onPress={onNewTask} />
      }
    >
      <View>{entries.slice(0, visibleCount).map(renderEntry)}</View>
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={PLAN_TEXT.unplanned.showMore}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
