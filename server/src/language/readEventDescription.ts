import { hasSequence, listPhrases, splitWords, startsWithSequence } from '@daylark/core';

import { removeTimePhrases } from './extractTitle.ts';
import type { Interpretation } from './interpretation.ts';
import {
  CALENDAR_NOUNS,
  DELETE_VERBS,
  MOVE_VERBS,
  NEW_TIME_LEAD_INS,
  REPORTED_WISHES,
  TASK_NOUNS,
  WEAK_DELETE_VERBS,
  WEAK_MOVE_VERBS,
} from './lexicon.ts';
import { removeSequences, stripPrefix } from './text/phrases.ts';
import { isStopWord } from './text/stopWords.ts';

const OPENING_VERBS = [
  ...WEAK_DELETE_VERBS,
  ...WEAK_MOVE_VERBS,
  ...listPhrases('take, check, read, open, view, list, show, search, look up, locate'),
];
const COMMAND_PHRASES = [
  ...DELETE_VERBS,
  ...MOVE_VERBS,
  ...REPORTED_WISHES,
  ...NEW_TIME_LEAD_INS,
  ...CALENDAR_NOUNS,
  ...TASK_NOUNS,
  ...listPhrases(`skipping, ditching, running late, running early, starting late, starting early, due date,
    right now, a little, a bit, is actually`),
];
const PLURAL_WORDS = listPhrases('all, everything, events, meetings, appointments, plans');
const POSITIONS = ['next', 'first', 'last'] as const;

/** The part of a request that describes an existing event, and how it selects among several. */
export function readEventDescription(
  maskedText: string,
): Pick<Interpretation, 'title' | 'position' | 'isBulk'> {
  const text = removeTimePhrases(maskedText);
  const words = splitWords(removeSequences(text, ['all hands']));
  const parts = removeSequences(stripPrefix(text, OPENING_VERBS), COMMAND_PHRASES).split(
    /[\s,.;!?"]+/,
  );
  const isKeyword = (part: string): boolean => part !== '' && !isStopWord(part);
  return {
    title: parts
      .slice(Math.max(0, parts.findIndex(isKeyword)), parts.findLastIndex(isKeyword) + 1)
      .join(' '),
    // A final "last" is the verb of "how long does it last".
    position: POSITIONS.find((position) =>
      (position === 'last' ? words.slice(0, -1) : words).includes(position),
    ),
    isBulk:
      hasSequence(words, PLURAL_WORDS) ||
      startsWithSequence(words, listPhrases('clear, wipe, empty, free up')),
  };
}
