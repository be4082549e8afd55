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
  CHANGE_VERBS,
  DELETE_VERBS,
  ENTRY_NOUNS,
  EVENT_NOUNS,
  HAPPEN_VERBS,
  INDEFINITE_DETERMINERS,
  MOVE_VERBS,
  NEW_TIME_LEAD_INS,
  REMIND_VERBS,
  REPORTED_WISHES,
  WEAK_MOVE_VERBS,
} from '../lexicon.ts';
import {
  findClause,
  findWord,
  getObject,
  isSubordinate,
  selectEarliest,
  startsWithKnownEvent,
  stripDefiniteDeterminer,
} from './clauses.ts';

const MOVED = listPhrases('moved, rescheduled, postponed, pushed, delayed, bumped');
/** What can change about an event besides its time. */
const ATTRIBUTES = listPhrases('name, title, location, notes, agenda, slides');
const WISHES = listPhrases("i want, i need, i'd like, i would like, we need, we want, set, get");
const TIME_PREPOSITIONS = makeOptional(
  ...listPhrases('at, on, in, in the, from, around, at around'),
);
const DESTINATIONS = [MASK, 'am', 'pm', 'weekend'];
const MAX_DESTINATION_GAP = 2;

/** "To Friday", "to start at 4" */
export function hasDestination(words: Words): boolean {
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

/** The words before the clause "start at 4" or "be later", which are its subject. */
function getRetimedSubject(object: Words): Words | undefined {
  const index = findWord(object, (rest) =>
    startsWithSequence(rest, HAPPEN_VERBS, TIME_PREPOSITIONS, [
      ...DESTINATIONS,
      'earlier',
      'later',
    ]),
  );
  return index > 0 && object[index - 1] !== ',' ? object.slice(0, index) : undefined;
}

/** "Make my meeting start at 4", "I want the lunch to be at 1", "make it an hour later" */
function isCausedMove(clause: Words): boolean {
  const object = stripSequence(clause, ['make', 'have', 'start', ...WISHES]);
  if (
    !object ||
    startsWithSequence(object, [...INDEFINITE_DETERMINERS, 'sure', 'to', 'me', 'up', 'you'])
  )
    return false;
  const isKnown = stripDefiniteDeterminer(object) !== undefined;
  const subject = getRetimedSubject(object);
  const isShift = endsWithSequence(object, MASKED_TIME, ['earlier', 'early', 'later']);
  if (startsWithSequence(clause, WISHES))
    return (
      (['set', 'get'].includes(clause[0] ?? '') ? startsWithKnownEvent(object) : isKnown) &&
      (isShift || subject?.at(-1) === 'to')
    );
  if (isShift) return true;
  // A subject that ends in "to" or "will" opens a clause of its own: "make time to be at home".
  if (subject && (isKnown || !hasSequence(subject, ['to', 'will', 'and', 'should']))) return true;
  return isKnown && hasSequence(object, ['earlier', 'later']) && hasSequence(object, EVENT_NOUNS);
}

/** "Change the call", "change it to 4", but not "change the oil" or "update the presentation". */
function isTimeChange(clause: Words): boolean {
  const object = getObject(clause, CHANGE_VERBS);
  if (!object || startsWithSequence(object, ['my status'])) return false;
  if (
    hasDestination(object) ||
    hasSequence(object, ['time', 'date'], TIME_PREPOSITIONS, MASKED_TIME)
  )
    return true;
  if (hasSequence(object, ATTRIBUTES)) return false;
  const isChore = startsWithSequence(clause, ['update', 'edit'], ['the']) && !object.includes('to');
  const isBareEntry = clause[0] !== 'update' && startsWithSequence(object, ENTRY_NOUNS);
  return isBareEntry || (!isChore && startsWithKnownEvent(object));
}

export function isMoveCommand(clause: Words): boolean {
  // "Shift on Friday" is a shift at work.
  const isNoun =
    startsWithSequence(clause, ['shift'], makeOptional('on'), MASKED_TIME) && clause[2] !== "'s";
  return (
    (getObject(clause, MOVE_VERBS) !== undefined && !isNoun) ||
    (startsWithSequence(clause, WEAK_MOVE_VERBS) && hasDirection(clause)) ||
    isTimeChange(clause) ||
    isCausedMove(clause)
  );
}

/** A verb of moving inside a clause: "Jo wants to move the call". */
function isEmbeddedMove(rest: Words, earlier: Words): boolean {
  const object = getObject(rest, MOVE_VERBS);
  if (!object) return false;
  return (
    startsWithSequence(rest, ['reschedule', 'postpone']) ||
    (startsWithKnownEvent(object) && hasDestination(object)) ||
    (endsWithSequence(earlier, [
      ...REPORTED_WISHES,
      'would like to',
      'want to',
      'need to',
      'you to',
    ]) &&
      startsWithSequence(object, ['the', 'our', 'my', MASK]))
  );
}

/** "It was postponed", "Jo moved the call to 4", "the call is now at 4" */
function isMoveReport(rest: Words, earlier: Words): boolean {
  const hasEventSubject = !['i', 'we', ...(earlier.length === 1 ? ['it'] : [])].includes(
    earlier.at(-1) ?? '',
  );
  return (
    startsWithSequence(rest, listPhrases("'s, is, was, be, been, got, has"), MOVED) ||
    (startsWithSequence(rest, [...MOVED, 'changed', 'changing', 'switched']) &&
      hasSequence(rest, ['to', 'until', 'by', 'back'], makeOptional('the'), MASKED_TIME)) ||
    (hasEventSubject &&
      startsWithSequence(
        rest,
        NEW_TIME_LEAD_INS,
        TIME_PREPOSITIONS,
        makeOptional('the'),
        MASKED_TIME,
      )) ||
    stripSequence(rest, ["'s", 'is'], ['running', 'starting'], MASKED_TIME, ['late', 'early'])
      ?.length === 0
  );
}

/** "Lunch at 1 instead of 2", "my lunch can't be on Friday" */
function rejectsTime(words: Words): boolean {
  if (
    startsWithSequence(words, [...REMIND_VERBS, ...listPhrases('add, create, schedule, book, set')])
  )
    return false;
  return (
    hasSequence(
      words,
      MASKED_TIME,
      makeOptional(','),
      ['instead of', 'rather than'],
      TIME_PREPOSITIONS,
      MASKED_TIME,
    ) ||
    endsWithSequence(
      words,
      MASKED_TIME,
      makeOptional(','),
      ['not'],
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
  if (proposal)
    return (
      (startsWithKnownEvent(proposal) && proposal.slice(2).includes(MASK)) ||
      (!startsWithSequence(proposal, INDEFINITE_DETERMINERS) &&
        hasSequence(proposal, ['earlier', 'later']) &&
        !proposal.includes(MASK))
    );
  if (startsWithSequence(words, ['can', 'could'], ['my', 'the', 'our']))
    return getRetimedSubject(words) !== undefined;
  return (
    startsWithSequence(words, DELETE_VERBS) &&
    (hasSequence(words, MOVE_VERBS, ['it', 'that', 'for', 'to']) ||
      (hasSequence(words, ['and'], [...CHANGE_VERBS, 'schedule', 'book', 'make'], ['it']) &&
        words.at(-1) === MASK))
  );
}

/** The index of the first word that gives an event a new time, or -1. */
export function findMove(words: Words): number {
  // In a first request, the pronoun of "make it 4pm" can only be an event.
  if (
    rejectsTime(words) ||
    startsWithSequence(words, ['make it', 'make that'], TIME_PREPOSITIONS, MASKED_TIME)
  )
    return 0;
  return selectEarliest(
    findClause(words, isMoveCommand),
    findWord(
      words,
      (rest, earlier) =>
        (isEmbeddedMove(rest, earlier) || isMoveReport(rest, earlier)) && !isSubordinate(earlier),
    ),
  );
}
