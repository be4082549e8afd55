import {
  hasSequence,
  listPhrases,
  makeOptional,
  MASK,
  maskSpans,
  readTimeSpec,
  splitWords,
  startsWithSequence,
  type TimeSpec,
  type Utterance,
  type Words,
} from '@daylark/core';

import { hasDestination } from './cues/findMove.ts';
import { extractTitle } from './extractTitle.ts';
import { type Cue, findEarliestCue } from './findEarliestCue.ts';
import { CHORE_VERBS, COMMAND_VERBS, EVENT_NOUNS } from './lexicon.ts';
import { parseUtterance } from './parseUtterance.ts';
import { readCompletion } from './readCompletion.ts';
import { joinText, listSplits, type TextSplit } from './text/phrases.ts';

type Clause = {
  utterance: Utterance;
  maskedText: string;
  words: Words;
  when: TimeSpec;
  cue: Cue | undefined;
  finishedWork: string | undefined;
};

const MAX_BOUNDARY_COUNT = 3;
const SENTENCE_ENDS = [...'.!?;'];
const CLAUSE_LINKS = [',', 'so', 'now', 'and', 'because', 'since'];
const ABBREVIATIONS = listPhrases('dr, mr, mrs, ms, prof, st');
const REQUEST_OPENERS = [
  ...COMMAND_VERBS,
  ...listPhrases('remind, can you, could you, can we, i need to'),
];
const STATEMENT_OPENERS =
  listPhrases(`i, i'm, i've, i'll, we, we're, it, that, he, she, they, they're, you,
  something, because, since, while, looks, sounds`);

function parseClause(text: string, userTime: Utterance): Clause {
  const utterance = parseUtterance(text, userTime);
  const maskedText = maskSpans(utterance.text, utterance.mentions);
  const when = readTimeSpec(utterance).spec;
  const cue = findEarliestCue(maskedText);
  const finishedWork = readCompletion(maskedText, when);
  return { utterance, maskedText, words: splitWords(maskedText), when, cue, finishedWork };
}

/** The ends of sentences, and the links before one of `openers`, as splits of the unmasked text. */
function listBoundaries({ text, mentions }: Utterance, openers: readonly string[]): TextSplit[] {
  const maskedText = maskSpans(text, mentions);
  return listSplits(maskedText, [...SENTENCE_ENDS, ...CLAUSE_LINKS], makeOptional(...CLAUSE_LINKS))
    .filter(({ before, match, after }) => {
      const lastWord = splitWords(before).at(-1) ?? '';
      if (!SENTENCE_ENDS.includes(match.charAt(0)))
        return startsWithSequence(splitWords(after), openers);
      const isAbbreviation =
        ABBREVIATIONS.includes(lastWord) || (lastWord.length === 1 && lastWord !== MASK);
      return !isAbbreviation && maskedText.endsWith(` ${after}`);
    })
    .slice(0, MAX_BOUNDARY_COUNT)
    .map(({ before, match, after }) => ({
      before: text.slice(0, before.length),
      match,
      after: text.slice(text.length - after.length),
    }));
}

/** "It" or "that" as an object, unlike "it's" and "that meeting". */
function findPronoun(text: string): TextSplit | undefined {
  return listSplits(text, ['it', 'them', 'that']).find(({ match, after }) =>
    match.toLowerCase() === 'that'
      ? after === '' || startsWithSequence(splitWords(after), ['to', 'one'])
      : !after.startsWith("'"),
  );
}

/** The `request` by itself, if the `remark` before it holds nothing that it needs. */
function separateRequest(remark: Clause, request: Clause, link: string): Utterance | undefined {
  if (remark.cue || request.finishedWork !== undefined) return undefined;
  const { finishedWork } = remark;
  const isRemarkDated = remark.words.includes(MASK);
  const pronoun = findPronoun(request.utterance.text);
  // "I sent the invoice, remind me to chase it"
  if (pronoun) {
    if (!finishedWork || !request.cue || request.cue === 'create') return undefined;
    if (isRemarkDated && !request.when.date) return undefined;
    return parseUtterance(
      joinText(`${pronoun.before} ${finishedWork}`, pronoun.after),
      request.utterance,
    );
  }
  const isStatement =
    startsWithSequence(remark.words, STATEMENT_OPENERS) &&
    !hasSequence(remark.words, ['need to', 'have to']);
  const isAside =
    SENTENCE_ENDS.includes(link.charAt(0)) && !startsWithSequence(remark.words, CHORE_VERBS);
  const isRemark =
    finishedWork !== undefined ||
    (request.cue &&
      !isRemarkDated &&
      !hasSequence(remark.words, EVENT_NOUNS) &&
      (isStatement || (isAside && request.cue !== 'create')));
  const isRequest =
    (request.cue ?? request.when.time) &&
    (extractTitle(request.maskedText) !== '' || request.when.isPeriod);
  return isRemark && isRequest ? request.utterance : undefined;
}

/** Reduces "I finished the report. Add lunch at 1" to its second clause. */
function dropLeadingRemark(utterance: Utterance): Utterance {
  for (const { before, match, after } of listBoundaries(utterance, REQUEST_OPENERS)) {
    const request = separateRequest(
      parseClause(before, utterance),
      parseClause(after, utterance),
      match,
    );
    if (request) return request;
  }
  return utterance;
}

/** Reduces "Move lunch to 2, I'm busy tomorrow" to its first clause, unless the second can identify the event. */
function dropTrailingReason(utterance: Utterance): Utterance {
  const boundary = listBoundaries(utterance, STATEMENT_OPENERS).find(({ after }) =>
    startsWithSequence(splitWords(after), STATEMENT_OPENERS),
  );
  if (!boundary) return utterance;
  const request = parseClause(boundary.before, utterance);
  if (request.cue !== 'moveEvent' && request.cue !== 'deleteEvent') return utterance;
  const reason = parseClause(boundary.after, utterance);
  const isComplete = request.cue === 'moveEvent' && hasDestination(request.words);
  const isRelevant =
    reason.cue === 'moveEvent' ||
    hasSequence(reason.words, [
      ...EVENT_NOUNS,
      ...listPhrases('with, called, one, mean, meant, actually, prefer'),
    ]) ||
    reason.words.some((word) => Number(word) > 0) ||
    (reason.words.includes(MASK) && !isComplete);
  return isRelevant ? utterance : request.utterance;
}

/** `utterance` without the clauses that only give a context or a reason. */
export function dropRemarks(utterance: Utterance): Utterance {
  return dropTrailingReason(dropLeadingRemark(utterance));
}
