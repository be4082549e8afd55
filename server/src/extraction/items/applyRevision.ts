import { globalRegex, regex } from '@daylark/core';

import { DUE_CUE } from '../lexicon.ts';
import { DATE, TIME } from './tokenizeDates.ts';

const MOVE_VERB =
  '(?:moved|postponed|rescheduled|extended|changed|delayed|pushed)(?: back| up| forward)?';
const MOVE_FROM = globalRegex`\b${MOVE_VERB}\sfrom\s[^;]{3,40}?(?=\sto\s)`;
const WHEN = `${DATE}(?:,? (?:at |by )?${TIME})?`;
const OLD_DATE = regex`
  ,? ?\(?(?:\b(?:which|was|were|is|originally|previously|initially|due|scheduled|set|planned|for|on|date)\b:? ){1,6}
  ${WHEN}\)?,?`.source;
/** From the old date, if it comes first, up to the new one. */
const REVISION = regex`
  ${OLD_DATE}?(?:[ ,:;(-]|\b(?:but|and|it|has|have|been|is|are|was|were|will|be)\b){0,12}
  \b(?:${MOVE_VERB}(?: from ${WHEN},?)? (?:to|until|for)
  |now(?: due| scheduled| held)?(?: on| for| by)?|new (?:due )?date:?) (?=${DATE})`;
const TRAILING_DATE = regex`[:,]? ${WHEN}$`;
const DUE = regex`${DUE_CUE}|\bextended\b`;

/** Keeps "moved from May 3 to May 10" from being tokenized as one range. */
export function separateMovedDates(text: string): string {
  return text.replace(MOVE_FROM, '$&,');
}

/**
 * Rewrites a tokenized sentence that moves a date to state only the new one: "HW 1 was due May 3
 * but has been moved to May 10" becomes "HW 1 is due May 10". Returns null if it moves none.
 */
export function applyRevision(sentence: string): string | null {
  const text = sentence.replace(/\s/g, ' ');
  const match = REVISION.exec(text);
  if (!match) return null;
  const subject = text.slice(0, match.index).replace(TRAILING_DATE, '');
  const verb = DUE.test(match[0]) && !DUE.test(subject) ? 'is due' : 'is on';
  return `${subject} ${verb} ${text.slice(match.index + match[0].length)}`;
}
