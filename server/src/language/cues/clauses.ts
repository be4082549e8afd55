import {
  isSequenceAt,
  listPhrases,
  listSequenceEnds,
  MASK,
  type Phrases,
  stripSequence,
  type Words,
} from '@daylark/core';

import { EVENT_NOUNS } from '../lexicon.ts';

const CLAUSE_LINKS = [',', '.', ';', MASK, 'so', 'and', 'then', 'you'];
const DEFINITE_DETERMINERS = listPhrases('the, my, our, that');
/** These end a noun phrase, so the word before them is its head. */
const PHRASE_LINKS = [
  MASK,
  ',',
  '.',
  ...listPhrases('on, at, in, from, for, to, and, with, during, until, time, i, that'),
];
const MAX_MODIFIER_COUNT = 3;

/** The index of the first clause, which can also follow a leading time, that `isMatch` accepts, or -1. */
export function findClause(
  words: Words,
  isMatch: (clause: Words, previousWord?: string) => boolean,
): number {
  return words.findIndex((_, index) => {
    const previousWord = words[index - 1];
    const isStart = previousWord === undefined || CLAUSE_LINKS.includes(previousWord);
    return isStart && isMatch(words.slice(index), previousWord);
  });
}

/** Whether the first noun phrase is an event: "team meeting at 3", but not "meeting notes". */
export function startsWithEvent(words: Words, nouns: Phrases = EVENT_NOUNS): boolean {
  for (let index = 0; index <= MAX_MODIFIER_COUNT; index += 1) {
    const isHead = listSequenceEnds(words, index, nouns).some(
      (end) => end === words.length || isSequenceAt(words, end, PHRASE_LINKS),
    );
    if (isHead) return true;
    if (words[index] !== MASK && isSequenceAt(words, index, PHRASE_LINKS)) return false;
  }
  return false;
}

/** The words after "the", "my" or "Friday's", which refer to something that exists already. */
export function stripDefiniteDeterminer(words: Words): Words | undefined {
  return stripSequence(words, [...DEFINITE_DETERMINERS, `${MASK}'s`]);
}

/** "The call with Jo", "my 3pm" */
export function startsWithKnownEvent(words: Words): boolean {
  const phrase = stripDefiniteDeterminer(words);
  return phrase !== undefined && startsWithEvent(phrase, [...EVENT_NOUNS, MASK]);
}
