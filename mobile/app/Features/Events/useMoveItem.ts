import { SCHEDULE_TEXT as TEXT } from '@Constants/Text/schedule';
import {
  type CalendarEvent,
  findConflicts,
  type Interval,
  listHolds,
  type ScheduleItem,
  toInstantRange,
} from '@daylark/core';
import { formatSlot } from '@Features/Planning/formatSlot';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { showNotice } from '@Utils/showNotice';

import { getReadOnlyText } from './getReadOnlyText';
import { useConfirmEventChange } from './useConfirmEventChange';

type ItemMover = {
  /** Returns false, after telling the user why, for an item that cannot move. */
  checkMovable: (item: ScheduleItem) => boolean;
  /** Saves the new times, warns about an overlap and offers Undo. */
  moveItem: (item: ScheduleItem, interval: Interval) => Promise<void>;
};

export function useMoveItem(): ItemMover {
  const records = useRecords();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const submitEdit = useSubmitEdit();
  const confirmChange = useConfirmEventChange();

  function checkMovable({ event }: ScheduleItem): boolean {
    const text = event ? getReadOnlyText(event, records.calendar) : TEXT.move.noEvent;
    if (text) showNotice({ text, tone: 'info' });
    return !text;
  }

  async function saveInterval(event: CalendarEvent, interval: Interval): Promise<boolean> {
    const isConfirmed = await confirmChange(event, {
      isMoved: true,
      changeText: TEXT.move.newTime(formatSlot(interval, today, user)),
    });
    return (
      isConfirmed &&
      submitEdit({ type: 'updateEvent', id: event.id, fields: toInstantRange(interval) })
    );
  }

  function getOverlapText(item: ScheduleItem, range: Interval): string | null {
    if (!item.busy) return null;
    const [conflict] = findConflicts(records, range, { ignoredEventId: item.id });
    if (conflict) return TEXT.move.overlap(conflict.title);
    return listHolds(records, { range, now }).length > 0 ? TEXT.move.holdOverlap : null;
  }

  async function moveItem(item: ScheduleItem, interval: Interval): Promise<void> {
    const { event } = item;
    if (!event || !(await saveInterval(event, interval))) return;
    const overlapText = getOverlapText(item, interval);
    const sentences = [
      TEXT.move.moved(formatSlot(interval, today, user)),
      event.isRecurring && TEXT.recurring.change,
      overlapText,
    ];
    showNotice({
      text: sentences.filter(Boolean).join(' '),
      tone: overlapText ? 'warning' : 'success',
      actionLabel: TEXT.undo,
      onAction: () => void saveInterval(event, item),
    });
  }

  return { checkMovable, moveItem };
}
