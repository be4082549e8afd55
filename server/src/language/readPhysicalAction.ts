import {
  hasSequence,
  listPhrases,
  makeOptional,
  MASK,
  MASKED_TIME,
  splitWords,
  startsWithSequence,
} from '@daylark/core';

import { CALENDAR_NOUNS, EVENT_NOUNS, REPORTED_WISHES, TASK_NOUNS } from './lexicon.ts';
import { findSplit, matchPrefix } from './text/phrases.ts';

/** `movedObject` is absent for a removal. */
export type PhysicalAction = { isReported: boolean; movedObject?: string };

const TEMPORAL_WORDS =
  listPhrases(`to be, to not, to sometime, earlier, later, sooner, to after, to before,
  a time, a day, another day, another time, a different day, a different time`);
const CONTAINERS = [
  ...CALENDAR_NOUNS,
  ...TASK_NOUNS,
  ...listPhrases('list, events, reminders, appointments'),
];
const MAX_NOUN_PHRASE_LENGTH = 4;

function readMovedObject(command: string): string | undefined {
  const object = matchPrefix(command, ['move', 'shift', 'rearrange']);
  const words = splitWords(object ?? '');
  const isEvent =
    hasSequence(words.slice(0, MAX_NOUN_PHRASE_LENGTH), EVENT_NOUNS) ||
    startsWithSequence(words, makeOptional('my', 'the', 'our'), MASKED_TIME) ||
    hasSequence(words, TEMPORAL_WORDS);
  return isEvent ? undefined : object;
}

function isPhysicalRemoval(command: string): boolean {
  const object = matchPrefix(
    command,
    listPhrases('remove, delete, erase, drop, take, scratch, strike'),
  );
  const split = findSplit(object ?? '', ['from', 'off', 'out of']);
  if (!split?.before || !split.after) return false;
  const source = splitWords(split.after);
  return (
    !hasSequence(splitWords(split.before), [...EVENT_NOUNS, MASK]) &&
    !hasSequence(source, CONTAINERS) &&
    !startsWithSequence(source, makeOptional('the', 'my'), MASKED_TIME)
  );
}

/** A verb of moving or removing whose object is no calendar entry: "Tom needs to move the sofa", "remove Sam from lunch". */
export function readPhysicalAction(maskedText: string): PhysicalAction | undefined {
  const wish = findSplit(maskedText, REPORTED_WISHES);
  const command = wish?.after ?? maskedText;
  const movedObject = readMovedObject(command);
  return movedObject || isPhysicalRemoval(command)
    ? { isReported: wish !== undefined, movedObject }
    : undefined;
}
