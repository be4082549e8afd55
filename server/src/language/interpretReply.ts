import {
  maskSpans,
  ORDINAL,
  parseNumber,
  readTimeSpec,
  regex,
  UNIT,
  type UserTime,
} from '@daylark/core';

import { extractTitle, formatTitle } from './extractTitle.ts';
import type { Reply } from './interpretation.ts';
import { parseUtterance, restoreQuotation } from './parseUtterance.ts';
import { readShiftMin } from './readMove.ts';

const CANCELLATION_PATTERN =
  /^(?:no|nope|never ?mind|stop|nothing|(?:none|neither)(?: of (?:them|those|these))?|(?:cancel|forget|leave|scratch)(?: it| that)?)$/i;
const AFFIRMATION_PATTERN =
  /^\W*(?:yes|yeah|yep|sure|ok|okay|correct|right|that one|that['’]s (?:it|right|the one))\b/i;
const SUGGESTION_PATTERN =
  /\b(?:how about|what about|let['’]?s (?:say|do|go with)|make it|(?:move|push) it(?: to)?|i meant?) /i;
const CHOICE_PATTERN = regex`^(?:the )?(?:(last|later|latter)|(earlier|next|former)|(${ORDINAL}|\d(?:st|nd|rd|th)(?= o))|(?:number|option) (${UNIT}|\d))(?: one| option)?$`;

function readChoiceIndex(text: string): number | undefined {
  const [match, last, first, ordinal, cardinal] = CHOICE_PATTERN.exec(text) ?? [];
  if (!match) return undefined;
  if (last) return -1;
  return first ? 0 : parseNumber(ordinal ?? cardinal ?? '') - 1;
}

/** Interprets the answer to a clarifying question. */
export function interpretReply(input: string, userTime: UserTime): Reply {
  const utterance = parseUtterance(input.replace(SUGGESTION_PATTERN, ''), userTime);
  const { text } = utterance;
  const { spec, usedMentions } = readTimeSpec(utterance);
  const words = extractTitle(maskSpans(text, usedMentions), { keepsVerb: true }).replace(
    /^to /i,
    '',
  );
  return {
    isCancellation: CANCELLATION_PATTERN.test(text),
    isAffirmation: AFFIRMATION_PATTERN.test(input),
    choiceIndex: readChoiceIndex(text),
    title: formatTitle(restoreQuotation(words, input)),
    when: spec,
    shiftMin: spec.date || spec.time ? undefined : readShiftMin(utterance),
  };
}
