import { type Block, type LocalDate, toLocalDate } from '@daylark/core';

export const HOME_PATH = '';

export function getPlanPath(date: LocalDate): string {
  return `plan?date=${date}`;
}

export function getCalendarPath(date: LocalDate): string {
  return `calendar?date=${date}`;
}

export function getTaskPath(taskId: string): string {
  return `task?taskId=${taskId}`;
}

/** The block's task or goal, or its day once that is deleted. */
export function getBlockPath({ taskId, goalId, start }: Block, timeZone: string): string {
  if (taskId) return getTaskPath(taskId);
  if (goalId) return `goal-progress?goalId=${goalId}`;
  return getCalendarPath(toLocalDate(Date.parse(start), timeZone));
}
