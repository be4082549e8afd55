import {
  type AssistantActionType,
  consistsOf,
  hasSequence,
  isSequenceAt,
  listPhrases,
  makeOptional,
  MASK,
  MASKED_TIME,
  type Phrases,
  splitWords,
  startsWithSequence,
  stripSequence,
  type TimeSpec,
  type Words,
} from '@daylark/core';

import { startsWithEvent, startsWithKnownEvent } from './cues/clauses.ts';
import { isUnsupported } from './cues/isUnsupported.ts';
import { findEarliestCue } from './findEarliestCue.ts';
import {
  ATTENDING_VERBS,
  CALENDAR_NOUNS,
  CHANGE_VERBS,
  CHORE_VERBS,
  COMMITMENT_NOUNS,
  CREATE_VERBS,
  ENTRY_NOUNS,
  EVENT_NOUNS,
  FUNCTION_WORDS,
  INDEFINITE_DETERMINERS,
  OCCASION_NOUNS,
  PUNCTUATION,
  QUESTION_WORDS,
  REMINDER_NOUNS,
  TASK_NOUNS,
  WEAK_CHORE_VERBS,
} from './lexicon.ts';

export type RequestClass = AssistantActionType | 'help' | 'unsupported';

const HELP_REQUESTS = listPhrases(
  'help, help me, who are you, how does this work, how do you work',
);

const PLAN_VERBS =
  listPhrases(`plan, planning, replan, re-plan, organize, organise, schedule, arrange,
  structure, sort, map, lay, fill, block, work, figure, draft, set up, find time`);
const PLAN_OBJECTS = listPhrases('week, day, tasks, goals');
const PLAN_FILLERS = [
  MASK,
  ...PLAN_OBJECTS,
  ...listPhrases(
    'out, in, up, for, of, all, my, the, our, and, rest, remainder, whole, entire, work, ahead, me',
  ),
];

const TASK_WORDS = [...TASK_NOUNS, ...REMINDER_NOUNS, 'alarm', 'due', 'a note'];
const EVENT_WORDS = [...EVENT_NOUNS, 'meet', 'a room'];
const OBLIGATIONS = listPhrases('need to, have to, got to, ought to, i must, i should');
const INFORMATION_NOUNS = listPhrases(
  'list, details, info, information, summary, rundown, overview',
);
const LISTING_WORDS = [
  ...INFORMATION_NOUNS,
  ...CALENDAR_NOUNS,
  ...QUESTION_WORDS,
  ...ENTRY_NOUNS.map((noun) => `next ${noun}`),
  ...listPhrases(`events, meetings, appointments, reminders, plans, tasks, upcoming, availability,
    free time, things to do, more about, pending, time of, location of, do i, did i,
    have i, am i, is there, are there, anything`),
];
const TIME_WORDS = [MASK, ...listPhrases('on, at, from, this, next')];
const NON_MODIFIERS = [...REMINDER_NOUNS, ...listPhrases('new, need, have, got, calendar, event')];
const MAX_MODIFIER_COUNT = 3;

/** The words after each of `nouns` that only modifiers precede, from `minIndex` on. */
function listNounTails(words: Words, nouns: Phrases, minIndex: number): Words[] {
  const modifierCount = [...words, MASK].findIndex(
    (word) => FUNCTION_WORDS.includes(word) || word === MASK || PUNCTUATION.includes(word),
  );
  return words
    .slice(0, Math.min(modifierCount, MAX_MODIFIER_COUNT + 1))
    .map((_, index) => (index < minIndex ? undefined : stripSequence(words.slice(index), nouns)))
    .filter((tail) => tail !== undefined);
}

function startsWithTime(words: Words): boolean {
  return words.includes(MASK) && consistsOf(words.slice(0, words.indexOf(MASK)), TIME_WORDS);
}

/** A verb that is also a noun, before an occasion with no determiner and no new time: "show rehearsal at 2". */
export function canBeCompoundNoun(maskedText: string): boolean {
  const words = splitWords(maskedText);
  return (
    startsWithSequence(words, listPhrases('show, display, push, shift, bump')) &&
    listNounTails(words, OCCASION_NOUNS, 1).some(
      (tail) => startsWithTime(tail) && consistsOf(tail, TIME_WORDS) && !tail.includes('from'),
    )
  );
}

