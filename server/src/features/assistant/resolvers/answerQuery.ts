import {
  type ClockTime,
  formatCount,
  formatDuration,
  formatTime,
  getFinalizedRecords,
  getFreeTimeOnDate,
  getUser,
  getWorkDate,
  inferDayPart,
  isTaskOverdue,
  listOpenTasks,
  listRemainingItems,
  listScheduleItems,
  resolveStart,
  type ScheduleItem,
  type Task,
  type TimeSpec,
  toLocalDate,
} from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { listKeywords } from '../../../language/text/matchTitle.ts';
import { EXAMPLE_REQUESTS, TEXT } from '../text.ts';
import { answerAvailability } from './answerAvailability.ts';
import { type Answer, toQueryResolution } from './answerItems.ts';
import { answerCompletion } from './answerTaskChange.ts';
import { formatDue, formatItemTime, formatPeriod, getToday } from './formatTimes.ts';
import type { Resolution, ResolutionContext } from './resolution.ts';
import { limitPeriod, searchEvents } from './searchEvents.ts';
import { listDueTasks, searchTasks } from './searchTasks.ts';
import { filterByPosition } from './selectEvent.ts';

const listFormat = new Intl.ListFormat('en-GB');

/** `2 events, 1 planned block and 3 tasks`, or `nothing`. */
function formatCounts(items: ScheduleItem[], tasks: Task[]): string {
  const blockCount = items.filter(({ block }) => block).length;
  const counts = [
    [items.length - blockCount, TEXT.nouns.event],
    [blockCount, TEXT.nouns.block],
    [tasks.length, TEXT.nouns.task],
  ] as const;
  const phrases = counts.flatMap(([count, noun]) => (count > 0 ? formatCount(count, noun) : []));
  return listFormat.format(phrases) || TEXT.nothing;
}

function describeTasks(tasks: Task[], period: string): Answer {
  return {
    text: TEXT.agenda(tasks.length > 0 ? formatCounts([], tasks) : TEXT.noTasks, period),
    tasks,
  };
}

function answerTasks(when: TimeSpec, context: ResolutionContext): Answer {
  const period = when.date
    ? TEXT.due(formatPeriod(context, when.date, when.lastDate))
    : TEXT.openTasks;
  return describeTasks(listDueTasks(when, context), period);
}

function answerOverdue(context: ResolutionContext): Answer {
  const userTime = { now: context.now, timeZone: getUser(context.records).timeZone };
  const tasks = listDueTasks({ date: getToday(context) }, context).filter((task) =>
    isTaskOverdue(task, userTime),
  );
  return describeTasks(tasks, TEXT.overdueTasks);
}

function describeScheduleAt(time: number, period: string, { records }: ResolutionContext): Answer {
  const events = listScheduleItems(records, { start: time, end: time + 1 }).filter(
    ({ busy, visible, allDay }) => busy || (visible && !allDay),
  );
  return {
    text: TEXT.agenda(listFormat.format(events.map(({ title }) => title)) || TEXT.nothing, period),
    events,
  };
}

function answerMoment(time: ClockTime, when: TimeSpec, context: ResolutionContext): Answer {
  const user = getUser(context.records);
  const start = resolveStart(time, when, { now: context.now, timeZone: user.timeZone, title: '' });
  return describeScheduleAt(
    start,
    `${formatPeriod(context, toLocalDate(start, user.timeZone))} at ${formatTime(start, user)}`,
    context,
  );
}

/** The lists that Home shows, less the sessions that are done. */
function answerRestOfToday({ records, now }: ResolutionContext): Answer {
  const events = listRemainingItems(records, now).filter(
    ({ block }) => block?.status !== 'completed',
  );
  const tasks = listOpenTasks(getFinalizedRecords(records, now), now);
  const date = getWorkDate(now, getUser(records));
  const { freeMin } = getFreeTimeOnDate(records, { now, date });
  const freeTimeText = freeMin > 0 ? `\n${TEXT.freeToday(formatDuration(freeMin))}` : '';
  return {
    text: TEXT.agenda(formatCounts(events, tasks), TEXT.leftToday) + freeTimeText,
    events,
    tasks,
  };
}

