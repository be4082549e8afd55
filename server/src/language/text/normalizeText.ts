import {
  applyRewrites,
  CHARACTER_REWRITES,
  convertSpokenNumbers,
  DAY_WORDS,
  listPhrases,
  listTokens,
  type LocalDate,
  makeOptional,
  type Rewrite,
  startsWithSequence,
  stripSequence,
  type Words,
} from '@daylark/core';

import { countLeadInWords } from '../cues/leadIns.ts';
import {
  COMMAND_VERBS,
  DELETE_VERBS,
  OCCASION_NOUNS,
  PUNCTUATION,
  QUESTION_WORDS,
} from '../lexicon.ts';
import { removeSequences, shortenRepeatedly, stripSuffix } from './phrases.ts';
import { applySelfCorrections } from './selfCorrections.ts';
import { correctFirstWord, correctSpelling } from './spelling.ts';

const PUNCTUATION_REWRITES: Rewrite[] = [
  ...CHARACTER_REWRITES,
  [/…|\.{2,}/g, ', '],
  [/[\s\p{Cc}\p{Co}]+/gu, ' '],
  [/ ?([,.;!?-])(?:\1)+/g, '$1'],
];

const FILLER_REWRITES: Rewrite[] = [
  // Case-sensitive, because "ER" and "UM" are names.
  [/,? ?(?<![\p{L}'-])(?:[Uu][mh]+|[Ee]rm?|[Aa]h+|[Hh]m+|[Mm]m+)(?![\p{L}'-])[,.]?/gu, ''],
  [/, (?:like|you know|let me see|let's see|let's say),|(?<!\bdo) you know\b,?/gi, ''],
  [/(?<=\b(?:at|for|around|about|in)) (?:like|maybe|say|roughly|approximately)\b/gi, ''],
  [/\b(a|an|the|to|at|on|my|with|for|i|add|move|cancel)(?: \1\b)+/gi, '$1'],
];

/** A lone word before one of these addresses the assistant, by whatever name it was heard as. */
const REQUEST_STARTS = [
  ...listPhrases(`can you, could you, would you, will you, remind me, tell me, show me, give me, i want,
    i need, i would like, what's, what is, what are, what do, what time, when's, when is, how many,
    do i have, am i, is there, are there, add, create`),
  ...DELETE_VERBS.filter((verb) => !verb.endsWith('ing')),
];
/** These belong to the request, so they are no name of the assistant. */
const SENTENCE_WORDS = [
  ...QUESTION_WORDS,
  ...DAY_WORDS,
  ...OCCASION_NOUNS,
  ...COMMAND_VERBS,
  ...listPhrases(`check, see, show, list, know, me, i, we, never, not, noon, daily, weekly, monthly,
    everyday, might, may, should, or`),
];

const CLOSINGS = [
  ...PUNCTUATION,
  ...listPhrases(`thanks, thanks a lot, thank you, thank you very much, thank you so much, cheers, for me,
    if you can, if you could, if you don't mind, if possible, will you, would you, could you, ok, okay,
    instead, or so, i think, i guess, daylark, lark, as well, also`),
];

function startsWithWakeWord(words: Words): boolean {
  const rest = stripSequence(words.slice(1), makeOptional(',')) ?? [];
  return (
    /^[a-z]+$/.test(words[0] ?? '') &&
    !startsWithSequence(words, SENTENCE_WORDS) &&
    (startsWithSequence(rest, REQUEST_STARTS) ||
      startsWithSequence(rest, COMMAND_VERBS, listPhrases('a, an, my, all, everything')))
  );
}

/** The number of words in "open my calendar and", when a command follows. */
function countNavigationWords(words: Words): number {
  const calendarIndex = words.slice(0, 5).indexOf('calendar');
  const opensCalendar =
    calendarIndex > 0 &&
    startsWithSequence(words, listPhrases('open, bring up, pull up, go to, go into'));
  const command = stripSequence(
    words.slice(calendarIndex + 1),
    makeOptional(','),
    makeOptional('and'),
    makeOptional('then'),
  );
  return opensCalendar && command && startsWithSequence(command, COMMAND_VERBS)
    ? words.length - command.length
    : 0;
}

function stripOpening(text: string): string {
  const tokens = listTokens(text);
  const words = tokens.map(({ word }) => word);
  const count =
    countLeadInWords(words) || countNavigationWords(words) || Number(startsWithWakeWord(words));
  return text.slice(tokens[count]?.start ?? text.length);
}

function stripPoliteness(text: string): string {
  const openText = shortenRepeatedly(text.trim(), (rest) => stripSuffix(rest, CLOSINGS));
  return shortenRepeatedly(openText, stripOpening);
}

/** Reduces speech or typing to the plain request. Letter case is kept for the title. */
export function normalizeText(text: string, today: LocalDate): string {
  const spelledText = correctSpelling(applyRewrites(text, PUNCTUATION_REWRITES).trim());
  // The comma of "I'm ill, please cancel the gym" divides two clauses, so it stays.
  const fluentText = removeSequences(
    applyRewrites(spelledText, FILLER_REWRITES),
    ['please', 'kindly'],
    makeOptional(','),
  );
  const plainText = convertSpokenNumbers(correctFirstWord(stripPoliteness(fluentText)));
  return stripPoliteness(applySelfCorrections(plainText, today));
}
