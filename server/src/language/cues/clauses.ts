import {
  endsWithSequence,
  isSequenceAt,
  listPhrases,
  listSequenceEnds,
  makeOptional,
  MASK,
  type Phrases,
  startsWithSequence,
  stripSequence,
  type Words,
} from '@daylark/core';

import {
  CHORE_VERBS,
  DEFINITE_DETERMINERS,
  EVENT_NOUNS,
  FALSE_COMMANDS,
  WEAK_CHORE_VERBS,
} from '../lexicon.ts';
import { countLeadInWords } from './leadIns.ts';

const CLAUSE_LINKS = [...',.;!?', MASK, 'so', 'and', 'then', 'but', 'you'];
/** These end a noun phrase, so the word before them is its head. */
const PHRASE_LINKS = [
  MASK,
  ',',
  '.',
  ...listPhrases(
    'on, at, in, from, for, to, and, with, during, until, before, after, by, time, i, that',
  ),
];
const HEDGES = listPhrases(
  "about, might, may, whether, not, don't, doesn't, won't, didn't, never, shouldn't",
);
const MAX_LEAD_IN_LENGTH = 12;
const MAX_MODIFIER_COUNT = 3;

/**
 * The index of the first clause that `isMatch` accepts, or -1. A clause starts at the first word,
 * after a link or a time, and again after its lead-in.
 */
export function findClause(
  words: Words,
  isMatch: (clause: Words, previousWord?: string) => boolean,
): number {
  return words.findIndex((_, index) => {
    const previousWord = words[index - 1];
    if (previousWord !== undefined && !CLAUSE_LINKS.includes(previousWord)) return false;
    const clause = words.slice(index);
    return isMatch(
      clause.slice(countLeadInWords(clause.slice(0, MAX_LEAD_IN_LENGTH))),
      previousWord,
    );
  });
}

/** The first index at which `isMatch` accepts the remaining words, given the earlier ones, or -1. */
export function findWord(words: Words, isMatch: (rest: Words, earlier: Words) => boolean): number {
  return words.findIndex((_, index) => isMatch(words.slice(index), words.slice(0, index)));
}

/** The lowest of `indexes` that is not -1, or -1. */
export function selectEarliest(...indexes: number[]): number {
  const foundIndexes = indexes.filter((index) => index >= 0);
  return foundIndexes.length > 0 ? Math.min(...foundIndexes) : -1;
}

/** The words after one of `verbs` that opens `clause` as a command. */
export function getObject(clause: Words, verbs: Phrases): Words | undefined {
  const object = stripSequence(clause, verbs);
  return object?.[0] === "'s" || startsWithSequence(clause, FALSE_COMMANDS) ? undefined : object;
}

/**
 * Whether the words after `earlier` are no request, because they are negated or belong to a chore:
 * "I don't want to cancel", "call the gym to cancel", "text Jo that lunch is off".
 */
export function isSubordinate(earlier: Words): boolean {
  const isChore = startsWithSequence(earlier, [...CHORE_VERBS, ...WEAK_CHORE_VERBS]);
  return (
    endsWithSequence(
      earlier,
      HEDGES,
      makeOptional('to', 'want to', 'want you to', 'need you to', 'need to', 'have to'),
    ) ||
    (isChore && (earlier.at(-1) === 'to' || earlier.slice(2).includes('that')))
  );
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
