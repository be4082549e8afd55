import {
  addDays,
  compareByCreation,
  createDueByPredicate,
  filterRecords,
  getUser,
  sortByDue,
  type Task,
  type TimeSpec,
} from '@daylark/core';

import {
  listKeywords,
  selectBestMatches,
  type TitleMatches,
} from '../../../language/text/matchTitle.ts';
import { getToday } from './formatTimes.ts';
import type { ResolutionContext } from './resolution.ts';

/** Open tasks that are due on the dates in `when`. A period that includes today includes overdue ones. */
export function listDueTasks({ date, lastDate }: TimeSpec, context: ResolutionContext): Task[] {
  const user = getUser(context.records);
  let tasks = filterRecords(context.records.task, ({ status }) => status !== 'done');
  if (date) tasks = tasks.filter(createDueByPredicate(lastDate ?? date, user));
  if (date && date > getToday(context)) {
    const isDueEarlier = createDueByPredicate(addDays(date, -1), user);
    tasks = tasks.filter((task) => !isDueEarlier(task));
  }
  return sortByDue(tasks.sort(compareByCreation), user.timeZone);
}

/** The open tasks, due at `when`, whose titles match `description` best, in order of due date. */
export function searchTasks(
  context: ResolutionContext,
  description: string,
  when: TimeSpec = {},
): TitleMatches<Task> {
  const keywords = listKeywords(description);
  return selectBestMatches(keywords, keywords.length > 0 ? listDueTasks(when, context) : []);
}
