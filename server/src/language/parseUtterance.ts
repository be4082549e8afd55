import { findMentions, toLocalDate, type UserTime, type Utterance } from '@daylark/core';

import { normalizeText } from './text/normalizeText.ts';

const QUOTATION_PATTERN = /["“]\s*([^"“”\s][^"“”]*)["”]/;
/** Stands for quoted words, which are never read as a command or a time. */
const QUOTATION_TOKEN = '\ufffc';

export function parseUtterance(input: string, userTime: UserTime): Utterance {
  const today = toLocalDate(userTime.now, userTime.timeZone);
  const text = normalizeText(input.replace(QUOTATION_PATTERN, QUOTATION_TOKEN), today);
  return { ...userTime, text, mentions: findMentions(text, today, userTime) };
}

/** `utterance` without the words that `pattern` matches. */
export function omitWords(utterance: Utterance, pattern: RegExp | string): Utterance {
  return parseUtterance(utterance.text.replace(pattern, ' '), utterance);
}

/** Puts the quoted words of `input` back into a `title` taken from its utterance. */
export function restoreQuotation(title: string, input: string): string {
  const quotation = QUOTATION_PATTERN.exec(input)?.[1] ?? '';
  return title.replace(QUOTATION_TOKEN, () => quotation.replace(/\s+/g, ' '));
}
