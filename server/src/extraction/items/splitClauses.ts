import { globalRegex, regex } from '@daylark/core';

import {
  DUE_CUE,
  EVENT_NOUN,
  RELEASE_CUE,
  SUBMIT_VERB,
  WORK_MODIFIER,
  WORK_NOUN,
  WORK_NUMBER,
  WORK_PHRASE_START,
} from '../lexicon.ts';
import { toSingular } from './buildTitle.ts';
import { DATE, TIME } from './tokenizeDates.ts';

/** `isCoordinated` means that a comma or "and" joins the clause to the previous one. */
export type Clause = { text: string; isCoordinated: boolean };

const CONTEXT_LENGTH = 80;
const NUMBERED_WORK =
  regex`(?:(?:${WORK_MODIFIER}|lab|project|homework) (?=\w)){0,4}${WORK_NOUN}(?![a-z])${WORK_NUMBER}`
    .source;
const PREDICATE = `${DUE_CUE}|${RELEASE_CUE}`;

const SENTENCE_END =
  /(?<!\b(?:[A-Z]|[Cc]h|[Cc]hap|[Ss]ec|pp?|[Nn]o|vs|Dr|Jr|Prof|al|e\.g|i\.e))[.!?]\s(?=[^a-z\d])|[;•☐]/;
const SEPARATOR = globalRegex`,? (?:and|&|\+) |, | ?/ ?| - |\s`;
const STARTS_WITH_WORK = regex`^(?:(?:the|an?|your) )?${WORK_PHRASE_START}|^(?:the )?final(?::| \(| (?:is|will|on) | ${DATE})`;
const STARTS_WITH_LABEL = regex`^(?:${NUMBERED_WORK}|(?!presentation)(?:${WORK_MODIFIER} ){0,2}${EVENT_NOUN}\b)`;
const STARTS_WITH_STATEMENT = regex`
  ^(?!(?:which|that|is|are|will|both|all|and|but|at|on|in|by)\b|${PREDICATE})
  [a-z][^,()]{1,50}? \(?(?:${PREDICATE}|by ${DATE})`;
const STARTS_WITH_CUE = regex`^(?:due(?: (?:by|via|on|in) [a-z ]{1,25})?:|${SUBMIT_VERB}) \w`;
const HAS_PREDICATE = regex`\w.*(?:${PREDICATE}|${DATE})`;
const ENDS_WITH_PREDICATE = regex`\w\W{1,8}(?:${PREDICATE}|${DATE}|${TIME})\)?$`;
const STARTS_WITH_PREDICATE = regex`^\W*(?:${PREDICATE}|on|by)[^a-z]*$`;
const ENDS_WITH_LABEL = regex`\b(?:${NUMBERED_WORK}|quiz|exam|midterm)$`;
const ENDS_WITH_NOUN = regex`\b${WORK_NOUN}$`;
const ENDS_OPEN = /(?:\b(?:the|an?|of|on|for|to|review|start|discuss)|:)$/i;
const ENDS_WITH_MODIFIER = regex`\b(?:${WORK_MODIFIER}|lab|project|paper|homework|midterm)$`;
const FIRST_WORK = regex`\b(?:first|two|three|four|both)\s(?:[\w-]+,?\s){0,2}?(${WORK_NOUN})\b`;
const BARE_ORDINAL = /\b(the\s(?:first|second|third|fourth))(?:\sone)?(?=\s(?:will|is|on|due)\b)/gi;
const CONTINUES_CLAUSE = regex`^(?:[^a-z]|${PREDICATE})`;

/** Splits at full stops, semicolons and inline bullets. */
export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_END).filter((sentence) => /\S/.test(sentence));
}

/** Repeats the omitted noun in "the first exam is on May 3 and the second on June 7". */
export function completeOrdinals(sentence: string, paragraph: string): string {
  const name = (FIRST_WORK.exec(sentence) ?? FIRST_WORK.exec(paragraph))?.[1];
  return name ? sentence.replace(BARE_ORDINAL, `$1 ${toSingular(name)}`) : sentence;
}

/** Whether the work that starts `right` belongs to the phrase that ends `left`. */
function continuesName(left: string, right: string): boolean {
  const modifier = ENDS_WITH_MODIFIER.exec(left)?.[0];
  if (modifier && (/^[^a-z]/.test(modifier) || /^[a-z]/.test(right))) return true;
  if (/^[a-z]+ quiz$/i.test(`${left} ${right}`)) return true;
  if (ENDS_WITH_LABEL.test(left) && /^[a-z]+(?:$| [a-z])/.test(right)) return true;
  return ENDS_OPEN.test(left) || (ENDS_WITH_NOUN.test(left) && /^[a-z]+$/i.test(right));
}

function isBoundary(left: string, separator: string, right: string): boolean {
  if (STARTS_WITH_PREDICATE.test(left)) return false;
  if (separator === '\t') return !CONTINUES_CLAUSE.test(right) && !left.endsWith(':');
  if (separator === ' ' || separator === '\n') {
    if (/^[A-Z]/.test(right) && STARTS_WITH_CUE.test(right))
      return separator === '\n' && !ENDS_OPEN.test(left);
    if (!STARTS_WITH_WORK.test(right)) {
      return (
        separator === '\n' && ENDS_WITH_PREDICATE.test(left) && STARTS_WITH_STATEMENT.test(right)
      );
    }
    if (ENDS_WITH_PREDICATE.test(left)) return true;
    if (continuesName(left, right)) return false;
    return (
      STARTS_WITH_LABEL.test(right) &&
      (separator === '\n' ? /^[A-Z]/.test(right) : /\d$/.test(left) && ENDS_WITH_LABEL.test(left))
    );
  }
  if (HAS_PREDICATE.test(left))
    return STARTS_WITH_WORK.test(right) || STARTS_WITH_STATEMENT.test(right);
  if (separator === ' - ') return ENDS_WITH_LABEL.test(left) && STARTS_WITH_LABEL.test(right);
  return ENDS_WITH_LABEL.test(left) && STARTS_WITH_WORK.test(right);
}

/** Splits a sentence wherever it moves on to another piece of work: "HW 1 due, HW 2 out". */
export function splitClauses(sentence: string): Clause[] {
  const text = sentence.replace(/\s/g, ' ');
  const clauses: Clause[] = [];
  let start = 0;
  let isCoordinated = false;
  for (const match of text.matchAll(SEPARATOR)) {
    const end = match.index + match[0].length;
    const separator = match[0] === ' ' ? sentence.charAt(match.index) : match[0];
    const left = text.slice(Math.max(start, match.index - CONTEXT_LENGTH), match.index);
    if (!isBoundary(left, separator, text.slice(end, end + CONTEXT_LENGTH))) continue;
    clauses.push({ text: text.slice(start, match.index).trim(), isCoordinated });
    isCoordinated = /[,&+/]|and/i.test(separator);
    start = end;
  }
  return [...clauses, { text: text.slice(start).trim(), isCoordinated }];
}
