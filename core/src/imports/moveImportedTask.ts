import type { EditContext } from '../edits/editContext.ts';
import { getEventRestriction } from '../edits/rules/eventPermissions.ts';
import { patchEvent } from '../edits/rules/events.ts';
import { moveTaskDue } from '../edits/rules/tasks.ts';
import { getUser } from '../records/index.ts';
import { toEpoch, toInstant, toInstantRange, toWallTime } from '../time/index.ts';
import type { ImportItemFields } from './confirmation.ts';
import { getImportedTaskDates } from './importedRecords.ts';

/**
 * Moves a task to its item's new date, and with it the event that it prepares for. The event keeps
 * its length, and its time of day unless the item has one.
 */
export function moveImportedTask(
  context: EditContext,
  taskId: string,
  item: Pick<ImportItemFields, 'date' | 'time'>,
): void {
  const { timeZone } = getUser(context.initialRecords);
  const task = context.getRecord('task', taskId);
  const event = context.findRecord('event', task.eventId);
  if (!event || event.allDay || !item.date) {
    return moveTaskDue(context, task, getImportedTaskDates(item, timeZone).due);
  }
  const previousStart = Date.parse(event.start);
  const start = toEpoch(item.date, item.time ?? toWallTime(previousStart, timeZone), timeZone);
  moveTaskDue(context, task, toInstant(start));
  if (getEventRestriction(event, context.getRecord('calendar', event.calendarId))) return;
  const end = start + Date.parse(event.end) - previousStart;
  patchEvent(context, event, toInstantRange({ start, end }));
}
