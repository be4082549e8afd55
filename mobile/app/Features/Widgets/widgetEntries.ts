import { APP_URL } from '@Constants/links';
import { WIDGETS_TEXT } from '@Constants/Text/widgets';
import {
  addDays,
  DAY_MS,
  formatDate,
  formatTime,
  getNextWorkDate,
  getWorkDate,
  getWorkDay,
  getWorkDayInterval,
  getWorkPeriodOnDate,
  type LocalDate,
  type ScheduleItem,
  type TimelineEntry,
  toLocalDate,
  type User,
  type WidgetEntry,
} from '@daylark/core';

import { getCalendarPath, getPlanPath, HOME_PATH } from './linkPaths';
import { toWidgetColor, toWidgetItem } from './widgetItems';

type Headline = Omit<WidgetEntry, 'start' | keyof NextFields>;
type NextFields = Pick<WidgetEntry, 'nextLabel' | 'nextText' | 'nextItem'>;

/** The user's day as seen from `time`. Days are working days, which may end after midnight. */
type EntryContext = {
  user: User;
  time: number;
  today: LocalDate;
  todayEnd: number;
  /** The items yet to start on each day, in order. */
  todayItems: ScheduleItem[];
  tomorrowItems: ScheduleItem[];
};

function formatEnd({ allDay, start, end }: ScheduleItem, { user, time }: EntryContext): string {
  if (allDay) return WIDGETS_TEXT.allDay;
  const endDate = toLocalDate(end, user.timeZone);
  const needsDate = end - start >= DAY_MS && endDate !== toLocalDate(time, user.timeZone);
  return WIDGETS_TEXT.until(needsDate ? formatDate(endDate, user) : formatTime(end, user));
}

function createBusyHeadline(item: ScheduleItem, context: EntryContext): Headline {
  const currentItem = toWidgetItem(item, context.user, context.time);
  const { title, color, url } = currentItem;
  const detail = formatEnd(item, context);
  return {
    state: 'busy',
    label: WIDGETS_TEXT.now,
    title,
    detail,
    // The time comes first because the system truncates the end of the line.
    inlineText: `${detail} · ${title}`,
    shortText: WIDGETS_TEXT.now,
    color,
    url,
    currentItem,
  };
}

function createFreeHeadline({ user, today, todayItems }: EntryContext): Headline {
  const text = WIDGETS_TEXT.free;
  const [firstItem] = todayItems;
  const title = firstItem ? text.titleUntil(formatTime(firstItem.start, user)) : text.title;
  return {
    state: 'free',
    label: formatDate(today, user),
    title,
    detail: firstItem ? text.remaining(todayItems.length) : text.detail,
    inlineText: firstItem ? title : text.inline,
    shortText: text.short,
    color: toWidgetColor('success'),
    url: APP_URL + (firstItem ? HOME_PATH : getPlanPath(today)),
    currentItem: null,
  };
}

function createDoneHeadline({ user, today, tomorrowItems }: EntryContext): Headline {
  const text = WIDGETS_TEXT.done;
  const tomorrow = addDays(today, 1);
  const hasItems = tomorrowItems.length > 0;
  return {
    state: 'done',
    label: formatDate(today, user),
    title: text.title,
    detail: hasItems ? text.upcoming(tomorrowItems.length) : text.detail,
    inlineText: text.title,
    shortText: text.short,
    color: toWidgetColor('primaryText'),
    url:
      APP_URL + (hasItems ? getCalendarPath(tomorrow) : getPlanPath(getNextWorkDate(today, user))),
    currentItem: null,
  };
}

function createNextFields(item: ScheduleItem | null, context: EntryContext): NextFields {
  if (!item) return { nextLabel: WIDGETS_TEXT.nothingNext, nextText: '', nextItem: null };
  const { user, time, todayEnd } = context;
  const nextItem = toWidgetItem(item, user, time);
  return {
    nextLabel: item.start < todayEnd ? WIDGETS_TEXT.next : WIDGETS_TEXT.tomorrow,
    nextText: item.allDay ? nextItem.title : `${formatTime(item.start, user)} ${nextItem.title}`,
    nextItem,
  };
}

/** Words a timeline entry. `items` are those of the whole timeline, by ascending start. */
export function toWidgetEntry(
  { start: time, currentItem, nextItem }: TimelineEntry<ScheduleItem>,
  items: readonly ScheduleItem[],
  user: User,
): WidgetEntry {
  const period = getWorkPeriodOnDate(getWorkDay(getWorkDate(time, user), user));
  const tomorrow = getWorkDayInterval(addDays(period.date, 1), user);
  const context: EntryContext = {
    user,
    time,
    today: period.date,
    todayEnd: tomorrow.start,
    todayItems: items.filter(({ start }) => start > time && start < tomorrow.start),
    tomorrowItems: items.filter(({ start }) => start >= tomorrow.start && start < tomorrow.end),
  };
  const isDone = time >= period.end && context.todayItems.length === 0;
  const createIdleHeadline = isDone ? createDoneHeadline : createFreeHeadline;
  return {
    start: time,
    ...(currentItem ? createBusyHeadline(currentItem, context) : createIdleHeadline(context)),
    ...createNextFields(nextItem && nextItem.start < tomorrow.end ? nextItem : null, context),
  };
}

/** An entry that has no schedule to show, and asks the user to open the app. */
export function createPromptEntry(state: 'signedOut' | 'outdated', start: number): WidgetEntry {
  const { title, detail, inline, short } = WIDGETS_TEXT[state];
  return {
    start,
    state,
    label: WIDGETS_TEXT.appName,
    title,
    detail,
    inlineText: inline,
    shortText: short,
    nextLabel: '',
    nextText: '',
    color: toWidgetColor('primaryText'),
    url: APP_URL + HOME_PATH,
    currentItem: null,
    nextItem: null,
  };
}
