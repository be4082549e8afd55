import {
  applyRewrites,
  CHARACTER_REWRITES,
  hasSequence,
  listPhrases,
  makeOptional,
  maskSpans,
  ORDINAL,
  parseNumber,
  readTimeSpec,
  regex,
  splitWords,
  startsWithSequence,
  stripSequence,
  UNIT,
  type UserTime,
} from '@daylark/core';

import { extractTitle, formatTitle } from './extractTitle.ts';
import { findEarliestCue } from './findEarliestCue.ts';
import type { Interpretation, Reply } from './interpretation.ts';
import { interpretRequest } from './interpretRequest.ts';
import { COMMAND_VERBS, PUNCTUATION } from './lexicon.ts';
import { parseUtterance, restoreQuotation } from './parseUtterance.ts';
import { readExclusion } from './readExclusion.ts';
import { readShiftMin } from './readMove.ts';
import {
  findSplit,
  listSplits,
  matchPrefix,
  removeSequences,
  shortenRepeatedly,
  stripPrefix,
} from './text/phrases.ts';

const CANCELLATIONS = [
  ...listPhrases('no, nope, never mind, nevermind, stop, nothing'),
  ...['none', 'neither'].flatMap((word) => [
    word,
    `${word} of them`,
    `${word} of those`,
    `${word} of these`,
  ]),
  ...listPhrases('cancel, forget, leave, scratch').flatMap((verb) => [
    verb,
    `${verb} it`,
    `${verb} that`,
  ]),
];
const AFFIRMATIONS = listPhrases(
  "yes, yeah, yep, sure, ok, okay, correct, right, that one, that's it, that's right, that's the one",
);
const NAMING_PHRASES = [
  ...listPhrases('call, name, rename, title').flatMap((verb) => [
    `${verb} it`,
    `${verb} that`,
    `${verb} it to`,
    `${verb} that to`,
  ]),
  'be called',
];
const PROPOSAL_PHRASES =
  listPhrases(`how about, what about, let's say, let's do, let's go with, lets say,
  lets do, lets go with, can we say, can we do, can we go with, i mean, i meant, i said`);
const APPROVALS = [
  ...listPhrases('works, suits me'),
  ...listPhrases('is, would be, sounds').flatMap((verb) =>
    listPhrases('fine, good, great, better, best').map((adjective) => `${verb} ${adjective}`),
  ),
];
const CHOICE_PATTERN = regex`^(?:the )?(?:(last|later|latter)|(earlier|next|former)|(${ORDINAL}|\d(?:st|nd|rd|th)(?= o))|(?:number|option) (${UNIT}|\d))(?: one| option)?$`;

/** "No gym tomorrow" keeps its first word, which asks for a deletion. */
function stripInterjection(text: string): string {
  const words = splitWords(text);
  if (
    words[0] === 'no' &&
    !PUNCTUATION.includes(words[1] ?? '') &&
    startsWithSequence(words.slice(2), ['today', 'tomorrow'])
  )
    return text;
  return (
    stripPrefix(
      text,
      listPhrases('no, nope, wait, sorry, oops, actually'),
      makeOptional(...PUNCTUATION),
    ) || text
  );
}

/** Removes the words that only propose a value. A command whose object is "it" concerns the draft. */
function stripProposal(input: string): string {
  const text = shortenRepeatedly(input, stripInterjection);
  const proposal = [
    ...listSplits(text, PROPOSAL_PHRASES),
    ...listSplits(
      text,
      COMMAND_VERBS,
      listPhrases('it, that, the time, the day, the date'),
      makeOptional('to'),
    ).filter(({ after }) => matchPrefix(after, ['one']) === undefined),
    ...listSplits(text, ["it's", 'it is', 'it should be']).filter(
      ({ after }) => parseInt(after) >= 0 || matchPrefix(after, ['at', 'on', 'due']) !== undefined,
    ),
  ].find(({ after }) => splitWords(after).some((word) => !PUNCTUATION.includes(word)));
  const value = proposal?.after ?? text;
  const approval = findSplit(value, APPROVALS);
  return approval?.before ? approval.before : value;
}

function readChoiceIndex(text: string): number | undefined {
  const [match, last, first, ordinal, cardinal] = CHOICE_PATTERN.exec(text) ?? [];
  if (!match) return undefined;
  if (last) return -1;
  return first ? 0 : parseNumber(ordinal ?? cardinal ?? '') - 1;
}

function classifyForm(maskedText: string, { actionType, topic }: Interpretation): Reply['form'] {
  const cue = findEarliestCue(maskedText);
  if (cue !== 'query' && findSplit(removeSequences(maskedText, ['one on one']), ['one', 'ones']))
    return 'reference';
  const isHandover = topic === 'replan' || topic === 'share' || topic === 'goal';
  const standsAlone = isHandover || topic === 'completion' || actionType === 'planWeek';
  if (cue || standsAlone || (topic === 'help' && maskedText !== '')) return 'request';
  return startsWithSequence(splitWords(maskedText), listPhrases('the, my, our, that, with, in'))
    ? 'reference'
    : 'phrase';
}

/** Interprets text that follows a draft: an answer, a correction or a new request. */
export function interpretReply(input: string, userTime: UserTime): Reply {
  const plainInput = applyRewrites(input, CHARACTER_REWRITES);
  const naming = listSplits(plainInput, NAMING_PHRASES).find(({ after }) => after !== '');
  const { before: beforeName, after: name } = naming ?? { before: plainInput, after: undefined };
  const { exclusion, remainder } = readExclusion(
    parseUtterance(stripProposal(name ?? beforeName), userTime),
  );
  const { text } = remainder;
  const { spec, usedMentions } = readTimeSpec(remainder);
  const maskedText = maskSpans(text, usedMentions);
  const words = stripPrefix(extractTitle(maskedText, { keepsVerb: true }), ['to']);
  const request = interpretRequest(input, userTime);
  const isRelative = hasSequence(
    splitWords(text),
    listPhrases('earlier, sooner, later, back, forward'),
  );
  // "Call it" only names the draft when nothing before it makes a request.
  const isNaming = name !== undefined && parseUtterance(beforeName, userTime).mentions.length === 0;
  const namedForm = isNaming ? 'name' : 'request';
  const form = name === undefined ? classifyForm(maskedText, request) : namedForm;
  return {
    isCancellation:
      stripSequence(splitWords(text), makeOptional('no', 'no,'), CANCELLATIONS)?.length === 0,
    isAffirmation: startsWithSequence(
      splitWords(plainInput).filter((word) => !PUNCTUATION.includes(word)),
      AFFIRMATIONS,
    ),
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
