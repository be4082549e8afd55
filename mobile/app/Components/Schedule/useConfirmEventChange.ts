import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import type { CalendarEvent } from '@daylark/core';
import { useConfirm } from '@Hooks/useConfirm';

type ConfirmEventChange = (event: CalendarEvent, changeText?: string) => Promise<boolean>;

const TEXT = SCHEDULE_TEXT.attendees;

/** Asks before a change that notifies attendees. Resolves to true at once for any other event. */
export function useConfirmEventChange(): ConfirmEventChange {
  const confirm = useConfirm();
  return async ({ hasAttendees, isRecurring, title }, changeText) => {
    if (!hasAttendees) return true;
    const sentences = [
      changeText,
      TEXT.changeText(title),
      isRecurring && SCHEDULE_TEXT.recurring.change,
    ];
    return confirm({
      title: TEXT.changeTitle,
      text: sentences.filter(Boolean).join(' '),
      confirmLabel: TEXT.confirmChange,
    });
  };
}
