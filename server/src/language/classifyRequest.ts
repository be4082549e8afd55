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
  regex,
  splitWords,
  startsWithSequence,
  stripSequence,
  type TimeSpec,
  type Words,
} from '@daylark/core';

import { startsWithEvent, startsWithKnownEvent } from './cues/clauses.ts';
import { findEarliestCue } from './findEarliestCue.ts';
import {
  CALENDAR_NOUNS,
  CHORE_VERB,
  COMMITMENT_NOUNS,
  CREATE_VERB,
  DELETE_VERB,
  ENTRY_NOUN,
  ENTRY_NOUNS,
  EVENT_NOUNS,
  FUNCTION_WORD,
  FUNCTION_WORDS,
  MOVE_VERB,
  OCCASION_NOUN,
  OCCASION_NOUNS,
  PLANNER_NOUN,
  QUESTION_WORD,
  QUESTION_WORDS,
  REMINDER_NOUNS,
  TASK_NOUNS,
  WEAK_CHORE_VERB,
} from './lexicon.ts';

export type RequestClass = AssistantActionType | 'help' | 'unsupported';

const HELP_REQUESTS = listPhrases(
  'help, help me, who are you, how does this work, how do you work',
);

const OTHER_DOMAIN_PATTERN = regex`
  ^(?:(?:turn|switch) (?:on|off|up|down|the)\b(?!.*\b${PLANNER_NOUN}\b)|(?:set|start) (?:an? |the )?(?:${MASK}+ )?timer\b
  |(?:navigate|translate|define|calculate|convert|sing|google|rename|extend|shorten|mute)\b(?!-|(?<=google) (?!${FUNCTION_WORD}\b)\w+ (?:\w+ )?${MASK})
  |(?:don't|never) (?:${DELETE_VERB}|${MOVE_VERB}|${CREATE_VERB})\b|what day is it$
  |(?:what|which|how many)\b.*\b(?:have i (?:done|finished|completed)|did i (?:finish|complete|get done))\b
  |mark\b.*\b(?:not (?:done|complete|finished)|undone|incomplete)$|make\b.*\b(?:longer|shorter)$
  |(?:${QUESTION_WORD}|is|will|tell|show|give|read|check|any)\b(?!.*\b${PLANNER_NOUN}\b)
  .*\b(?:weather|forecast|temperature|rain(?:ing)?|snow(?:ing)?|news|jokes?|traffic|stocks?|score|won|recipe)\b
  |what(?:'s the| is the)? time(?: is it)?(?: now| in \w+)?$|how (?:are you|do (?:i|you)|to)\b)`;

const PLAN_PATTERN = regex`
  ^(?:(?:re-?)?plan(?:ning)?|organi[sz]e|schedule(?! for)|arrange|structure|sort|map|lay|fill|block|work|figure|draft|set up
  |(?:make|create|build|draft|generate|give|i need|i want)(?: me)? (?:a|my|the) (?:${MASK}+ |week )?plan
  |find time (?=for my (?:tasks|goals)))
  (?: ?(?:\b(?:out|in|up|for|of|all|my|the|our|and|rest|remainder|whole|entire|work|week|day|ahead|tasks|goals|me)\b|${MASK}))*$`;

const CHORE_PATTERN = regex`^(?:${MASK}+,? )?(?:add )?(?:${CHORE_VERB}\b(?! with\b|'s)|${WEAK_CHORE_VERB}\b(?!(?: (?!the|my|for)\w+)? (?:${ENTRY_NOUN}|${OCCASION_NOUN})\b)|follow up\b|book (?:the |a |my )?(?:flight|ticket|hotel)s?\b)`;
const MEETING_PATTERN = regex`^(?:${CREATE_VERB} )?(?:an? (?:\w+ )?)?(?:meeting|appointment)(?! (?:notes|minutes|agenda))`;

