import {
  getDefaultBoard,
  getDueTime,
  getUser,
  INPUT_LIMITS,
  MINUTE_MS,
  resolveDayPartDate,
  resolveStart,
  toInstant,
  toLocalDate,
} from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { TEXT } from '../text.ts';
import type { Resolution, ResolutionContext } from './resolution.ts';
import { createTitleQuestion } from './resolveNewEvent.ts';
import { resolveRepeat } from './resolveRepeat.ts';

export function resolveNewTask(
  { title, when, recurrence: repeatPhrase, isBulk }: Interpretation,
  { records, now }: ResolutionContext,
): Resolution {
  const { timeZone } = getUser(records);
  const board = getDefaultBoard(records);
  const date = when.lastDate ?? when.date;
  const statedDue = when.time
    ? toInstant(resolveStart(when.time, { ...when, date }, { now, timeZone, title }))
    : (date ?? (when.dayPart ? resolveDayPartDate(when.dayPart, { now, timeZone }) : null));
  const due = statedDue ?? (when.repeat ? toLocalDate(now, timeZone) : null);
  const recurrence = resolveRepeat(when, due, timeZone)?.recurrence;
  const { durationMin = null } = when;
  const isEstimateTooLong = durationMin !== null && durationMin > INPUT_LIMITS.estimateMin.max;

  const notices: string[] = [];
  if (due && getDueTime(due, timeZone) + MINUTE_MS <= now) notices.push(TEXT.pastTime);
  if (isEstimateTooLong) notices.push(TEXT.estimateTooLong);
  if (repeatPhrase && !recurrence) notices.push(TEXT.unreadRepeat(repeatPhrase));
  else if (isBulk) notices.push(TEXT.severalTimes);
  return {
    actionType: 'createTask',
    payload: {
      ...(title && { title }),
      due,
      ...(recurrence && { recurrence }),
      estimateMin: isEstimateTooLong ? null : durationMin,
      boardId: board.id,
      boardName: board.name,
    },
    question: title ? undefined : createTitleQuestion(TEXT.askTaskTitle, TEXT.taskTitles),
    notices,
  };
}
