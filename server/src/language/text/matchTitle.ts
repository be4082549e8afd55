import { ENTRY_NOUNS } from '../lexicon.ts';
import { isWithinEditDistance } from './editDistance.ts';
import { isStopWord } from './stopWords.ts';

/** A `partial` match is enough to offer an event as a choice, but not to select it. */
export const MATCH_RANKS = { none: 0, partial: 1, approximate: 2, exact: 3 } as const;

/** `isPartial` means that none of `items` matches well enough to select it. */
export type TitleMatches<Item> = { items: Item[]; isPartial: boolean };

const MAX_KEYWORD_COUNT = 8;
const GENERIC_WORDS = new Set([...ENTRY_NOUNS, 'meet', 'seeing', 'session']);

function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}|['’]s\b|['’]/gu, '')
    .replace(/\b(?:1|one)(?:[:-]|[ -](?:on|to|2)[ -])(?:1|one)\b/g, '1on1')
    .replace(/\bdr\b/g, 'doctor')
    .replace(/\b(stand|catch|check|kick|work|meet)[ -](up|in|off|out)\b/g, '$1$2');
  return plainText.match(/[\p{L}\p{N}]{1,40}/gu) ?? [];
}

/** The words of `description` that tell one event from another. */
export function listKeywords(description: string): string[] {
  return splitWords(description)
    .filter((word) => !isStopWord(word) && !GENERIC_WORDS.has(word))
    .slice(0, MAX_KEYWORD_COUNT);
}

function rankWord(keyword: string, word: string): number {
  if (keyword === word || `${keyword}s` === word || keyword === `${word}s`)
    return MATCH_RANKS.exact;
  const length = Math.min(keyword.length, word.length);
  // One letter separates many short words, such as "lunch" and "launch".
  const isMisspelling = length >= 6 && isWithinEditDistance(keyword, word, length >= 9 ? 2 : 1);
  if (isMisspelling || (length >= 5 && word.startsWith(keyword))) return MATCH_RANKS.approximate;
  const isSimilar =
    length >= 3 && (word.startsWith(keyword.slice(0, 4)) || isWithinEditDistance(keyword, word, 1));
  return isSimilar ? MATCH_RANKS.partial : MATCH_RANKS.none;
}

/** One of `MATCH_RANKS`: the rank of the worst keyword, or `partial` when only some match. */
export function rankTitle(keywords: readonly string[], title: string): number {
  const words = splitWords(title);
  const compounds = words.slice(1).map((word, index) => `${words[index]}${word}`);
  const ranks = keywords.map((keyword, index) => {
    const isCompound =
      compounds.includes(keyword) ||
      words.includes(`${keywords[index - 1] ?? ''}${keyword}`) ||
      words.includes(`${keyword}${keywords[index + 1] ?? ''}`);
    return isCompound
      ? MATCH_RANKS.exact
      : Math.max(MATCH_RANKS.none, ...words.map((word) => rankWord(keyword, word)));
  });
  const worstRank = Math.min(MATCH_RANKS.exact, ...ranks);
  return ranks.some((rank) => rank > MATCH_RANKS.none)
    ? Math.max(MATCH_RANKS.partial, worstRank)
    : worstRank;
}

/** The `candidates` that share the best rank, in their given order. */
export function selectBestMatches<Item extends { title: string }>(
  keywords: readonly string[],
  candidates: readonly Item[],
): TitleMatches<Item> {
  const ranks = candidates.map(({ title }) => rankTitle(keywords, title));
  const bestRank = ranks.reduce((best, rank) => Math.max(best, rank), MATCH_RANKS.partial);
  return {
    items: candidates.filter((_, index) => ranks[index] === bestRank),
    isPartial: bestRank === MATCH_RANKS.partial,
  };
}
