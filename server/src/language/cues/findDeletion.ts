import {
  consistsOf,
  endsWithSequence,
  hasSequence,
  isSequenceAt,
  listPhrases,
  makeOptional,
  MASK,
  MASKED_TIME,
  startsWithSequence,
  stripSequence,
  type Words,
} from '@daylark/core';

import {
  CALENDAR_NOUNS,
  COMMAND_VERBS,
  DELETE_VERBS,
  ENTRY_NOUNS,
  EVENT_NOUNS,
  MOVE_VERBS,
  OCCASION_NOUNS,
  PLANNER_NOUNS,
  PRONOUNS,
  REPORTED_WISHES,
  WEAK_DELETE_VERBS,
} from '../lexicon.ts';
import { findClause, findWord, getObject, isSubordinate, selectEarliest } from './clauses.ts';

const CANCELLED = listPhrases('canceled, cancelled, called off');
const DELETED = [
  ...CANCELLED,
  ...listPhrases('deleted, removed, cleared, erased, wiped, taken off'),
];
const COPULAS = listPhrases("'s, is, was, been, got, are");
const CALENDAR_SOURCE = [
  listPhrases('off, off of, out of, from'),
  makeOptional('my', 'the'),
  CALENDAR_NOUNS,
];

/** A verb of another meaning, whose object is a period or on the calendar: "clear Friday", "drop the call". */
function isWeakDeletion(clause: Words): boolean {
  const object = getObject(clause, WEAK_DELETE_VERBS);
  if (!object) return false;
  const linkIndex = object.findIndex((word) => ['at', 'to', 'for', 'before'].includes(word));
  return (
    startsWithSequence(object, makeOptional('my', 'the', 'all'), makeOptional('whole', 'entire'), [
      MASK,
      ...listPhrases('day, week, month'),
    ]) ||
    hasSequence(linkIndex < 0 ? object : object.slice(0, linkIndex), [
      ...PLANNER_NOUNS,
      ...OCCASION_NOUNS,
      'everything',
      'all',
    ])
  );
}

/** "Free my afternoon", "keep my calendar clear" */
function asksForEmptyTime(words: Words): boolean {
  const state = stripSequence(words, ['make my', 'keep my', 'leave my']);
  return (
    startsWithSequence(words, ['get rid', 'free my']) ||
    stripSequence(words, ['make', 'make my'], MASKED_TIME, ['free'])?.length === 0 ||
    (state !== undefined &&
      hasSequence(state.slice(0, 2), CALENDAR_NOUNS) &&
      hasSequence(state, listPhrases('clear, empty, blank, free')))
  );
}

/** "Take it off my calendar", "take the meeting out" */
function isRemoval(rest: Words, earlier: Words): boolean {
  const object = getObject(rest, ['take', 'get', 'cross', 'knock', ...WEAK_DELETE_VERBS]);
  if (!object) return false;
  return (
    hasSequence(object, ...CALENDAR_SOURCE) ||
    (earlier.length === 0 &&
      rest[0] === 'take' &&
      hasSequence(object, ENTRY_NOUNS) &&
      endsWithSequence(object, ['off', 'out']))
  );
}

/** A verb of deletion inside a clause, whose object is a pronoun or on the planner. */
function isEmbeddedDeletion(rest: Words, earlier: Words): boolean {
  const object = getObject(rest, DELETE_VERBS);
  if (
    !object ||
    endsWithSequence(earlier, ['could', "can't"]) ||
    endsWithSequence(earlier, EVENT_NOUNS, ['to'])
  )
    return false;
  return (
    endsWithSequence(earlier, [...REPORTED_WISHES, 'you to']) ||
    consistsOf(object, PRONOUNS) ||
    hasSequence(object, PLANNER_NOUNS)
  );
}

/** "The review is cancelled", "I need the lunch removed" */
function isDeletionReport(rest: Words): boolean {
  const cancelledObject = stripSequence(rest, CANCELLED);
  const wish = stripSequence(
    rest,
    listPhrases(
      "i want, i need, i would like, i'd like, needs to be, need to be, has to be, should be, i wish",
    ),
  );
  return (
    startsWithSequence(rest, COPULAS, [...DELETED, 'not happening', 'no longer happening']) ||
    stripSequence(rest, COPULAS, ['off'])?.length === 0 ||
    cancelledObject?.length === 0 ||
    startsWithSequence(cancelledObject ?? [], [MASK, ...listPhrases('the, our, my, on, for')]) ||
    hasSequence(wish ?? [], DELETED)
  );
}

/** "I can't make the dentist", "stop reminding me" */
function isWithdrawal(rest: Words): boolean {
  const absence = stripSequence(
    rest,
    listPhrases("i, we, i'm, i am, we're, we are, i will, we will"),
    listPhrases("can't, won't, not, no longer"),
    makeOptional('be', 'able to', 'be able to'),
    listPhrases(
      'make, making, attend, attending, go, going, need, needing, have, having, at, joining',
    ),
  );
  if (absence) return !hasSequence(absence, [...MOVE_VERBS, ...DELETE_VERBS]);
  const unwanted = stripSequence(rest, listPhrases("i don't want, i don't need, no more"));
  return (
    (hasSequence(unwanted ?? [], PLANNER_NOUNS) &&
      !hasSequence(unwanted ?? [], ['to'], COMMAND_VERBS)) ||
    startsWithSequence(rest, ["don't remind", 'stop reminding'])
  );
}

/** "No stand-up tomorrow", "I'm skipping the review" */
function opensWithAbsence(words: Words): boolean {
  return (
    startsWithSequence(words, ['deleted', 'removed'], makeOptional('the', 'my'), ENTRY_NOUNS) ||
    (words[0] === 'no' &&
      [1, 2].some((index) => isSequenceAt(words, index, [...OCCASION_NOUNS, 'lab']))) ||
    startsWithSequence(
      words,
      listPhrases("i'm, i am, we're, we are, i'll, we'll, i will, we will"),
      makeOptional('going to'),
      listPhrases('skip, skipping, ditch, ditching'),
    )
  );
}

export function isDeleteCommand(clause: Words): boolean {
  return getObject(clause, DELETE_VERBS) !== undefined || isWeakDeletion(clause);
}

/** The index of the first word that asks for a deletion, or -1. */
export function findDeletion(words: Words): number {
  const isMarked = words[0] === 'mark' && endsWithSequence(words, ['as'], DELETED);
  if (isMarked || asksForEmptyTime(words) || opensWithAbsence(words)) return 0;
  return selectEarliest(
    findClause(words, isDeleteCommand),
    findWord(
      words,
      (rest, earlier) =>
        (isEmbeddedDeletion(rest, earlier) ||
          isRemoval(rest, earlier) ||
          isDeletionReport(rest) ||
          isWithdrawal(rest)) &&
        !isSubordinate(earlier),
    ),
  );
}
