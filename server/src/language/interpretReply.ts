import {
  applyRewrites,
  maskSpans,
  ORDINAL,
  parseNumber,
  readTimeSpec,
  regex,
  type Rewrite,
  UNIT,
  type UserTime,
} from '@daylark/core';

import { extractTitle, formatTitle } from './extractTitle.ts';
import { findEarliestCue } from './findEarliestCue.ts';
import type { Interpretation, Reply } from './interpretation.ts';
import { interpretRequest } from './interpretRequest.ts';
import { COMMAND_VERB } from './lexicon.ts';
import { parseUtterance, restoreQuotation } from './parseUtterance.ts';
import { readExclusion } from './readExclusion.ts';
import { readShiftMin } from './readMove.ts';

const CANCELLATION_PATTERN =
  /^(?:no,? )?(?:no|nope|never ?mind|stop|nothing|(?:none|neither)(?: of (?:them|those|these))?|(?:cancel|forget|leave|scratch)(?: it| that)?)$/i;
const AFFIRMATION_PATTERN =
  /^\W*(?:yes|yeah|yep|sure|ok|okay|correct|right|that one|that['’]s (?:it|right|the one))\b/i;
const NAMING_PATTERN = /\b(?:(?:call|name|rename|title) (?:it|that)(?: to)?|be called) /i;
const CHOICE_PATTERN = regex`^(?:the )?(?:(last|later|latter)|(earlier|next|former)|(${ORDINAL}|\d(?:st|nd|rd|th)(?= o))|(?:number|option) (${UNIT}|\d))(?: one| option)?$`;

/** Removes the words that only propose a value. A command whose object is "it" concerns the draft. */
const PROPOSAL_REWRITES: Rewrite[] = [
  [
    /^(?:(?:no|nope|wait|sorry|oops|actually)\b[,.!]* (?=\S))+(?<!^no (?=[a-z]+ (?:today|tomorrow)))/i,
    '',
  ],
  [
    regex`^.*?\b(?:(?:how|what) about|(?:let['’]?s|can we) (?:say|do|go with)|i (?:meant?|said)|it(?:['’]s| is| should be)(?= (?:at|on|due|\d))
    |${COMMAND_VERB} (?:it|that|the (?:time|day|date))(?! one)(?: to)?) (?=\S)`,
    '',
  ],
  [/ (?:works|suits me|(?:is|would be|sounds) (?:fine|good|great|better|best))\b.*/i, ''],
];

function readChoiceIndex(text: string): number | undefined {
  const [match, last, first, ordinal, cardinal] = CHOICE_PATTERN.exec(text) ?? [];
  if (!match) return undefined;
  if (last) return -1;
  return first ? 0 : parseNumber(ordinal ?? cardinal ?? '') - 1;
}

function classifyForm(maskedText: string, { actionType, topic }: Interpretation): Reply['form'] {
  const cue = findEarliestCue(maskedText);
  if (cue !== 'query' && /\bones?\b(?! on one)/i.test(maskedText)) return 'reference';
  const isHandover = topic === 'replan' || topic === 'share' || topic === 'goal';
  const standsAlone = isHandover || topic === 'completion' || actionType === 'planWeek';
  if (cue || standsAlone || (topic === 'help' && maskedText !== '')) return 'request';
  return /^(?:the|my|our|that|with|in)\b/i.test(maskedText) ? 'reference' : 'phrase';
}

/** Interprets text that follows a draft: an answer, a correction or a new request. */
export function interpretReply(input: string, userTime: UserTime): Reply {
  const [beforeName = '', name] = input.split(NAMING_PATTERN);
  const { exclusion, remainder } = readExclusion(
    parseUtterance(applyRewrites(name ?? beforeName, PROPOSAL_REWRITES), userTime),
  );
  const { text } = remainder;
  const { spec, usedMentions } = readTimeSpec(remainder);
  const maskedText = maskSpans(text, usedMentions);
  const words = extractTitle(maskedText, { keepsVerb: true }).replace(/^to /i, '');
  const request = interpretRequest(input, userTime);
  const isRelative = /\b(?:earlier|sooner|later|back|forward)\b/i.test(text);
  // "Call it" only names the draft when nothing before it makes a request.
  const isNaming = name !== undefined && parseUtterance(beforeName, userTime).mentions.length === 0;
  const namedForm = isNaming ? 'name' : 'request';
  const form = name === undefined ? classifyForm(maskedText, request) : namedForm;
  return {
    isCancellation: CANCELLATION_PATTERN.test(text),
    isAffirmation: AFFIRMATION_PATTERN.test(input),
    choiceIndex: readChoiceIndex(text),
    title: formatTitle(restoreQuotation(words, input)),
    when: isRelative ? { ...spec, durationMin: undefined } : spec,
    shiftMin: isRelative ? readShiftMin(remainder) : undefined,
    exclusion,
    form,
    request,
    // "Cancel the Friday one" repeats the command around its answer.
    ...(form === 'reference' && request.target && { title: request.title, when: request.target }),
  };
}
