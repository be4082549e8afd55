import { maskSpans, readTimeSpec, regex, type TimeSpec, type Utterance } from '@daylark/core';

import { extractTitle } from './extractTitle.ts';
import { findEarliestCue } from './findEarliestCue.ts';
import { COMMAND_VERB } from './lexicon.ts';
import { parseUtterance } from './parseUtterance.ts';
import { readCompletion } from './readCompletion.ts';

type Clause = {
  utterance: Utterance;
  maskedText: string;
  when: TimeSpec;
  cue: ReturnType<typeof findEarliestCue>;
  finishedWork: string | undefined;
};

const CLAUSE_BOUNDARY_PATTERN = regex`(?<!\b(?:dr|mrs?|ms|prof|st))[.!;] |(?:,? (?:so|now|and)|,) (?=(?:${COMMAND_VERB}|remind|(?:can|could) you) )`;
const STATEMENT_PATTERN = /^(?:i'm|i am|i feel|(?:i|it|that) was)\b/i;
const PRONOUN_PATTERN = /\b(?:it|them|that$)\b(?!')/i;

function parseClause(text: string, userTime: Utterance): Clause {
  const utterance = parseUtterance(text, userTime);
  const maskedText = maskSpans(utterance.text, utterance.mentions);
  const when = readTimeSpec(utterance).spec;
  const cue = findEarliestCue(maskedText);
  return { utterance, maskedText, when, cue, finishedWork: readCompletion(maskedText, when) };
}

/** Reduces "I finished the report. Add lunch at 1" to its second clause. */
export function dropLeadingRemark(utterance: Utterance): Utterance {
  const { text, mentions } = utterance;
  const boundary = CLAUSE_BOUNDARY_PATTERN.exec(maskSpans(text, mentions));
  if (!boundary) return utterance;
  const remark = parseClause(text.slice(0, boundary.index), utterance);
  const request = parseClause(text.slice(boundary.index + boundary[0].length), utterance);
  if (remark.cue || request.finishedWork !== undefined) return utterance;

  const { finishedWork } = remark;
  const isRemarkDated = remark.utterance.mentions.length > 0;
  // "I sent the invoice, remind me to chase it"
  if (PRONOUN_PATTERN.test(request.maskedText)) {
    if (!finishedWork || !request.cue || request.cue === 'create') return utterance;
    const resolvedText = request.utterance.text.replace(PRONOUN_PATTERN, () => finishedWork);
    return isRemarkDated && !request.when.date
      ? utterance
      : parseClause(resolvedText, utterance).utterance;
  }
  const isRemark =
    finishedWork !== undefined ||
    (request.cue && !isRemarkDated && STATEMENT_PATTERN.test(remark.maskedText));
  const isRequest =
    (request.cue ?? request.when.time) &&
    (extractTitle(request.maskedText) !== '' || request.when.isPeriod);
  return isRemark && isRequest ? request.utterance : utterance;
}