/** Whether the text names an event and holds no command, whatever its first word can also mean: "Google interview at 2". */
export function isNounPhrase(maskedText: string): boolean {
  const words = splitWords(maskedText);
  return (
    !startsWithSequence(words, NON_MODIFIERS) &&
    listNounTails(words, EVENT_NOUNS, 1).some(startsWithTime) &&
    !findEarliestCue(maskedText)
  );
}

function asksForHelp(words: Words): boolean {
  return (
    stripSequence(words, makeOptional(...HELP_REQUESTS))?.length === 0 ||
    startsWithSequence(words, ['what', 'what else'], ['can', 'do'], ['you do', 'i say', 'i ask'])
  );
}

/** "Make the call 4pm", "make my 3pm 90 minutes". In "make the call at 4" the call is a chore. */
function isRetiming([verb, ...object]: Words): boolean {
  if (verb !== 'make' || object.length < 3 || object.at(-1) !== MASK) return false;
  const newEventLinks = ['for', 'by', 'from', ...(object[0] === 'my' ? [] : ['at', 'on'])];
  return startsWithKnownEvent(object) && !hasSequence(object, newEventLinks);
}

function namesCalendar(words: Words): boolean {
  return (
    (hasSequence(words, ['calendar', 'diary']) && !hasSequence(words, ['a calendar', 'a diary'])) ||
    hasSequence(words, ['an', 'new', 'calendar'], ['event', 'entry']) ||
    hasSequence(words, ['event'], ['called', 'named', 'titled'])
  );
}

function namesTask(words: Words): boolean {
  const isList = (word: string, index: number): boolean =>
    word === 'list' &&
    hasSequence(words.slice(Math.max(0, index - 2), index), ['my', 'the', 'a', 'to']);
  return hasSequence(words, TASK_WORDS) || words.some(isList);
}

/** "Start the new job on June 1", "get an appointment": the verb of a chore, with an occasion. */
function arrangesOccasion(words: Words): boolean {
  const command =
    stripSequence(words, makeOptional(MASK), makeOptional(','), makeOptional('add')) ?? words;
  const commitment = stripSequence(command, ['start the']);
  const entry = stripSequence(command, ['get', 'get me', 'fix'], makeOptional('a', 'an'));
  if (commitment)
    return (
      startsWithEvent(commitment, COMMITMENT_NOUNS) &&
      !hasSequence(commitment, COMMITMENT_NOUNS, ['for'])
    );
  if (entry)
    return (
      !FUNCTION_WORDS.includes(entry[0] ?? '') &&
      startsWithEvent(entry, [...(command[1] === 'me' ? EVENT_NOUNS : ENTRY_NOUNS), 'room'])
    );
  return startsWithSequence(command, ['start on'], makeOptional('the'), MASKED_TIME);
}

function statesObligation(words: Words): boolean {
  const isAttending =
    hasSequence(words, OBLIGATIONS, [
      ...ATTENDING_VERBS,
      ...listPhrases('schedule, set up, add, create'),
    ]) && !hasSequence(words, ['go over', 'go through']);
  return hasSequence(words, OBLIGATIONS) && !isAttending;
}

/** "I need a lunch on my calendar", "update my calendar with the trip" */
function asksForNewEntry(words: Words): boolean {
  const wishes = listPhrases('need, want, like, get, send me, set');
  return (
    (hasSequence(words, wishes, [...INDEFINITE_DETERMINERS, 'something', 'plans']) &&
      !hasSequence(words, INFORMATION_NOUNS)) ||
    (startsWithSequence(words, CHANGE_VERBS) && hasSequence(words, ['with', 'to']))
  );
}

function asksForListing(words: Words): boolean {
  if (asksForNewEntry(words)) return false;
  return (
    hasSequence(words, LISTING_WORDS) ||
    startsWithSequence(words, ['everything']) ||
    (isSequenceAt(words, 0, ['free', 'busy']) && words.slice(1, 3).includes(MASK))
  );
}

