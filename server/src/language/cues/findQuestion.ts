import {
  hasSequence,
  listPhrases,
  makeOptional,
  MASK,
  MASKED_TIME,
  type Phrases,
  startsWithSequence,
  stripSequence,
  type Words,
} from '@daylark/core';

import {
  ARTICLES,
  CALENDAR_NOUNS,
  ENTRY_NOUNS,
  INDEFINITE_DETERMINERS,
  OCCASION_NOUNS,
  PLANNER_NOUNS,
  QUESTION_WORDS,
  REMIND_VERBS,
  REMINDER_NOUNS,
} from '../lexicon.ts';
import { findClause, findWord, selectEarliest, startsWithEvent } from './clauses.ts';
import { asksForTimeSlot } from './findCreation.ts';

const REMINDER_FRAMES = [...REMIND_VERBS.map((verb) => `${verb} me`), 'let me know'];
const INDIRECT_VERBS = [
  ...listPhrases(
    "remind me, let me know, tell me, know, see, check, find out, confirm, can't remember, don't remember, forgot, wonder, wondering",
  ),
];
const PERSONAL_AUXILIARIES = listPhrases("do, did, have, will, should, can, could, aren't, didn't");
const YES_NO_OPENERS = listPhrases(
  'is, are, was, were, does, did, has, any, anything, will my, will the, will it, have you, i have any',
);
const INFORMING_VERBS = listPhrases('tell me, give me, brief me, update me, inform me');
/** These ask for information whatever their object is. */
const ASKING_VERBS = [
  ...INFORMING_VERBS,
  ...listPhrases(`show, list, display, describe, explain, summarize, summarise, recap, verify, know, hear,
    find out, let me see, let me hear, i wonder, walk me through, run me through, talk me through,
    take me through, look up, look for, search, locate, find my, find me my, find our,  find me the, find an event, find me an event, pull up,
    bring up, fill me in, catch me up, get me up to, bring me up to, got any, got anything, check for, give a list`),
];
/** These ask only when the planner is their object: compare "check the oven". */
const INSPECTING_VERBS = listPhrases(
  'check, read, view, find, look, go over, go through, tell, provide, confirm',
);
const FETCHING_VERBS = listPhrases('open, see, i need to see, i want to see, get, give, review');
const PLURAL_ENTRIES = [
  ...CALENDAR_NOUNS,
  ...listPhrases('events, meetings, appointments, plans, tasks, reminders'),
];

/** Openings that look like a request for information and ask for something new. */
const FALSE_OPENINGS: Phrases[][] = [
  [["will's", 'will and']],
  [listPhrases('show at, show me as, search committee, check in with, check up with')],
  [INFORMING_VERBS, makeOptional(MASK, 'later'), ['to', 'when it']],
  [
    [...INFORMING_VERBS, ...FETCHING_VERBS],
    makeOptional('me'),
    ARTICLES,
    makeOptional(MASK),
    REMINDER_NOUNS,
  ],
];

function asksForNewEntry(object: Words | undefined): boolean {
  const phrase = object && stripSequence(object, makeOptional('me'), ARTICLES);
  return phrase !== undefined && startsWithEvent(phrase, [...ENTRY_NOUNS, ...REMINDER_NOUNS]);
}

function isDirectQuestion(clause: Words, previousWord?: string): boolean {
  const rest = stripSequence(clause, makeOptional('at', 'on', 'for', 'with'), QUESTION_WORDS);
  if (rest) {
    const isProposal = startsWithSequence(
      rest,
      ['about'],
      makeOptional(...ARTICLES),
      OCCASION_NOUNS,
    );
    return previousWord !== 'and' && !isProposal;
  }
  if (startsWithSequence(clause, ['can', 'could'], ['i', 'we'], ['meet'])) return false;
  if (startsWithSequence(clause, PERSONAL_AUXILIARIES, ['i', 'we']))
    return !asksForNewEntry(stripSequence(clause, ['can', 'could'], ['i', 'we'], ['get', 'have']));
  return (
    startsWithSequence(clause, ['is', 'are', 'was', 'were', 'will'], ['there']) ||
    startsWithSequence(
      clause,
      listPhrases('am i, do you know, do you have, do you see, do you remember'),
    )
  );
}

function isIndirectQuestion(words: Words): boolean {
  const rest = stripSequence(words, INDIRECT_VERBS, makeOptional('of', 'about'));
  return (
    rest !== undefined &&
    startsWithSequence(rest, [...QUESTION_WORDS, 'if', 'whether']) &&
    !startsWithSequence(rest, ['when it', 'when to'])
  );
}

function isPlannerInspection(words: Words): boolean {
  const fetched = stripSequence(words, FETCHING_VERBS);
  const isFetch =
    fetched &&
    startsWithSequence(fetched, [
      MASK,
      ...CALENDAR_NOUNS,
      ...listPhrases('me, my, the, all, up, next'),
    ]);
  const object = isFetch ? fetched : stripSequence(words, INSPECTING_VERBS);
  if (!object || asksForNewEntry(object)) return false;
  return (
    hasSequence(object, [...PLANNER_NOUNS, 'availability', 'details']) ||
    stripSequence(words, ['check', 'read', 'read out', 'read me'], MASKED_TIME)?.length === 0
  );
}

/** "Remind me of my meetings" */
function isListingReminder(words: Words): boolean {
  const object = stripSequence(
    words,
    REMINDER_FRAMES,
    makeOptional('of', 'about'),
    makeOptional('all', 'any', 'all of', 'any of'),
    makeOptional('my', 'the'),
  );
  if (!object) return false;
  return (
    startsWithSequence(
      object,
      makeOptional(MASK, `${MASK}'s`, 'upcoming', 'pending'),
      PLURAL_ENTRIES,
    ) || stripSequence(object, ['next'], ENTRY_NOUNS)?.length === 0
  );
}

function opensWithQuery(words: Words): boolean {
  if (FALSE_OPENINGS.some((tables) => startsWithSequence(words, ...tables))) return false;
  const setsStatus = words[0] === 'show' && hasSequence(words, ['as'], ['busy', 'away', 'out']);
  const setsAlert =
    startsWithSequence(words, INFORMING_VERBS) &&
    hasSequence(words, MASKED_TIME, ['before', 'in advance']);
  if (setsStatus || setsAlert || asksForTimeSlot(words)) return false;
  return (
    startsWithSequence(words, [...YES_NO_OPENERS, ...ASKING_VERBS]) ||
    (words[0] === 'will' && hasSequence(words.slice(2), ['be', 'attend', 'come'])) ||
    startsWithSequence(
      words,
      ['find', 'find me'],
      makeOptional(...ARTICLES, 'some'),
      makeOptional('free', 'open'),
      [MASK, ...listPhrases('time, slot, slots, gap, gaps')],
    ) ||
    (words[0] === 'find' &&
      startsWithEvent(words.slice(1)) &&
      !startsWithSequence(words.slice(1), INDEFINITE_DETERMINERS)) ||
    isPlannerInspection(words) ||
    isListingReminder(words)
  );
}

/** The index of the first word that asks for information, or -1. */
export function findQuestion(words: Words): number {
  if (opensWithQuery(words)) return 0;
  return selectEarliest(findClause(words, isDirectQuestion), findWord(words, isIndirectQuestion));
}