function answerAgenda(when: TimeSpec, context: ResolutionContext): Answer {
  if (when.time && !when.bound && !when.endTime && !when.lastDate)
    return answerMoment(when.time, when, context);
  const { now } = context;
  const today = getToday(context);
  const { date = today, lastDate = date } = when;
  const includesToday = date <= today && lastDate >= today;
  const isWholeDay = !when.time && !when.dayPart;
  if (isWholeDay && lastDate === today) return answerRestOfToday(context);

  const events = searchEvents(context, '', { ...when, date }).items.filter(
    ({ end }) => !includesToday || !isWholeDay || end > now,
  );
  const tasks = isWholeDay ? listDueTasks({ date, lastDate }, context) : [];
  const counts = formatCounts(events, tasks);

  const period = formatPeriod(context, includesToday && isWholeDay ? today : date, lastDate);
  return { text: TEXT.agenda(counts, isWholeDay ? period : TEXT.partOfDay(period)), events, tasks };
}

/** Finds an event, or else a task, by title or position. */
function answerSearch(
  { title, when, position, topic }: Interpretation,
  context: ResolutionContext,
): Answer | undefined {
  const keywords = listKeywords(title);
  const isAboutToday =
    keywords.length === 0 && !when.date && (position === 'first' || position === 'last');
  const { items, isPartial } = searchEvents(
    context,
    title,
    isAboutToday ? { ...when, date: getToday(context) } : when,
  );
  const events = filterByPosition(items, position, context.now);
  const [item] = events;
  if (item && !isPartial) {
    // A block has its task's title, so its time alone would be read as the due date.
    const task = item.block?.taskId ? context.records.task.get(item.block.taskId) : undefined;
    if (task?.due && keywords.length > 0) {
      const dueText = formatDue(context, task.due);
      const text = TEXT.scheduledTask(task.title, dueText, formatItemTime(context, item));
      return { text, events, tasks: [task] };
    }
    const location = item.event?.location ? ` (${item.event.location})` : '';
    return { text: TEXT.eventTime(item.title, formatItemTime(context, item) + location), events };
  }
  const { items: tasks, isPartial: isTaskPartial } = searchTasks(context, title, when);
  const [task] = tasks;
  if (task && !isTaskPartial) {
    return {
      text: TEXT.eventTime(
        task.title,
        task.due ? TEXT.due(formatDue(context, task.due)) : TEXT.undatedTask,
      ),
      tasks,
    };
  }
  return item && (topic === 'event' || (topic === 'agenda' && !when.date))
    ? { text: TEXT.closestMatches, events }
    : undefined;
}

function findAnswer(interpretation: Interpretation, context: ResolutionContext): Answer {
  const { topic, title, when, position } = interpretation;
  if (topic === 'completion') return answerCompletion(interpretation, context);
  if (topic === 'overdue') return answerOverdue(context);
  if (topic === 'current') return describeScheduleAt(context.now, TEXT.rightNow, context);
  if (topic === 'availability')
    return answerAvailability({ ...when, dayPart: when.dayPart ?? inferDayPart(title) }, context);

  const hasKeywords = listKeywords(title).length > 0;
  const asksForUpcoming = topic === 'event' && !when.date && !when.time && !when.dayPart;
  const isSearch = hasKeywords || (topic !== 'tasks' && (position ?? asksForUpcoming));
  const answer = isSearch ? answerSearch(interpretation, context) : undefined;
  if (answer) return answer;
  if (topic === 'tasks') return answerTasks(when, context);

  const period = when.date ? formatPeriod(context, when.date, when.lastDate) : TEXT.upcoming;
  if (topic === 'event' && hasKeywords) return { text: TEXT.noMatch(title, period) };
  if (asksForUpcoming || (position === 'next' && !when.date))
    return { text: TEXT.agenda(TEXT.nothing, TEXT.nextSevenDays) };
  return answerAgenda(limitPeriod(when), context);
}

export function answerQuery(
  interpretation: Interpretation,
  context: ResolutionContext,
): Resolution {
  const { topic } = interpretation;
  if (topic !== 'help' && topic !== 'unsupported')
    return toQueryResolution(context, findAnswer(interpretation, context));
  const items = EXAMPLE_REQUESTS.map((example) => ({
    ...example,
    kind: 'example' as const,
    id: example.title,
    color: null,
  }));
  return { actionType: 'query', payload: { answer: TEXT[topic], items }, message: TEXT[topic] };
}
