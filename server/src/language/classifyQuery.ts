import {
  endsWithSequence,
  hasSequence,
  listPhrases,
  makeOptional,
  MASK,
  MASKED_TIME,
  splitWords,
  startsWithSequence,
  type Words,
} from '@daylark/core';

import type { QueryTopic } from './interpretation.ts';
import { CALENDAR_NOUNS, EVENT_NOUNS, REMINDER_NOUNS, TASK_NOUNS } from './lexicon.ts';

const OVERDUE_WORDS = listPhrases('overdue, past due, behind on');
const AVAILABILITY_WORDS = listPhrases(`free, busy, available, availability, gap, gaps, slot, slots,
  opening, openings, spare, fit, squeeze, am i booked`);
const TASK_WORDS = [
  ...TASK_NOUNS,
  ...REMINDER_NOUNS,
  ...listPhrases('to remind, reminded, due, things to do, should i work on, should i focus on'),
];
const EVENT_WORDS =
  listPhrases(`when, where, what time, what day, what date, what year, which day, which time,
  how long, coming up, upcoming`);
const EVENT_OPENERS = listPhrases(
  'do i, do we, did i, did we, have i, have we, is, are, was, has, will, who, find, search, locate, look, tell me who',
);
const AGENDA_WORDS = [
  MASK,
  ...CALENDAR_NOUNS,
  ...EVENT_NOUNS,
  ...listPhrases(`left, remaining, pending, attending, invited, next, planned, scheduled, happening,
    going on, what's on, what's up, do i, am i, have i, should i, i have, my day, my week, my month`),
];

function asksAboutNow(words: Words): boolean {
  return (
    endsWithSequence(words, ['now', 'at the moment']) &&
    !endsWithSequence(words, ['from now', 'until now']) &&
    !words.includes('should')
  );
}

function asksForFreeTime(words: Words): boolean {
  return (
    hasSequence(words, AVAILABILITY_WORDS) ||
    hasSequence(
      words,
      ['have', 'got', 'find', 'find me', 'much'],
      makeOptional('any', 'some', 'a'),
      ['time', 'room'],
    ) ||
    (hasSequence(words.slice(1), ['clear', 'open']) && !hasSequence(words, ['open tasks'])) ||
    startsWithSequence(
      words,
      listPhrases('find, find me, do i have, when do i have'),
      makeOptional('a', 'an'),
      MASKED_TIME,
    )
  );
}

function asksForTasks(words: Words): boolean {
  return (
    hasSequence(words, TASK_WORDS) ||
    hasSequence(words, ['need to', 'have to'], ['do', 'finish', 'get done']) ||
    (hasSequence(words.slice(1), ['list', 'lists']) && !hasSequence(words, ['list of']))
  );
}

function asksAboutEvent(words: Words): boolean {
  return (
    hasSequence(words, EVENT_WORDS) ||
    startsWithSequence(words, EVENT_OPENERS) ||
    hasSequence(words, listPhrases('about, details of, details for, details on'), ['my', 'the'])
  );
}

export function classifyQuery(maskedText: string): QueryTopic {
  const words = splitWords(maskedText);
  if (hasSequence(words, OVERDUE_WORDS)) return 'overdue';
  if (asksAboutNow(words)) return 'current';
  if (asksForFreeTime(words)) return 'availability';
  if (asksForTasks(words)) return 'tasks';
  if (asksAboutEvent(words)) return 'event';
  if (hasSequence(words, AGENDA_WORDS)) return 'agenda';
  // An event can have any name: "show my coworker syncs".
  return words.includes('my') ? 'event' : 'unsupported';
}
