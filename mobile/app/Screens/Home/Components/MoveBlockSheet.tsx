import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Sheet } from '@Components/Sheet';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { SCHEDULING_TEXT } from '@Constants/Text/scheduling';
import {
  formatDuration,
  getDurationMin,
  proposeBlockSlots,
  type ScheduleItem,
  type TaskSlot,
} from '@daylark/core';
import { useMoveItem } from '@Features/Events/useMoveItem';
import { DaysOffChip } from '@Features/Planning/DaysOffChip';
import { formatSlot } from '@Features/Planning/formatSlot';
import { getBlockAppearance } from '@Features/Planning/getBlockAppearance';
import { TaskSlotPicker } from '@Features/Planning/TaskSlotPicker';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useMemo } from 'react';

const TEXT = PLAN_TEXT.conflict;

type MoveBlockSheetProps = {
  /** An approved block with its event; null closes the sheet. */
  item: ScheduleItem | null;
  onClose: () => void;
};

/** A slot that meets the due time takes precedence over any that does not. */
function findNearestSlot(slots: readonly TaskSlot[], time: number): TaskSlot | undefined {
  const getDistance = ({ start }: TaskSlot): number => Math.abs(start - time);
  return [...slots].sort(
    (first, second) =>
      Number(first.isAfterDue) - Number(second.isAfterDue) ||
      getDistance(first) - getDistance(second),
  )[0];
}

export function MoveBlockSheet({ item, onClose }: MoveBlockSheetProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const records = useRecords();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const { moveItem } = useMoveItem();
  const block = item?.block ?? null;
  const sheetProps = { visible: block !== null, onClose, title: TEXT.moveTitle };
  const [selectedStart, setSelectedStart] = useSheetDraft<number | null>(sheetProps.visible, null);
  const [includesDaysOff, setIncludesDaysOff] = useSheetDraft(sheetProps.visible, false);
  const slots = useMemo(
    () => (block ? proposeBlockSlots(records, { block, now, includesDaysOff }) : []),
    [records, block, now, includesDaysOff],
  );
  const slot =
    slots.find(({ start }) => start === selectedStart) ??
    (item && findNearestSlot(slots, item.start));
  // A goal's windows already apply to every day.
  const hasWindows = Boolean(
    !block?.taskId && records.goal.get(block?.goalId ?? '')?.windows.length,
  );
  const daysOffChip = !hasWindows && (
    <DaysOffChip value={includesDaysOff} onChange={setIncludesDaysOff} />
  );

  if (!item || !block || !slot) {
    const openEditor = (): void => navigation.navigate('EventEditor', { eventId: item?.id });
    return (
      <Sheet {...sheetProps} footer={<Button label={TEXT.pickTime} onPress={openEditor} />}>
        {item && (
          <EmptyState
            compact
            pose="sleeping"
            title={SCHEDULING_TEXT.noFreeTime}
            text={TEXT.noSlot(formatDuration(getDurationMin(item)))}
          />
        )}
        {daysOffChip}
      </Sheet>
    );
  }

  const confirmMove = (): void => {
    onClose();
    void moveItem(item, slot);
  };

  return (
    <Sheet {...sheetProps} footer={<Button label={TEXT.confirmMove} onPress={confirmMove} />}>
      <TaskSlotPicker
        {...getBlockAppearance(records, block)}
        caption={TEXT.previousTime(formatSlot(item, today, user))}
        slots={slots}
        selectedSlot={slot}
        onSelect={setSelectedStart}
      />
      {daysOffChip}
    </Sheet>
  );
}
