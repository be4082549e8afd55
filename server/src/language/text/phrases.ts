import { listSequenceEnds, listTokens, type Phrases } from '@daylark/core';

// The counterparts of core's word sequences for text whose letter case and spacing must survive.

export type TextSplit = { before: string; match: string; after: string };

type Tokens = ReturnType<typeof listTokens>;

/** In tokens. */
const MAX_SUFFIX_LENGTH = 10;

function splitAtTokens(text: string, tokens: Tokens, index: number, endIndex: number): TextSplit {
  const start = tokens[index]?.start ?? text.length;
  const end = Math.max(start, tokens[endIndex - 1]?.end ?? 0);
  return {
    before: text.slice(0, start).trim(),
    match: text.slice(start, end),
    after: text.slice(end).trim(),
  };
}

/** Splits `text` around the longest sequence of `tables` at each token where one starts. */
function* generateSplits(
  text: string,
  tables: Phrases[],
  tailLength = Infinity,
): Generator<TextSplit, undefined> {
  const tokens = listTokens(text).slice(-tailLength);
  const words = tokens.map(({ word }) => word);
  for (const index of words.keys()) {
    const endIndex = Math.max(...listSequenceEnds(words, index, ...tables));
    if (endIndex > index) yield splitAtTokens(text, tokens, index, endIndex);
  }
}

export function listSplits(text: string, ...tables: Phrases[]): TextSplit[] {
  return [...generateSplits(text, tables)];
}

export function findSplit(text: string, ...tables: Phrases[]): TextSplit | undefined {
  return generateSplits(text, tables).next().value;
}

/** The text after the longest sequence at its start. "Mark" is no prefix of "Mark's". */
export function matchPrefix(text: string, ...tables: Phrases[]): string | undefined {
  const tokens = listTokens(text);
  const words = tokens.map(({ word }) => word);
  const ends = listSequenceEnds(words, 0, ...tables).filter((end) => words[end] !== "'s");
  return ends.length > 0 ? splitAtTokens(text, tokens, 0, Math.max(...ends)).after : undefined;
}

/** The text before the longest sequence at its end. */
export function matchSuffix(text: string, ...tables: Phrases[]): string | undefined {
  return [...generateSplits(text, tables, MAX_SUFFIX_LENGTH)].find(({ after }) => after === '')
    ?.before;
}

export function stripPrefix(text: string, ...tables: Phrases[]): string {
  return matchPrefix(text, ...tables) ?? text;
}

export function stripSuffix(text: string, ...tables: Phrases[]): string {
  return matchSuffix(text, ...tables) ?? text;
}

/** Joins with a space, except before punctuation. */
export function joinText(first: string, second: string): string {
  const separator = ',.;:!?'.includes(second.charAt(0)) ? '' : ' ';
  return `${first}${separator}${second}`.trim();
}

/** Applies `shorten` until it changes nothing. */
export function shortenRepeatedly(text: string, shorten: (text: string) => string): string {
  const result = shorten(text);
  return result === text ? text : shortenRepeatedly(result, shorten);
}

export function removeSequences(text: string, ...tables: Phrases[]): string {
  const split = findSplit(text, ...tables);
  return split ? joinText(split.before, removeSequences(split.after, ...tables)) : text;
}
