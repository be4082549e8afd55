import { TASKS_TEXT } from '@Constants/Text/tasks';
import { type Block, getSessionPosition, type RecordSet } from '@daylark/core';

/** `Session 2 of 4 · 3h left after this`; null unless the block's task takes several sessions. */
export function formatSessionProgress(records: RecordSet, block: Block): string | null {
  const position = getSessionPosition(records, block);
  if (!position) return null;
  const sessionText = TASKS_TEXT.session(position);
  if (position.minutesAfter === 0) return sessionText;
  return `${sessionText} · ${TASKS_TEXT.leftAfter(position.minutesAfter)}`;
}
