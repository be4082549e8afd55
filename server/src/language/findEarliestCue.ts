import {
  hasSequence,
  listPhrases,
  makeOptional,
  splitWords,
  startsWithSequence,
  type Words,
} from '@daylark/core';

import { findClause, selectEarliest } from './cues/clauses.ts';
import { findCreation, findReminder } from './cues/findCreation.ts';
import { findDeletion, isDeleteCommand } from './cues/findDeletion.ts';
import { findMove, isIndirectMove, isMoveCommand } from './cues/findMove.ts';
import { findQuestion } from './cues/findQuestion.ts';
import { CALENDAR_NOUNS } from './lexicon.ts';

/** `create` is a new event or task; the rest of the request tells which. */
export type Cue = 'query' | 'deleteEvent' | 'moveEvent' | 'createTask' | 'create';

/** The cue that starts earliest decides, so "remind me to cancel the gym" is a task. The order breaks a tie. */
const CUE_FINDERS: [Cue, (words: Words) => number][] = [
  ['query', findQuestion],
  ['deleteEvent', findDeletion],
  ['moveEvent', findMove],
  ['createTask', findReminder],
  ['create', findCreation],
];

const SEARCH_VERBS = listPhrases('find, look, search, locate, open, get, go, check my, check the');

/** The cue of a clause that deletes or moves what an earlier clause introduced. */
function findLaterChange(words: Words): Cue | undefined {
  if (findClause(words, isDeleteCommand) > 0) return 'deleteEvent';
  return findClause(words, isMoveCommand) > 0 ? 'moveEvent' : undefined;
}

export function findEarliestCue(maskedText: string): Cue | undefined {
  const words = splitWords(maskedText);
  if (isIndirectMove(words)) return 'moveEvent';
  const indexes = CUE_FINDERS.map(([, findCue]) => findCue(words));
  const earliestIndex = selectEarliest(...indexes);
  const cue = earliestIndex < 0 ? undefined : CUE_FINDERS[indexes.indexOf(earliestIndex)]?.[0];

  // "Find the dentist and cancel it"
  if (cue === 'query' && startsWithSequence(words, SEARCH_VERBS)) {
    const isRemoval = hasSequence(words, ['off', 'out of'], ['my', 'the'], CALENDAR_NOUNS);
    return findLaterChange(words) ?? (isRemoval ? 'deleteEvent' : cue);
  }
  // "I have a lunch tomorrow" announces an event, unless a question or a command follows.
  const isAnnouncement = startsWithSequence(
    words,
    ['i have', 'we have', "i've", "we've"],
    makeOptional('got'),
    ['a', 'an', 'plans'],
  );
  if (!isAnnouncement || cue === 'query') return cue;
  return cue && cue === findLaterChange(words) ? cue : 'create';
}
