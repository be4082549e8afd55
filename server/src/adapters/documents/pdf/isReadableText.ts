import type { DocumentWord } from '../types.ts';

const COMMON_WORD =
  /^(?:the|and|of|to|for|in|on|is|with|due|week|exam|quiz|class|homework|assignment)\W?$/i;
const MIN_COMMON_WORD_SHARE = 0.05;
const MAX_UNMAPPED_SHARE = 0.1;
const MIN_ALPHANUMERIC_SHARE = 0.65;
const MIN_VOWEL_SHARE = 0.28;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/**
 * Tells language from what a font without a correct Unicode map yields: private-use characters,
 * runs of symbols, or substituted letters such as "7KH FRXUVH".
 */
export function isReadableText(words: readonly DocumentWord[]): boolean {
  // Dot leaders and blanks to fill in are evidence of neither.
  const text = words
    .map((word) => word.text.replace(/[._-]/g, ''))
    .join('')
    .normalize('NFD');
  if (countMatches(text, /[\p{Co}\ufffd]/gu) >= text.length * MAX_UNMAPPED_SHARE) return false;

  const commonWordCount = words.filter((word) => COMMON_WORD.test(word.text)).length;
  if (commonWordCount >= words.length * MIN_COMMON_WORD_SHARE) return true;
  return (
    countMatches(text, /[a-z\d]/gi) >= text.length * MIN_ALPHANUMERIC_SHARE &&
    countMatches(text, /[aeiou]/gi) >= countMatches(text, /\p{L}/gu) * MIN_VOWEL_SHARE
  );
}
