import { type ScheduleItem } from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { listKeywords } from '../../../language/text/matchTitle.ts';
import { TEXT } from '../text.ts';
import type { Answer } from './answerItems.ts';
import { getToday } from './formatTimes.ts';
import type { ResolutionContext } from './resolution.ts';
import { searchEvents } from './searchEvents.ts';
import { listDueTasks, searchTasks } from './searchTasks.ts';

// No action type changes a task, so these answers list the task for the user to change.

function isOpenSession({ block }: ScheduleItem): boolean {
  return Boolean(block && !block.taskId && block.status !== 'completed');
}

function getCompletionText(matchCount: number): string {
  return matchCount === 1 ? TEXT.completeThis : TEXT.completeWhich;
}

/** Lists the open tasks and goal sessions that a report of finished work describes. */
export function answerCompletion(
  { title, when }: Interpretation,
  context: ResolutionContext,
): Answer {
  const date = when.date ?? getToday(context);
  const taskMatches = searchTasks(context, title);
  const eventMatches = searchEvents(context, title, { date });
  const sessions = eventMatches.items.filter(isOpenSession);
  const hasKeywords = listKeywords(title).length > 0;
  const events = eventMatches.isPartial && !taskMatches.isPartial ? [] : sessions;
  const matchCount = hasKeywords ? events.length + taskMatches.items.length : 0;
  if (matchCount > 0) {
    const isPartial = taskMatches.isPartial && (events.length === 0 || eventMatches.isPartial);
    const text = isPartial ? TEXT.completeSimilar : getCompletionText(matchCount);
    return { text, events, tasks: taskMatches.items };
  }

  const tasks = listDueTasks({ date }, context);
  if (events.length + tasks.length === 0) return { text: TEXT.taskNotFound };
  return { text: hasKeywords ? TEXT.askOtherTask : TEXT.completeWhich, events, tasks };
}

/** Whether only the user's tasks can tell if the request is about one of them. */
export function canChangeTask({ actionType, topic, eventId }: Interpretation): boolean {
  if (actionType === 'createTask') return topic === 'completion';
  return (actionType === 'moveEvent' || actionType === 'deleteEvent') && !eventId;
}

/** Undefined unless the request finishes, moves or deletes an existing task. */
export function answerTaskChange(
  interpretation: Interpretation,
  context: ResolutionContext,
): Answer | undefined {
  if (!canChangeTask(interpretation)) return undefined;
  const { actionType, title, topic } = interpretation;
  const { items: tasks, isPartial } = searchTasks(
    context,
    actionType === 'createTask' ? title.replace(/^\S+/, '') : title,
  );
  if (isPartial) return undefined;
  if (actionType === 'createTask') return { text: getCompletionText(tasks.length), tasks };
  // "Move the essay" moves the task's block, but "move the essay deadline" must not.
  // "Delete Essay" is the whole title of the task, and only a part of "Essay workshop".
  const isWholeTitle = (item: { title: string }): boolean =>
    listKeywords(item.title).length <= listKeywords(title).length;
  const eventMatches = searchEvents(context, title, {});
  const describesEvent =
    topic !== 'tasks' &&
    !eventMatches.isPartial &&
    (eventMatches.items.some(isWholeTitle) ||
      !tasks.some(isWholeTitle) ||
      (interpretation.target?.date ?? interpretation.target?.time));
  if (describesEvent) return undefined;
  return { text: actionType === 'moveEvent' ? TEXT.openToMove : TEXT.openToDelete, tasks };
}
