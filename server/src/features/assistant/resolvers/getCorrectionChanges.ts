import {
  getDueDate,
  getDurationMin,
  isDateOnly,
  MINUTE_MS,
  type MovePayload,
  type TaskPayload,
  type TimeSpec,
  toLocalDate,
  toMinuteOfDay,
  toWallTime,
} from '@daylark/core';

import type { Interpretation, Reply } from '../../../language/interpretation.ts';
import { listKeywords } from '../../../language/text/matchTitle.ts';
import { mergeTimeSpecs, namesTime } from './getReplyChanges.ts';
import type { Resolution } from './resolution.ts';
import { inferDestinationDayPart } from './resolveEventChange.ts';
import { pickRepeat } from './resolveRepeat.ts';

/** The time on the card, with the parts that `reply` names replaced. */
function correctTime(
  known: TimeSpec,
  { payload }: Resolution,
  { when, shiftMin = 0 }: Reply,
  userTimeZone: string,
): TimeSpec {
  // After "3pm ET", "make it 4" is in that zone too.
  const timeZone = known.timeZone ?? userTimeZone;
  const { due, start = due, end, before } = payload as Partial<MovePayload & TaskPayload>;
  if (!start || isDateOnly(start))
    return mergeTimeSpecs({ ...known, date: start ?? undefined }, when);

  const shownTime = Date.parse(start);
  const time = shownTime + shiftMin * MINUTE_MS;
  const wallTime = toWallTime(time, timeZone);
  const date = toLocalDate(time, timeZone);
  if (when.allDay) return { date, ...when };
  // A move within one day stays so when the user then picks another event.
  const keepsDate = before && date === getDueDate(before.start, timeZone);
  return {
    date: keepsDate ? undefined : date,
    timeZone: known.timeZone,
    // A part of the day alone ("in the morning") drops the hour, so Lark asks for one.
    ...(!when.dayPart && { time: { minuteOfDay: toMinuteOfDay(wallTime), isExact: true } }),
    durationMin: end
      ? getDurationMin({ start: shownTime, end: Date.parse(end) })
      : known.durationMin,
    dayPart: inferDestinationDayPart(wallTime, when),
    ...Object.fromEntries(Object.entries<unknown>(when).filter(([, value]) => value !== undefined)),
  };
}

/** A new day, as in "make it Thursday", replaces the only weekday of a weekly repeat. */
function correctRepeat(known: TimeSpec, { when }: Reply): TimeSpec {
  const spec = { ...pickRepeat(known), ...pickRepeat(when) };
  const isDayReplaced = when.date && !when.repeat && spec.repeat?.weekdays.length === 1;
  return spec.repeat && isDayReplaced
    ? { ...spec, repeat: { ...spec.repeat, weekdays: [] } }
    : spec;
}

/** "With Alex" replaces the title from its own "with", or else extends it. */
function correctTitle(title: string, reply: Reply): string {
  if (reply.form === 'name') return reply.title;
  const [preposition] = /^(?:with|in) /i.exec(reply.title) ?? [];
  if (!preposition) return title;
  const [head] = title.split(` ${preposition.toLowerCase()}`);
  return `${head} ${preposition.toLowerCase()}${reply.title.slice(preposition.length)}`;
}

/** The changes that `reply` makes to a draft without a question, or undefined if it makes none. */
export function getCorrectionChanges(
  interpretation: Interpretation,
  resolution: Resolution,
  reply: Reply,
  timeZone: string,
): Partial<Interpretation> | undefined {
  const { actionType, payload } = resolution;
  const { eventId, exclusions = [] } = interpretation;
  const hasTime = namesTime(reply.when);
  if (actionType === 'planWeek' || actionType === 'query')
    return reply.when.date ? { when: reply.when } : undefined;

  if (eventId && (actionType === 'deleteEvent' || reply.form === 'reference')) {
    const hasKeywords = listKeywords(reply.title).length > 0;
    const meansOther = reply.exclusion !== undefined || /\bother\b/i.test(reply.title);
    if (!hasTime && !meansOther && !(hasKeywords && reply.form === 'reference')) return undefined;
    return {
      eventId: undefined,
      position: undefined,
      title: hasKeywords ? reply.title : (payload.title ?? ''),
      target: reply.when,
      exclusions: meansOther ? [...exclusions, { eventId }] : [],
    };
  }

  const title = eventId ? interpretation.title : correctTitle(payload.title ?? '', reply);
  const isRetimed = hasTime || (reply.shiftMin ?? reply.when.durationMin ?? reply.when.repeat);
  if (!isRetimed && (eventId || title === payload.title)) return undefined;
  const known = mergeTimeSpecs(eventId ? {} : (interpretation.target ?? {}), interpretation.when);
  return {
    actionType,
    title,
    when: { ...correctTime(known, resolution, reply, timeZone), ...correctRepeat(known, reply) },
    shiftMin: undefined,
    weekdayAnchor: undefined,
    fallbackTitle: undefined,
  };
}
