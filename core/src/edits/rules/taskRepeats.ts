import { getUser } from '../../records/index.ts';
import {
  findRuleDate,
  getNextTaskId,
  getRulePattern,
  listComingOccurrences,
  resolveRuleCount,
  toLocalStart,
} from '../../repeats/index.ts';
import type { Task } from '../../schemas/index.ts';
import { toLocalDate } from '../../time/index.ts';
import type { EditContext } from '../editContext.ts';
import { listSubjectBlocks } from './blocks.ts';
import { deleteTasks } from './cascades.ts';

/** A repeat counts from a due date, and keeps the zone in which either was last set. */
function anchorRepeat(context: EditContext, task: Task, previous: Task | undefined): Task {
  const { id, recurrence } = task;
  if (!recurrence) return context.updateRecord('task', id, { recurrenceTimeZone: null });
  if (recurrence === previous?.recurrence && task.due === previous.due) return task;
  const { timeZone } = getUser(context.initialRecords);
  const today = toLocalDate(context.now, timeZone);
  const due = task.due ?? findRuleDate(getRulePattern(recurrence), today) ?? today;
  return context.updateRecord('task', id, {
    due,
    recurrence: resolveRuleCount(recurrence, toLocalStart(due, timeZone)),
    recurrenceTimeZone: timeZone,
  });
}

function insertNextTask(context: EditContext, task: Task): void {
  const { timeZone } = getUser(context.initialRecords);
  const [next] = listComingOccurrences(task, { now: context.now, timeZone });
  if (!next || context.findRecord('task', next.id)) return;
  context.putRecord('task', {
    ...task,
    ...next,
    status: 'todo',
    sourceImportId: null,
    eventId: null,
    createdAt: context.nowInstant,
    completedAt: null,
  });
}

/** A next occurrence that holds the user's work stays, and carries the repeat alone. */
function removeNextTask(context: EditContext, task: Task): void {
  const next = context.findRecord('task', getNextTaskId(task.id));
  if (!next) return;
  const hasWork =
    next.status === 'done' ||
    next.title !== task.title ||
    next.notes !== task.notes ||
    listSubjectBlocks(context, 'taskId', next.id).some(({ status }) => status === 'completed');
  if (!hasWork) return deleteTasks(context, [next]);
  context.updateRecord('task', task.id, { recurrence: null, recurrenceTimeZone: null });
}

/** Runs after every rule, since a task also finishes and reopens through its blocks. */
export function syncRepeatingTasks(context: EditContext): void {
  for (const changedTask of context.listWrittenRecords('task')) {
    const previous = context.initialRecords.task.get(changedTask.id);
    if (!changedTask.recurrence && !previous?.recurrence) continue;
    const task = anchorRepeat(context, changedTask, previous);
    const isDone = task.status === 'done';
    if (isDone === (previous?.status === 'done')) continue;
    if (isDone) insertNextTask(context, task);
    else if (previous) removeNextTask(context, previous);
  }
}
