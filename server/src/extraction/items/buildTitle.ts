import {
  applyRewrites,
  globalRegex,
  regex,
  type Rewrite,
  stripRepeatedly,
  WRITTEN_WEEKDAY,
} from '@daylark/core';

import { SESSION_NOUN } from '../dates/findLeadingDate.ts';
import { SUBMIT_VERB, WORK_PHRASE, WORK_PHRASE_START } from '../lexicon.ts';
import { DATE, TIME } from './tokenizeDates.ts';

const MAX_WORD_COUNT = 8;
const MAX_SOURCE_LENGTH = 240;

const NOISE_REWRITES: Rewrite[] = [
  [/\([^()]*\)|\[[^[\]]*\]|https?:\S+/g, ' '],
  [
    globalRegex`(?:\b(?:on|by|at|before) |@ ?)?(?:${DATE}|${TIME}(?: (?:[ECMP][SD]?T|UTC|GMT|AoE)\b)?)`,
    ' ',
  ],
  [/(?:\bworth )?\b\d+(?:\.\d+)? ?(?:%|points\b|pts\b|marks\b)(?: of (?:\w+ ){0,2}grade)?/gi, ' '],
  [/[*"()[\]]/g, ' '],
  [/\s+/g, ' '],
  [/ (?=[,:])|(?<=#) /g, ''],
];
const LEADING_FILLER = regex`
  ^(?:[^\w#À-ž]+|\d+(?:\.\d+)+ |(?:the|this|each(?= \w)|an?|your|their|our|his|her|and|or|with|also|then|but|please|${SUBMIT_VERB}|note that|no class|(?:lecture|class|session) \d+)\s
  |(?:start|begin|complete) (?=${WORK_PHRASE_START})|(?:assignments?|homework): (?=${WORK_PHRASE_START})
  |(?:note|reminder|important|assignments|${WRITTEN_WEEKDAY}|tu|th|(?!unit|module|part)${SESSION_NOUN} ?\d+)(?::| -|,)
  |${SESSION_NOUN} ?\d+(?::| -|,)(?=.{0,30}${WORK_PHRASE_START}))`;
const TRAILING_FILLER = regex`
  (?:[\s,:.!@&/-]|\b(?:is|are|was|were|will|be|can|must|should|shall|which|that|both|all|also|and|or|on|by|at
  |in|to|for|of|the|now|then|with|has|have|in[ -]class|${WRITTEN_WEEKDAY}))$`;
const WORK_PHRASES = globalRegex`${WORK_PHRASE}`;
const UPPERCASE_WORD = /[A-Z']{4,}|\b(?:MID|LAB|SET|ONE|TWO|SIX|THE|AND|FOR|DAY|OF|IN|ON|TO)\b/g;
const NUMBER_LIST = /^([a-z -]*[a-z]) ?(#?\d\d?(?:(?:,? (?:and|&) |, ?|[&+])#?\d\d?)+)$/i;
/** A code whose description follows: "A2: Parser, tests and demo". */
const NUMBERED_LABEL = /^(?![LWCD]\d)[A-Z]{1,3}\d\d?(?::| -) /;
const INTRODUCTORY_PHRASE = /^.*(?:,|\b(?:because|since|remember that)) (?=(?:the|your|an?) )/;
export const SENTENCE_WORD = /\b(?:will|is|are|you|we|must|should|be|students|which|that)\b/;
const NON_NAME = regex`
  ^(?:(?:it|this|these|they|that|those|each|one|what|work|items?|dates?|week|none|n/a|tba|tbd|today
  |important|note|assignments|deliverables|submissions?)$|(?:no|nothing|not|all|any|if|late|total)\b)|\b(?:participation|attendance)$`;

/** These say what kind of deadline it is, and not whose: "the hard deadline". */
const DEADLINE_MODIFIER = regex`
  ^(?:(?:first|second|last|\d\w\w) )?(?:hard|soft|firm|strict|absolute|official|suggested|recommended|extended|new)$`;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Removes dates, weights, asides and the function words at both ends. */
export function cleanName(text: string): string {
  const name = applyRewrites(text.slice(0, MAX_SOURCE_LENGTH), NOISE_REWRITES);
  return stripRepeatedly(stripRepeatedly(name, LEADING_FILLER), TRAILING_FILLER);
}

export function toSingular(name: string): string {
  return name.replace(/(?<=quiz)zes$|(?<![siu])s$/i, '');
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

/** Gives "MIDTERM EXAM II" sentence case, and "hw3" its capitals. */
export function normalizeCase(title: string): string {
  const text = /[a-z]/.test(title)
    ? title
    : title.replace(UPPERCASE_WORD, (word) => word.toLowerCase());
  return capitalizeText(text.replace(/^[a-z]{2}(?= ?#?\d)/, (code) => code.toUpperCase()));
}

/** Turns "Labs 3 and 4" into one title for each number. */
export function expandNumberList(title: string): string[] {
  const [, name, numbers] = NUMBER_LIST.exec(title) ?? [];
  if (!name || !numbers) return [title];
  return (numbers.match(/\d+/g) ?? []).map((number) => `${toSingular(name)} ${number}`);
}

/** Whether the text after `label` names the work again: "Proposal: a proposal of two pages". */
function restatesLabel(title: string, label: string): boolean {
  const description = title.slice(label.length).toLowerCase();
  return (label.toLowerCase().match(/[a-z]{4,}/g) ?? []).some((word) => description.includes(word));
}

/** Drops a lecture topic that precedes the name: "Recursion, HW 3". */
function dropLeadingTopic(name: string): string {
  if (NUMBERED_LABEL.test(name)) return name;
  const [match] = name.matchAll(WORK_PHRASES);
  if (!match) return /^\w+ \d+:/.test(name) ? name : (name.split(/, | - /).at(-1) ?? name);
  const prefix = name.slice(0, match.index);
  const separatorEnd = /^.*(?:[,:] | - )/.exec(prefix)?.[0].length ?? 0;
  const isNumbered = /\d/.test(match[0]) && countWords(prefix.slice(separatorEnd)) > 3;
  return name.slice(isNumbered ? match.index : separatorEnd);
}

/**
 * A short title for the work that `text` names, or null if it names none. From a whole sentence it
 * takes the noun phrase at the given end.
 */
export function buildTitle(text: string, end: 'first' | 'last' = 'first'): string | null {
  const name = cleanName(end === 'last' ? text.slice(-MAX_SOURCE_LENGTH) : text);
  if (!/[a-z]{2}|[a-z]\d/i.test(name)) return null;
  const subject = end === 'last' ? name.replace(INTRODUCTORY_PHRASE, '') : name;
  const title = cleanName(dropLeadingTopic(subject));
  if (NON_NAME.test(title) || DEADLINE_MODIFIER.test(title)) return null;
  const label = title.split(/: | - /)[0] ?? title;
  const shortName = (restatesLabel(title, label) ? [label] : [title, label]).find(
    (candidate) => countWords(candidate) <= MAX_WORD_COUNT && !SENTENCE_WORD.test(candidate),
  );
  const result = shortName ?? name.match(WORK_PHRASES)?.at(end === 'last' ? -1 : 0);
  return result ? normalizeCase(result) : null;
}