function asksForPlan(words: Words, when: TimeSpec): boolean {
  if (when.time || when.durationMin || when.dayPart || when.allDay) return false;
  const planRest = stripSequence(
    words,
    listPhrases('make, create, build, draft, generate, give, i need, i want'),
    makeOptional('me'),
    ['a', 'my', 'the'],
    makeOptional(MASK, 'week'),
    ['plan'],
  );
  const rest = planRest ?? stripSequence(words, PLAN_VERBS);
  if (!rest || !consistsOf(rest, PLAN_FILLERS) || startsWithSequence(words, ['schedule for']))
    return false;
  if (words[0] === 'find') return hasSequence(rest, ['tasks', 'goals']);
  return (
    Boolean(when.isPeriod) ||
    hasSequence(words, [
      ...PLAN_OBJECTS,
      ...listPhrases('plan, planning, replan, re-plan, organize, organise'),
    ])
  );
}

function startsWithChore(words: Words): boolean {
  const command =
    stripSequence(words, makeOptional(MASK, `${MASK},`), makeOptional('add')) ?? words;
  const object = stripSequence(command, CHORE_VERBS);
  if (object)
    return (
      command[0] === 'follow' ||
      !(
        startsWithSequence(object, ['with', "'s"]) || startsWithSequence(command, ['check out the'])
      )
    );
  const weakObject = stripSequence(command, WEAK_CHORE_VERBS);
  if (weakObject) return listNounTails(weakObject.slice(0, 2), EVENT_NOUNS, 0).length === 0;
  return startsWithSequence(
    command,
    ['book'],
    makeOptional('the', 'a', 'my'),
    listPhrases('flight, flights, ticket, tickets, hotel, hotels'),
  );
}

/** "Book a team meeting before Friday" is an event in spite of its deadline. */
function asksForMeeting(words: Words): boolean {
  const object = stripSequence(
    words,
    [...CREATE_VERBS, 'i need', 'i want'],
    makeOptional('me'),
    makeOptional('a', 'an'),
  );
  // Any other occasion can be work to prepare: "presentation by Friday".
  const isOccasion = object && !words.includes('by') && !startsWithChore(words);
  return startsWithEvent(
    object ?? stripSequence(words, ['a', 'an']) ?? words,
    isOccasion ? EVENT_NOUNS : ['meeting', 'appointment'],
  );
}

function describesTask(words: Words, when: TimeSpec): boolean {
  // A task has no end time, so a range is an event: "time for chores from 1 to 4".
  if (namesCalendar(words) || (when.endTime && !hasSequence(words, ['task', ...REMINDER_NOUNS])))
    return false;
  if (namesTask(words) || (when.bound === 'before' && !asksForMeeting(words))) return true;
  if (when.time || when.allDay || arrangesOccasion(words)) return false;
  return statesObligation(words) || startsWithChore(words);
}

/** `maskedText` is the normalized request with its expressions of time masked. */
export function classifyRequest(maskedText: string, when: TimeSpec): RequestClass {
  const words = splitWords(maskedText);
  if (asksForHelp(words)) return 'help';
  if (when.time && !when.bound && isNounPhrase(maskedText)) return 'createEvent';
  if (isUnsupported(words)) return 'unsupported';
  if (asksForPlan(words, when)) return 'planWeek';

  if ((when.time ?? when.durationMin) && isRetiming(words)) return 'moveEvent';
  const cue = findEarliestCue(maskedText);
  // "Cancel the subscription by Friday" has a deadline, which a change to an event does not.
  const isChore =
    when.bound === 'before' && !hasSequence(words, EVENT_WORDS) && words.includes('by');
  if (cue === 'deleteEvent' && isChore) return 'createTask';
  if (cue === 'createTask' && namesCalendar(words)) return 'createEvent';
  if (cue === 'query' && when.time && canBeCompoundNoun(maskedText)) return 'createEvent';
  if (cue && cue !== 'create') return cue;
  if (
    !cue &&
    (!when.time ||
      startsWithSequence(
        words,
        makeOptional('my', 'all'),
        ['events', 'meetings', 'appointments'],
        ['happening', 'between', 'after', 'before'],
      )) &&
    asksForListing(words)
  )
    return 'query';
  if (describesTask(words, when)) return 'createTask';
  const isEvent =
    cue ||
    (asksForNewEntry(words) && hasSequence(words, CALENDAR_NOUNS)) ||
    hasSequence(words, [MASK, ...EVENT_WORDS]) ||
    startsWithSequence(
      words,
      listPhrases("i'll be, i will be, i'm having, i am having, i want to go"),
    ) ||
    hasSequence(words, ["i'm", 'i am', 'need to'], ['going', ...ATTENDING_VERBS]);
  return isEvent ? 'createEvent' : 'unsupported';
}
