import {
  hasSequence,
  listPhrases,
  makeOptional,
  MASKED_TIME,
  startsWithSequence,
  stripSequence,
  type Words,
} from '@daylark/core';

import {
  ARTICLES,
  CALENDAR_NOUNS,
  CREATE_VERBS,
  INDEFINITE_DETERMINERS,
  PRONOUNS,
  REMIND_VERBS,
} from '../lexicon.ts';
import { findClause, findWord, getObject, isSubordinate, selectEarliest } from './clauses.ts';

const REMINDER_CUES = [
  ...REMIND_VERBS.flatMap((verb) => [`${verb} me`, `${verb} us`]),
  ...listPhrases(`remind, reminded, notified, remember, don't forget, don't let me forget, tell me,
    inform me, let me know, note to self, make sure`),
];
const ADDING_VERBS = listPhrases(
  'added, put, placed, posted, entered, marked, saved, add, adding, setting, place, note, write, repeat',
);

/** "Find an hour for the essay" asks for an event, and "find an hour" only for free time. */
export function asksForTimeSlot(clause: Words): boolean {
  const rest = stripSequence(clause, ['find', 'find me'], makeOptional(...ARTICLES, 'some'), [
    ...MASKED_TIME,
    'time',
    'slot',
    'room',
  ]);
  return (
    rest !== undefined &&
    findWord(
      rest,
      (words) =>
        ['for', 'to'].includes(words[0] ?? '') &&
        !startsWithSequence(words.slice(1), [...MASKED_TIME, 'me', 'us']),
    ) >= 0
  );
}

function isCreateCommand(clause: Words): boolean {
  const object = getObject(clause, [...CREATE_VERBS, 'new']);
  // "Schedule for Friday" asks to see it.
  return object
    ? stripSequence(object, ['for'], MASKED_TIME)?.length !== 0
    : asksForTimeSlot(clause);
}

/** "I forgot to add a lunch", "I need it put on the calendar" */
function isEmbeddedCreation(rest: Words, earlier: Words): boolean {
  const verbs = listPhrases('add, create, schedule, book, put, set up');
  return (
    (startsWithSequence(rest, verbs, [...INDEFINITE_DETERMINERS, ...PRONOUNS]) &&
      !isSubordinate(earlier)) ||
    (startsWithSequence(rest, ADDING_VERBS) &&
      hasSequence(
        rest,
        listPhrases('to, on, in, into, onto'),
        makeOptional('my', 'the'),
        CALENDAR_NOUNS,
      ))
  );
}

/** The index of the first word that asks for a reminder, or -1. */
export function findReminder(words: Words): number {
  return findWord(words, (rest) => startsWithSequence(rest, REMINDER_CUES));
}

/** The index of the first word that asks for a new event or task, or -1. */
export function findCreation(words: Words): number {
  return selectEarliest(findClause(words, isCreateCommand), findWord(words, isEmbeddedCreation));
}
