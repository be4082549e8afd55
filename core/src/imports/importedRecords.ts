import { getDueDate } from '../planning/dueDates.ts';
import type { Task } from '../schemas/entities/life.ts';
import { INPUT_LIMITS } from '../schemas/limits.ts';
import { truncateText } from '../text/index.ts';
import {
  addDays,
  type Interval,
  type LocalDate,
  MINUTE_MS,
  toEpoch,
  toInstant,
} from '../time/index.ts';
import type { ImportItemFields } from './confirmation.ts';
import type { ExtractedItem, ImportItemType } from './importJob.ts';

/** Null for an item that the user added. */
type ItemSource = Pick<ExtractedItem, 'type' | 'isEvent' | 'durationMin'> | null;

const START_LEAD_DAYS = 7;
const DEFAULT_EVENT_MIN = 60;
const DEFAULT_TEST_MINS: Partial<Record<ImportItemType, number>> = { exam: 120, quiz: 30 };
const PREPARATION_TITLE = /^(?:study|revise|prepare) for /i;

function isTestType(type: ImportItemType): boolean {
  return type in DEFAULT_TEST_MINS;
}

/** The document decides, unless the user chose the item's type. */
export function isEventItem(type: ImportItemType, source: ItemSource): boolean {
  return type === source?.type ? source.isEvent : isTestType(type);
}

/** The printed length, or else the usual one for `type`. */
export function getEventDurationMin(type: ImportItemType, source: ItemSource): number {
  return source?.durationMin ?? DEFAULT_TEST_MINS[type] ?? DEFAULT_EVENT_MIN;
}

/** `eventMin` until the user sets it. */
export function getDefaultEventMin(
  { type, time }: Pick<ImportItemFields, 'type' | 'time'>,
  source: ItemSource,
): number | null {
  return time && isEventItem(type, source) ? getEventDurationMin(type, source) : null;
}

/** An event's task is the preparation for it, so that its blocks do not read as the event. */
export function getImportedTaskTitle(
  item: Pick<ImportItemFields, 'title' | 'type' | 'eventMin'>,
  source: ItemSource,
): string {
  const { title, type } = item;
  if (!isPreparationItem(item, source) || PREPARATION_TITLE.test(title)) return title;
  const prefix = isTestType(type) ? 'Study for' : 'Prepare for';
  return truncateText(`${prefix} ${title}`, INPUT_LIMITS.titleLength);
}

/** Whether the item's task prepares for an event, which gives it a hard deadline. */
export function isPreparationItem(
  item: Pick<ImportItemFields, 'title' | 'type' | 'eventMin'>,
  source: ItemSource,
): boolean {
  return (
    item.eventMin !== null || isEventItem(item.type, source) || PREPARATION_TITLE.test(item.title)
  );
}

/** Keeps a whole term's work out of today's plan. */
function getImportedStartDate(dueDate: LocalDate): LocalDate {
  return addDays(dueDate, -START_LEAD_DAYS);
}

/** The start date once `due` changes: one that an import derived follows it, and any other stays. */
export function getFollowingStartDate(
  task: Pick<Task, 'due' | 'startDate' | 'sourceImportId'>,
  due: Task['due'],
  timeZone: string,
): Task['startDate'] {
  const deriveStartDate = (value: Task['due']): Task['startDate'] =>
    value && getImportedStartDate(getDueDate(value, timeZone));
  const isDerived = task.sourceImportId && task.startDate === deriveStartDate(task.due);
  return isDerived ? deriveStartDate(due) : task.startDate;
}

/** A time without a date is ignored. */
export function getImportedTaskDates(
  { date, time }: Pick<ImportItemFields, 'date' | 'time'>,
  timeZone: string,
): Pick<Task, 'due' | 'startDate'> {
  if (!date) return { due: null, startDate: null };
  return {
    due: time ? toInstant(toEpoch(date, time, timeZone)) : date,
    startDate: getImportedStartDate(date),
  };
}

/** Null for an item that adds no event. */
export function getImportedEventInterval(
  { date, time, eventMin }: Pick<ImportItemFields, 'date' | 'time' | 'eventMin'>,
  timeZone: string,
): Interval | null {
  if (!date || !time || eventMin === null) return null;
  const start = toEpoch(date, time, timeZone);
  return { start, end: start + eventMin * MINUTE_MS };
}
