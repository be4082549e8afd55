import { globalRegex, type Rewrite } from '../regex.ts';
import { WEEKDAY } from '../vocabulary.ts';

const DAY_WORDS = [...WEEKDAY.split('|'), 'tomorrow'];
const PART_WORDS = ['tonight', 'morning', 'afternoon', 'evening', 'breakfast', 'lunch', 'dinner'];
const MIN_PREFIX_LENGTH = 4;
/** One wrong letter in a shorter day gives other words: "sundae". */
const MIN_SUBSTITUTION_LENGTH = 7;

/** Patterns for `word` with one edit after its first letter. A day can also be truncated. */
function listMisspellings(word: string): string[] {
  const isDay = DAY_WORDS.includes(word);
  return Array.from(word.slice(1)).flatMap((letter, index) => {
    const [head, tail] = [word.slice(0, index + 1), word.slice(index + 2)];
    return [
      `${head}(?:${letter}${letter})?${tail}`,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...(isDay && head.length >= MIN_PREFIX_LENGTH ? [head] : []),
      ...(isDay && word.length >= MIN_SUBSTITUTION_LENGTH ? [`${head}[a-z]${letter}?${tail}`] : []),
    ];
  });
}

/** An unread day would make its time today's, so near misses count. */
export const MISSPELLING_REWRITES: Rewrite[] = [
  [/\bwe[dn]\w{1,5}day\b/gi, 'Wednesday'],
  [/\bt(?:h|uh?)?[ur]{1,3}[sa]{0,2}day\b(?<!tusday)/gi, 'Thursday'],
  [
    /\b(?:(?!tomer)[t2]o?m{1,2}(?:l|[aeo]?r{1,2}[aeo]?w?)\b|tomm\b|tom(?= (?:morn|aft|eve|night|nite|[ap]m\b)))/gi,
    'tomorrow',
  ],
  // The shared reader expands "Tues" and "Thurs", with their periods.
  ...[...DAY_WORDS, ...PART_WORDS].map((word): Rewrite => [
    globalRegex`\b(?!(?:${word}|tues|thurs?|frida|diner)\b)${listMisspellings(word).join('|')}\b`,
    word,
  ]),
];
