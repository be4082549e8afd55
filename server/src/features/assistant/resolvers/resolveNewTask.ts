import {
  getDefaultBoard,
  getDueTime,
  getUser,
  INPUT_LIMITS,
  MINUTE_MS,
  resolveDayPartDate,
  resolveStart,
  toInstant,
} from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { TEXT } from '../text.ts';
import type { Resolution, ResolutionContext } from './resolution.ts';
import { createTitleQuestion } from './resolveNewEvent.ts';

export function resolveNewTask(
  { title, when, recurrence, isBulk }: Interpretation,
  { records, now }: ResolutionContext,
): Resolution {
  const { timeZone } = getUser(records);
  const board = getDefaultBoard(records);
  const date = when.lastDate ?? when.date;
  const due = when.time
    ? toInstant(resolveStart(when.time, { ...when, date }, { now, timeZone, title }))
    : (date ?? (when.dayPart ? resolveDayPartDate(when.dayPart, { now, timeZone }) : null));
  const { durationMin = null } = when;
  const isEstimateTooLong = durationMin !== null && durationMin > INPUT_LIMITS.estimateMin.max;

  const notices: string[] = [];
  if (due && getDueTime(due, timeZone) + MINUTE_MS <= now) notices.push(TEXT.pastTime);
  if (isEstimateTooLong) notices.push(TEXT.estimateTooLong);
  if (recurrence) notices.push(TEXT.repeatingTask(recurrence));
  else if (isBulk) notices.push(TEXT.severalTimes);
  return {
    actionType: 'createTask',
    payload: {
      ...(title && { title }),
      due,
      estimateMin: isEstimateTooLong ? null : durationMin,
      boardId: board.id,
      boardName: board.name,
    },
    question: title ? undefined : createTitleQuestion(TEXT.askTaskTitle, TEXT.taskTitles),
    notices,
  };
}
