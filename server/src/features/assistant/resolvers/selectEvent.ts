import { type CalendarEvent, DAY_MS, type ScheduleItem, type TimeSpec } from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { listKeywords } from '../../../language/text/matchTitle.ts';
import { TEXT } from '../text.ts';
import { formatItemTime, toLabel } from './formatTimes.ts';
import type { Question, ResolutionContext } from './resolution.ts';
import { searchEvents } from './searchEvents.ts';

const MAX_CHOICE_COUNT = 5;

export type EventSelection =
  { event: CalendarEvent } | { question: Question } | { message: string };

function askForEvent(
  context: ResolutionContext,
  items: ScheduleItem[],
  question: Omit<Question, 'choices'>,
): EventSelection {
  const choices = items
    .filter(({ event }) => event)
    .slice(0, MAX_CHOICE_COUNT)
    .map((item) => ({
      label: item.title,
      detail: toLabel(formatItemTime(context, item)),
      changes: { eventId: item.id },
    }));
  return choices.length > 0
    ? { question: { ...question, choices } }
    : { message: TEXT.eventNotFound };
}

/** Keeps every item that ties for the position, so that a tie still gets a question. */
export function filterByPosition(
  items: ScheduleItem[],
  position: Interpretation['position'],
  now: number,
): ScheduleItem[] {
  if (!position) return items;
  const timedItems = items.some(({ allDay }) => !allDay)
    ? items.filter(({ allDay }) => !allDay)
    : items;
  const candidates = timedItems.filter(({ start }) => position !== 'next' || start >= now);
  const selectedItem = candidates.at(position === 'last' ? -1 : 0);
  return candidates.filter(({ start }) => start === selectedItem?.start);
}

function containsWords(title: string, words: string): boolean {
  return words.trim() !== '' && title.toLowerCase().includes(words.trim().toLowerCase());
}

/** "First" can be part of a title, and "last" without a day can mean previous or final. */
function getUnambiguousPosition(
  { position, target }: Interpretation,
  items: ScheduleItem[],
): Interpretation['position'] {
  if (!position || (position === 'last' && !target?.date)) return undefined;
  return items.some(({ title }) => containsWords(title, position)) ? undefined : position;
}

/** `searchEvents` without the events that the user ruled out. */
function searchCandidates(
  context: ResolutionContext,
  { exclusions = [] }: Interpretation,
  title: string,
  when: TimeSpec,
): ReturnType<typeof searchEvents> {
  const excludedIds = exclusions.flatMap((exclusion) => {
    if ('eventId' in exclusion) return exclusion.eventId;
    const search = searchEvents(context, `${title} ${exclusion.title}`, exclusion.when);
    return search.isPartial ? [] : search.items.map(({ id }) => id);
  });
  const { items, isPartial } = searchEvents(context, title, when);
  return { items: items.filter(({ id }) => !excludedIds.includes(id)), isPartial };
}

/** Selects an event only when the request describes exactly one. */
export function selectEvent(
  interpretation: Interpretation,
  context: ResolutionContext,
): EventSelection {
  const { eventId, title, target = {}, isBulk } = interpretation;
  if (eventId) {
    const event = context.records.event.get(eventId);
    return event ? { event } : { message: TEXT.eventNotFound };
  }

  const search = searchCandidates(context, interpretation, title, target);
  const [bestMatch] = search.items;
  // "Remove Sam from lunch" names a part of an event, unlike "delete the delivery from Acme".
  const removesPart = interpretation.actionType === 'deleteEvent' && interpretation.fallbackTitle;
  if (removesPart && bestMatch && !containsWords(bestMatch.title, title))
    return { message: TEXT.partOfEvent(bestMatch.title) };
  const position = getUnambiguousPosition(interpretation, search.items);
  const matches = filterByPosition(search.items, position, context.now);
  // "My 3pm" is the next 3pm; one on a later day is only a suggestion.
  const isTimeOnly = target.time !== undefined && !target.date;
  const nextMatches = isTimeOnly ? matches.filter(({ end }) => end <= context.now + DAY_MS) : [];
  const items = nextMatches.length > 0 ? nextMatches : matches;
  if (items.length === 0) {
    const sameTitleItems =
      listKeywords(title).length > 0
        ? searchCandidates(context, interpretation, title, {}).items
        : [];
    const { date, lastDate } = target;
    const alternatives =
      sameTitleItems.length > 0
        ? sameTitleItems
        : searchCandidates(context, interpretation, '', { date, lastDate }).items;
    return askForEvent(context, alternatives, { text: TEXT.askOtherEvent, subject: 'otherEvent' });
  }
  if (search.isPartial || target.hasInvalidDate || target.conflictingDate)
    return askForEvent(context, items, { text: TEXT.askSimilarEvent, subject: 'otherEvent' });

  const [item] = items;
  if (item?.event && items.length === 1) {
    // A day alone does not identify an event: "tomorrow's meeting" is not tomorrow's birthday.
    const isTitleKnown = listKeywords(title).length > 0 || containsWords(item.title, title);
    const isTimeKnown = nextMatches.length > 0 || (target.date && target.time);
    const namesTask = interpretation.topic === 'tasks';
    if (!namesTask && (isTitleKnown || isTimeKnown || position)) return { event: item.event };
    return askForEvent(context, items, { text: TEXT.askThisEvent, subject: 'otherEvent' });
  }
  const text = items.length > MAX_CHOICE_COUNT ? TEXT.askWhichOfMany : TEXT.askWhichEvent;
  return askForEvent(context, items, {
    text: isBulk ? TEXT.askOneEvent : text,
    subject: 'matchingEvent',
  });
}
