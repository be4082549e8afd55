import { hasSequence, MASK, regex, splitWords, type TimeSpec } from '@daylark/core';

import { removeTimePhrases } from './extractTitle.ts';
import { findEarliestCue } from './findEarliestCue.ts';
import { CALENDAR_NOUN, PAST_CHORE_VERB } from './lexicon.ts';

const DONE =
  'done|completed?|finished|submitted|sent|paid|sorted|(?:handed|turned) in|taken care of';
const ADVERBS = '(?: (?:just|already|finally|now|all))*';

// In each of the patterns below, the first group describes the work.
const COMMAND_PATTERNS = [
  regex`^(?:mark|set|flag|move|put)(?! (?:an?|to)\b|.*\bnot\b) (.*?) ?(?:\b(?:as|to|in) )?\b${DONE}$`,
  regex`^mark (?:as )?${DONE}\b[:,]?(.*)`,
  regex`^(?:tick|check|cross|mark) off\b(?!-| for\b|.*\b${CALENDAR_NOUN}\b)(.*)`,
  regex`^(?:tick|check|cross) (?!in\b|.*\b(?:${CALENDAR_NOUN}|if|whether|when|is|are)\b)(.*) off\b`,
  regex`^(.+)(?<! to) (?:mark|tick|check|cross) (?:it|that) (?:as )?(?:${DONE}|off)$`,
];

const REPORT_PATTERNS = [
  regex`^(?:(?:i|we)(?:'m| am|'re| are)${ADVERBS} |all )?(?:done|finished)(?: with\b|[:,]|$| (?=\w+ing\b))(.*)`,
  regex`^(?:i think )?(?:i|we)(?:'ve| have)?${ADVERBS} (?:${PAST_CHORE_VERB}|did|done|read|went for|went|managed to \w+)\b(?!'| not\b| (?:up )?for an?\b)(.*)`,
  // Without a subject the participle can be an adjective, as in "paid leave".
  regex`^(?:(?:already|finally) )?(?:finished|completed|${PAST_CHORE_VERB}(?= (?:the|my|our|that)\b)|did(?= my\b)) (.*)`,
  regex`^(.+?)(?:'s| is| are| was| has been)${ADVERBS} ${DONE}${ADVERBS}$`,
];

/** With a time or a deadline this form is no report: "nails done at 3", "essay done by Friday". */
const BARE_REPORT_PATTERN = regex`^(?!.*\b(?:gets?|getting|have|having|need|want|be|not)\b)(.+?),? ${DONE}$`;

/** With a time this announces an event: "I ordered a taxi for Friday at 6". */
const ARRANGEMENT_PHRASES = [`for ${MASK}`, "and i'm", "and we're", "so i'm", "so we're"];

function listReportPatterns(maskedText: string, { time, bound }: TimeSpec): RegExp[] {
  // "I sent the invoice, remind me to chase it" is a request for the reminder.
  if (
    findEarliestCue(maskedText) ||
    (time && hasSequence(splitWords(maskedText), ARRANGEMENT_PHRASES))
  )
    return [];
  return (time ?? bound) ? REPORT_PATTERNS : [...REPORT_PATTERNS, BARE_REPORT_PATTERN];
}

/** The words that describe the finished work, or undefined if the request finishes none. */
export function readCompletion(maskedText: string, when: TimeSpec): string | undefined {
  const text = removeTimePhrases(maskedText);
  return [...COMMAND_PATTERNS, ...listReportPatterns(maskedText, when)]
    .map((pattern) => pattern.exec(text)?.[1])
    .find((words) => words !== undefined);
}
