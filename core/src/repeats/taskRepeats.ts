import type { Task } from '../schemas/entities/life.ts';
import { addDays, isDateOnly, toEpochDay } from '../time/dates.ts';
import { toInstant } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { resolveLocalTime, toLocalDate } from '../time/zones.ts';
import { deriveId } from './eventSeries.ts';
import { toLocalStart } from './repeat.ts';
import { getRuleLastDate, getRulePattern, listRuleDatesAfter } from './ruleDates.ts';

/** The fields in which an occurrence differs from the one before it. */
export type TaskOccurrence = { id: string; due: string; startDate: LocalDate };

type OccurrenceOptions = {
  now: number;
  /** The account's zone. */
  timeZone: string;
  /** Without it, only the next occurrence is listed. */
  maxDate?: LocalDate;
};

export function getNextTaskId(id: string): string {
  return deriveId(id, 1);
}

/** The occurrences of `task` that are due after both its own due date and today. */
export function listComingOccurrences(
  task: Task,
  { now, timeZone: accountTimeZone, maxDate }: OccurrenceOptions,
): TaskOccurrence[] {
  const { recurrence: rule, due } = task;
  if (!rule || !due) return [];
  const timeZone = (isDateOnly(due) ? null : task.recurrenceTimeZone) ?? accountTimeZone;
  const start = toLocalStart(due, timeZone);
  const today = toLocalDate(now, timeZone);
  const lastDate = getRuleLastDate(rule, start);
  const afterDate = today > start.firstDate ? today : start.firstDate;
  let previous = { id: task.id, due };
  return listRuleDatesAfter(getRulePattern(rule), start.firstDate, afterDate, maxDate)
    .filter((date) => !lastDate || date <= lastDate)
    .map((date) => {
      const startDate = addDays(toLocalStart(previous.due, accountTimeZone).firstDate, 1);
      previous = {
        id: getNextTaskId(previous.id),
        due: isDateOnly(due)
          ? date
          : toInstant(resolveLocalTime(toEpochDay(date), start.startMin, timeZone)),
      };
      return { ...previous, startDate };
    });
}
