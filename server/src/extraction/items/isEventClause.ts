import { type ExtractedItem, regex } from '@daylark/core';

import { CHORE_VERBS, CREATE_VERBS } from '../../language/lexicon.ts';
import { DUE_CUE, SUBMIT_VERB } from '../lexicon.ts';
import { EVENT_HEAD } from './findEvent.ts';
import { DATE, TIME } from './tokenizeDates.ts';

/** A later time, such as 23:59, is a deadline. */
const LATEST_START_TIME = '22:00';

const DEADLINE_CUE = regex`
  ${DUE_CUE}|\b(?:${SUBMIT_VERB}|completed|closes|take[ -]?home)
  |\b(?:by|before|until|no later than) (?:${DATE}|${TIME})`;
const ACTION_TITLE = regex`^(?!research|book club)${[...CHORE_VERBS, ...CREATE_VERBS].join('|')} |\b(?:for|about|on) `;

/** Whether the item read from the tokenized `text` takes place, unlike "Quiz 2 due" or "Book test". */
export function isEventClause(
  { title, time }: Pick<ExtractedItem, 'title' | 'time'>,
  text: string,
): boolean {
  const [name = ''] = title.split(/: | - | \(/);
  return (
    EVENT_HEAD.test(name) &&
    !ACTION_TITLE.test(name) &&
    !DEADLINE_CUE.test(text) &&
    (time ?? '') <= LATEST_START_TIME
  );
}