const TASK_WORDS = [...TASK_NOUNS, ...REMINDER_NOUNS, 'alarm', 'due', 'a note'];
const EVENT_WORDS = [...EVENT_NOUNS, 'meet'];
const OBLIGATIONS = listPhrases('need to, have to, got to, ought to, i must, i should');
const ATTENDING_VERBS = listPhrases('meet, attend, go, spend, be at');
const LISTING_WORDS = [
  ...CALENDAR_NOUNS,
  ...QUESTION_WORDS,
  ...ENTRY_NOUNS.map((noun) => `next ${noun}`),
  ...listPhrases(`events, meetings, appointments, reminders, plans, tasks, list, upcoming, availability,
    free time, things to do, details, info, information, pending, time of, location of, do i, did i,
    have i, am i, is there, are there`),
];
const TIME_WORDS = [MASK, ...listPhrases('on, at, from, this, next')];
const NON_MODIFIERS = [...REMINDER_NOUNS, ...listPhrases('new, need, have, got, calendar, event')];
const MAX_MODIFIER_COUNT = 3;

/** The words after each of `nouns` that only modifiers precede, from `minIndex` on. */
function listNounTails(words: Words, nouns: Phrases, minIndex: number): Words[] {
  const modifierCount = [...words, MASK].findIndex(
    (word) => FUNCTION_WORDS.includes(word) || !/^\w/.test(word),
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
    hasSequence(words, ['an', 'new', 'calendar'], ['event', 'entry'])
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
      startsWithEvent(entry, command[1] === 'me' ? EVENT_NOUNS : ENTRY_NOUNS)
    );
  return startsWithSequence(command, ['start on'], makeOptional('the'), MASKED_TIME);
}

function statesObligation(words: Words): boolean {
  const isAttending =
    hasSequence(words, OBLIGATIONS, ATTENDING_VERBS) &&
    !hasSequence(words, ['go over', 'go through']);
  return hasSequence(words, OBLIGATIONS) && !isAttending;
}

function asksForListing(words: Words): boolean {
  return (
    hasSequence(words, LISTING_WORDS) ||
    startsWithSequence(words, ['everything', 'anything']) ||
    (isSequenceAt(words, 0, ['free', 'busy']) && words.slice(1, 3).includes(MASK))
  );
}

function describesTask(maskedText: string, words: Words, when: TimeSpec): boolean {
  if (namesCalendar(words)) return false;
  if (namesTask(words) || (when.bound === 'before' && !MEETING_PATTERN.test(maskedText)))
    return true;
  if (when.time || when.allDay || arrangesOccasion(words)) return false;
  return statesObligation(words) || CHORE_PATTERN.test(maskedText);
}

/** `maskedText` is the normalized request with its expressions of time masked. */
export function classifyRequest(maskedText: string, when: TimeSpec): RequestClass {
  const words = splitWords(maskedText);
  if (asksForHelp(words)) return 'help';
  if (when.time && !when.bound && isNounPhrase(maskedText)) return 'createEvent';
  if (OTHER_DOMAIN_PATTERN.test(maskedText)) return 'unsupported';
  const namesOnlyDays = !when.time && !when.durationMin && !when.dayPart && !when.allDay;
  const isPlanObject = when.isPeriod || /plan|week|day|tasks|goals|^organi/i.test(maskedText);
  if (namesOnlyDays && isPlanObject && PLAN_PATTERN.test(maskedText)) return 'planWeek';

  if ((when.time ?? when.durationMin) && isRetiming(words)) return 'moveEvent';
  const cue = findEarliestCue(maskedText);
  // "Cancel the subscription by Friday" has a deadline, which a change to an event does not.
  const isChore =
    when.bound === 'before' && !hasSequence(words, EVENT_WORDS) && words.includes('by');
  if (cue === 'deleteEvent' && isChore) return 'createTask';
  if (cue === 'createTask' && namesCalendar(words)) return 'createEvent';
  if (cue === 'query' && when.time && canBeCompoundNoun(maskedText)) return 'createEvent';
  if (cue && cue !== 'create') return cue;
  if (!cue && !when.time && asksForListing(words)) return 'query';
  if (describesTask(maskedText, words, when)) return 'createTask';
  const isEvent =
    cue ||
    hasSequence(words, [MASK, ...EVENT_WORDS]) ||
    hasSequence(words, ["i'm", 'i am', 'need to'], ['going', ...ATTENDING_VERBS]);
  return isEvent ? 'createEvent' : 'unsupported';
}
