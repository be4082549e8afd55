import {
  type AnswerItem,
  formatDuration,
  getDurationMin,
  getItemArea,
  getUser,
  type Interval,
  isTaskOverdue,
  type QueryPayload,
  type ScheduleItem,
  type Task,
  toLocalDate,
} from '@daylark/core';

import { TEXT } from '../text.ts';
import { formatDue, formatItemTime, getToday, toLabel } from './formatTimes.ts';
import type { Resolution, ResolutionContext } from './resolution.ts';

const MAX_ITEM_COUNT = 20;

export type Answer = {
  text: string;
  freeIntervals?: Interval[];
  events?: ScheduleItem[];
  tasks?: Task[];
  notices?: string[];
};

function toFreeTimeItem(context: ResolutionContext, interval: Interval): AnswerItem {
  const title = toLabel(formatItemTime(context, interval));
  const detail = TEXT.freeDetail(formatDuration(getDurationMin(interval)));
  return { kind: 'freeTime', id: String(interval.start), title, detail, color: null };
}

function toEventItem(context: ResolutionContext, item: ScheduleItem): AnswerItem {
  const { id, title, color, block } = item;
  const fields = { title, detail: toLabel(formatItemTime(context, item)), color };
  if (!block) return { kind: 'event', id, ...fields };
  const date = toLocalDate(item.start, getUser(context.records).timeZone);
  const isSession = !block.taskId && date <= getToday(context);
  return { kind: isSession ? 'session' : 'block', id: block.id, ...fields };
}

function toTaskItem(context: ResolutionContext, task: Task): AnswerItem {
  const { records, now } = context;
  const dueDetail = task.due ? TEXT.dueDetail(formatDue(context, task.due)) : TEXT.noDueDate;
  const detail = isTaskOverdue(task, { now, timeZone: getUser(records).timeZone })
    ? TEXT.overdue
    : dueDetail;
  return {
    kind: 'task',
    id: task.id,
    title: task.title,
    detail,
    color: getItemArea(records, task)?.color ?? null,
  };
}

export function toQueryResolution(context: ResolutionContext, answer: Answer): Resolution {
  const { text, freeIntervals = [], events = [], tasks = [], notices = [] } = answer;
  const items = [
    ...freeIntervals.slice(0, MAX_ITEM_COUNT).map((interval) => toFreeTimeItem(context, interval)),
    ...events.slice(0, MAX_ITEM_COUNT).map((item) => toEventItem(context, item)),
    ...tasks.slice(0, MAX_ITEM_COUNT).map((task) => toTaskItem(context, task)),
  ];
  const totalCount = freeIntervals.length + events.length + tasks.length;
  const payload: QueryPayload = { answer: text, items };
  const listNotices =
    totalCount > items.length ? [TEXT.truncatedList(items.length, totalCount)] : [];
  return { actionType: 'query', payload, notices: [...notices, ...listNotices] };
}
