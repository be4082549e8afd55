import {
  endsWithSequence,
  hasSequence,
  listPhrases,
  makeOptional,
  MASK,
  MASKED_TIME,
  startsWithSequence,
  stripSequence,
  type Words,
} from '@daylark/core';

import {
  DELETE_VERBS,
  EVENT_NOUNS,
  MOVE_VERBS,
  REMIND_VERBS,
  WEAK_MOVE_VERBS,
} from '../lexicon.ts';
import { findClause, startsWithKnownEvent, stripDefiniteDeterminer } from './clauses.ts';

const CHANGE_VERBS = listPhrases(
  'change, switch, swap, slide, update, adjust, modify, alter, make a change to',
);
const MOVED = listPhrases('moved, rescheduled, postponed, pushed, delayed, bumped');
/** What can change about an event besides its time. */
const ATTRIBUTES = listPhrases('name, title, location, notes, agenda, slides');
const HAPPEN_VERBS = listPhrases('be, start, begin, happen, occur');
const TIME_PREPOSITIONS = makeOptional('at', 'on', 'in', 'in the');
const DESTINATIONS = [MASK, 'am', 'pm'];
const MAX_DESTINATION_GAP = 2;

/** "To Friday", "to start at 4" */
function hasDestination(words: Words): boolean {
  return (
    hasSequence(
      words,
      ['to'],
      makeOptional('not'),
      makeOptional(...HAPPEN_VERBS),
      TIME_PREPOSITIONS,
      DESTINATIONS,
    ) ||
    words.some(
      (word, index) =>
        word === 'to' && words.slice(index + 1, index + 2 + MAX_DESTINATION_GAP).includes(MASK),
    )
  );
}

function hasDirection(words: Words): boolean {
  return (
    hasSequence(words, listPhrases('forward, earlier, the time of, the date of')) ||
    words.at(-1) === 'later' ||
    hasSequence(words, ['back'], makeOptional('by', 'to'), MASKED_TIME)
  );
}

/** "Make my meeting start at 4", "make it an hour later" */
function isCausedMove(clause: Words): boolean {
  const object = stripSequence(clause, ['make', 'start']);
  if (!object) return false;
  if (endsWithSequence(object, MASKED_TIME, ['earlier', 'later'])) return true;
  return (
    clause[0] === 'make' &&
    stripDefiniteDeterminer(object) !== undefined &&
    ((hasSequence(object, ['earlier', 'later']) && hasSequence(object, EVENT_NOUNS)) ||
      hasSequence(object, HAPPEN_VERBS, TIME_PREPOSITIONS, MASKED_TIME))
  );
}

/** A verb that moves only given a direction, a new time, or an event and no other new value. */
function isMoveCommand(clause: Words): boolean {
  if (startsWithSequence(clause, WEAK_MOVE_VERBS) && hasDirection(clause)) return true;
  const object = stripSequence(clause, CHANGE_VERBS);
  if (!object) return isCausedMove(clause);
  if (hasDestination(object)) return true;
  // "Update the presentation" is a chore.
  const isChore = startsWithSequence(clause, ['update the']) && !object.includes('to');
  return !isChore && startsWithKnownEvent(object) && !hasSequence(object, ATTRIBUTES);
}

/** "It was postponed", "Jo moved the call to 4", "Jo wants to move the call" */
function isMoveReport(words: Words, previousWord?: string): boolean {
  const isOthersWish = previousWord !== undefined && !['i', 'we'].includes(previousWord);
  return (
    startsWithSequence(words, listPhrases("'s, is, was, be, been, got, has"), MOVED) ||
    (startsWithSequence(words, [...MOVED, 'changed', 'changing']) &&
      hasSequence(words, ['to', 'until', 'by'], makeOptional('the'), MASKED_TIME)) ||
    (isOthersWish &&
      startsWithSequence(
        words,
        listPhrases('want, wants, need, needs, has, asked, asked me, would like'),
        ['to'],
        MOVE_VERBS,
        ['the', 'our', 'my', MASK],
      ))
  );
}

/** "Lunch at 1 instead of 2", "my lunch can't be on Friday" */
function rejectsTime(words: Words): boolean {
  if (
    startsWithSequence(words, [...REMIND_VERBS, ...listPhrases('add, create, schedule, book, set')])
  )
    return false;
  return (
    endsWithSequence(
      words,
      MASKED_TIME,
      makeOptional(','),
      ['instead of', 'rather than', 'not'],
      TIME_PREPOSITIONS,
      MASKED_TIME,
    ) ||
    (stripDefiniteDeterminer(words) !== undefined &&
      hasSequence(words, ["can't", "shouldn't", 'not'], ['be'], TIME_PREPOSITIONS, MASKED_TIME))
  );
}

/** A move that opens like a deletion or a question: "cancel it and book it for 4", "can we do the call at 4?" */
export function isIndirectMove(words: Words): boolean {
  const proposal = stripSequence(words, ['can', 'could'], ['we'], ['do', 'have']);
  if (proposal) return startsWithKnownEvent(proposal) && proposal.slice(2).includes(MASK);
  return (
    startsWithSequence(words, DELETE_VERBS) &&
    (hasSequence(words, MOVE_VERBS, ['it', 'that', 'for', 'to']) ||
      (hasSequence(words, ['and'], [...CHANGE_VERBS, 'schedule', 'book', 'make'], ['it']) &&
        words.at(-1) === MASK))
  );
}

/** The index of the first word that gives an event a new time without a verb that always moves, or -1. */
export function findMove(words: Words): number {
  if (rejectsTime(words)) return 0;
  const commandIndex = findClause(words, isMoveCommand);
  return words.findIndex(
    (_, index) => index === commandIndex || isMoveReport(words.slice(index), words[index - 1]),
  );
}
