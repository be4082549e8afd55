import {
  addDays,
  type Calendar,
  DAY_MIN,
  DAY_PART_RANGES,
  type DraftEventTimes,
  filterRecords,
  getBuiltInCalendar,
  getDefaultCalendar,
  getUser,
  inferDayPart,
  type LocalDate,
  type RecordSet,
  resolveEnd,
  resolveStart,
  type TimeSpec,
  toInstantRange,
  toMinuteOfDay,
} from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { MATCH_RANKS, rankTitle } from '../../../language/text/matchTitle.ts';
import { TEXT } from '../text.ts';
import { checkEventTimes } from './checkEventTimes.ts';
import { formatPeriod } from './formatTimes.ts';
import type { Question, Resolution, ResolutionContext } from './resolution.ts';
import { pickRepeat, resolveRepeat } from './resolveRepeat.ts';
import { createDayQuestion, listSlotChoices } from './timeQuestion.ts';

const ALL_DAY_TITLE_PATTERN =
  /\b(?:birthday|anniversary|holiday|vacation|trip|(?:day|time) off|out of (?:the )?office|(?:annual|paid|sick|parental) leave)\b/i;

export function createTitleQuestion(text: string, titles: string[]): Question {
  return {
    text,
    subject: 'title',
    choices: titles.map((title) => ({ label: title, changes: { title } })),
  };
}

/** Google names an account's main calendar after its address, which nobody says. */
function getSpokenName(records: RecordSet, { name, accountId }: Calendar): string {
  const account = accountId ? records.calendarAccount.get(accountId) : undefined;
  return account?.name === name ? `${account.provider} ${name}` : name;
}

function findNamedCalendar(records: RecordSet, calendarName: string): Calendar | undefined {
  const keywords = calendarName.toLowerCase().split(/\W+/);
  const matches = filterRecords(
    records.calendar,
    (calendar) =>
      calendar.writable &&
      rankTitle(keywords, getSpokenName(records, calendar)) > MATCH_RANKS.partial,
  );
  return matches.length === 1
    ? matches[0]
    : matches.find(({ name }) => name.toLowerCase() === calendarName.toLowerCase());
}

function isAllDay({ title, when }: Interpretation): boolean {
  if (when.time) return false;
  const spansDays = (when.lastDate && !when.isPeriod) || (when.durationMin ?? 0) >= DAY_MIN;
  const hasTimeOfDay = when.dayPart ?? when.durationMin ?? inferDayPart(title);
  return when.allDay || spansDays || (!hasTimeOfDay && ALL_DAY_TITLE_PATTERN.test(title));
}

function toAllDayTimes(
  start: LocalDate,
  { lastDate, durationMin = DAY_MIN }: TimeSpec,
): DraftEventTimes {
  const end = lastDate ? addDays(lastDate, 1) : addDays(start, Math.ceil(durationMin / DAY_MIN));
  return { start, end, allDay: true };
}

/** A date whose time is still to be asked for is given as that whole day. */
function resolveTimes(
  { title, when }: Interpretation,
  { records, now }: ResolutionContext,
): DraftEventTimes | undefined {
  if (!when.time) return when.date ? toAllDayTimes(when.date, when) : undefined;
  const { timeZone } = getUser(records);
  const start = resolveStart(when.time, when, { now, timeZone, title });
  return { ...toInstantRange({ start, end: resolveEnd(start, when, timeZone) }), allDay: false };
}

/** The times of the first occurrence, which is on the first date that the repeat matches. */
function resolveSeries(
  interpretation: Interpretation,
  context: ResolutionContext,
): { times: DraftEventTimes | undefined; recurrence?: string } {
  const { when } = interpretation;
  const times = resolveTimes(interpretation, context);
  const repeat = resolveRepeat(when, times?.start, getUser(context.records).timeZone);
  if (!repeat?.movedDate) return { times, recurrence: repeat?.recurrence };
  const movedInterpretation = { ...interpretation, when: { ...when, date: repeat.movedDate } };
  return { times: resolveTimes(movedInterpretation, context), recurrence: repeat.recurrence };
}

function findQuestion(
  interpretation: Interpretation,
  context: ResolutionContext,
): Question | undefined {
  const { title, when } = interpretation;
  const allDay = isAllDay(interpretation);
  const fillsPeriod = allDay && !/birthday|anniversary/i.test(title);
  if (when.isPeriod ? !fillsPeriod : allDay && !when.date) return createDayQuestion(context, when);
  if (!when.time && !allDay) {
    const choices = listSlotChoices(context, when, title);
    if (!when.date) return { text: TEXT.askWhen, subject: 'when', choices };
    choices.push({
      label: TEXT.allDay,
      changes: { when: { date: when.date, allDay: true, ...pickRepeat(when) } },
    });
    return { text: TEXT.askTime(formatPeriod(context, when.date)), subject: 'when', choices };
  }
  return title ? undefined : createTitleQuestion(TEXT.askEventTitle, TEXT.eventTitles);
}

/** Gives "block out Friday afternoon" the hours of that part of the day. */
function fillDayPart(when: TimeSpec): TimeSpec {
  if (!when.fillsDayPart || !when.dayPart || when.time || when.durationMin) return when;
  const { start, end } = DAY_PART_RANGES[when.dayPart];
  return {
    ...when,
    time: { minuteOfDay: toMinuteOfDay(start), isExact: true },
    endTime: { minuteOfDay: toMinuteOfDay(end), isExact: true },
  };
}

export function resolveNewEvent(request: Interpretation, context: ResolutionContext): Resolution {
  const interpretation = { ...request, when: fillDayPart(request.when) };
  const { title, when, recurrence: repeatPhrase, calendarName } = interpretation;
  const namedCalendar = calendarName ? findNamedCalendar(context.records, calendarName) : undefined;
  const chosenCalendar = namedCalendar ?? getDefaultCalendar(context.records);
  const { times, recurrence } = resolveSeries(interpretation, context);
  const calendar = recurrence ? getBuiltInCalendar(context.records) : chosenCalendar;
  const question = findQuestion(interpretation, context);
  const { conflicts = [], notices = [] } =
    times && !question ? checkEventTimes(context, times) : {};
  if (/\b(?:their|his|her) time\b/i.test(title)) notices.push(TEXT.unknownTimeZone);
  if (repeatPhrase && (times ? !recurrence : !when.repeat))
    notices.push(TEXT.unreadRepeat(repeatPhrase));
  else if (interpretation.isBulk) notices.push(TEXT.severalTimes);
  if (calendar !== chosenCalendar) notices.push(TEXT.seriesCalendar(calendar.name));
  if (calendarName && !namedCalendar)
    notices.push(TEXT.calendarNotFound(calendarName, calendar.name));
  return {
    actionType: 'createEvent',
    payload: {
      ...(title && { title }),
      ...times,
      ...(recurrence && { recurrence }),
      location: null,
      calendarId: calendar.id,
      calendarName: calendar.name,
      conflicts,
    },
    question,
    notices,
  };
}
