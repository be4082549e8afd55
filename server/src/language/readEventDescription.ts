import { globalRegex } from '@daylark/core';

import { removeTimePhrases } from './extractTitle.ts';
import type { Interpretation } from './interpretation.ts';
import {
  CALENDAR_NOUN,
  DELETE_VERB,
  MOVE_VERB,
  REPORTED_WISH,
  TASK_NOUN,
  WEAK_DELETE_VERB,
  WEAK_MOVE_VERB,
} from './lexicon.ts';
import { isStopWord } from './text/stopWords.ts';

const COMMAND_PATTERN = globalRegex`^(?:${WEAK_DELETE_VERB}|${MOVE_VERB}|${WEAK_MOVE_VERB}|take|check|read|open|view|list|show|search|look up)\b|\b(?:${DELETE_VERB}|${MOVE_VERB}|skipping|ditching|(?:running|starting) (?:late|early)|due date|(?<= )${TASK_NOUN})\b|${REPORTED_WISH}\b`;
const CONTAINER_PATTERN = globalRegex`\b(?:(?:from|on|in|off) (?:my|the) \w+ )?${CALENDAR_NOUN}\b`;
const BULK_PATTERN =
  /\b(?:all(?![ -]hands)|everything|events|meetings|appointments|plans)\b|^(?:clear|wipe|empty|free up)\b/i;

/** The part of a request that describes an existing event, and how it selects among several. */
export function readEventDescription(
  maskedText: string,
): Pick<Interpretation, 'title' | 'position' | 'isBulk'> {
  const text = removeTimePhrases(maskedText);
  const words = text
    .replace(COMMAND_PATTERN, '')
    .replace(CONTAINER_PATTERN, '')
    .split(/[\s,.;!?"]+/);
  const isKeyword = (word: string): boolean => word !== '' && !isStopWord(word);
  const position = /\b(?:next|first|last(?!$))\b/i.exec(text)?.[0].toLowerCase();
  return {
    title: words
      .slice(Math.max(0, words.findIndex(isKeyword)), words.findLastIndex(isKeyword) + 1)
      .join(' '),
    position: position as Interpretation['position'],
    isBulk: BULK_PATTERN.test(text),
  };
}
