import { getMatchSpan, MASK, type Span } from './mention.ts';

/** Lower-case tokens. A masked time is one `MASK`, and "'s" and each punctuation mark stand alone. */
export type Words = readonly string[];
/** A table of alternatives, each of one or more words. The empty phrase makes the table optional. */
export type Phrases = readonly string[];

const TOKEN_PATTERN = /\ue000+|'s\b|[\w\u00c0-\u024f]+(?:(?:-|'(?!s\b))[\w\u00c0-\u024f]+)*|\S/gi;

export const MASKED_TIME: Phrases = [MASK];

export function splitWords(text: string): string[] {
  const tokens = text.toLowerCase().match(TOKEN_PATTERN) ?? [];
  return tokens.map((token) => (token.startsWith(MASK) ? MASK : token));
}

/** The tokens of `text` as `splitWords` gives them, with their offsets. */
export function listTokens(text: string): (Span & { word: string })[] {
  return [...text.matchAll(TOKEN_PATTERN)].map((match) => ({
    ...getMatchSpan(match),
    word: match[0].startsWith(MASK) ? MASK : match[0].toLowerCase(),
  }));
}

/** Reads a table whose phrases are separated by commas. */
export function listPhrases(text: string): Phrases {
  return text.split(',').map((phrase) => phrase.trim());
}

export function makeOptional(...phrases: string[]): Phrases {
  return [...phrases, ''];
}

/** The indexes at which a phrase of each of `tables`, in turn from `index`, can end. */
export function listSequenceEnds(words: Words, index: number, ...tables: Phrases[]): number[] {
  const [table, ...laterTables] = tables;
  if (!table) return [index];
  const word = words[index];
  return table
    .filter((phrase) => phrase === '' || (word !== undefined && phrase.startsWith(word)))
    .map(splitWords)
    .filter((parts) => parts.every((part, offset) => words[index + offset] === part))
    .flatMap((parts) => listSequenceEnds(words, index + parts.length, ...laterTables));
}

export function isSequenceAt(words: Words, index: number, ...tables: Phrases[]): boolean {
  return listSequenceEnds(words, index, ...tables).length > 0;
}

export function startsWithSequence(words: Words, ...tables: Phrases[]): boolean {
  return isSequenceAt(words, 0, ...tables);
}

export function endsWithSequence(words: Words, ...tables: Phrases[]): boolean {
  return words.some((_, index) => listSequenceEnds(words, index, ...tables).includes(words.length));
}

export function hasSequence(words: Words, ...tables: Phrases[]): boolean {
  return words.some((_, index) => isSequenceAt(words, index, ...tables));
}

/** The words after the longest sequence at the start, or undefined if there is none. */
export function stripSequence(words: Words, ...tables: Phrases[]): Words | undefined {
  const ends = listSequenceEnds(words, 0, ...tables);
  return ends.length > 0 ? words.slice(Math.max(...ends)) : undefined;
}

/** Whether `words` holds nothing but the single words of `table`. */
export function consistsOf(words: Words, table: Phrases): boolean {
  return words.every((word) => table.includes(word));
}
