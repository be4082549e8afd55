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

/** Chat spellings, and frequent misspellings that are more than one edit away. */
const VARIANT_SPELLINGS = {
  Wednesday: String.raw`we[dn]\w{1,5}day`,
  Thursday: '(?!tusday)t(?:h|uh?)?[ur]{1,3}[sa]{0,2}day',
  tomorrow: String.raw`(?!tomer)[t2]o?m{1,2}(?:l|[aeo]?r{1,2}[aeo]?w?)|tomm|tom(?= (?:morn|aft|eve|night|nite|[ap]m\b))`,
  weekend: 'week-end',
  today: 'tdy',
  afternoon: 'aft(?:r?n|noon)',
  after: String.raw`aft(?= \d| work| lunch)`,
  about: 'abt',
  around: 'arn?d',
  this: '[dt]is(?= (?:w|mon|tue|thu|fri|sat|sun|morn|aft|eve))',
  next: 'nx',
  wanna: 'wana?',
};

/** An unread day would make its time today's, so near misses count. */
export const MISSPELLING_REWRITES = [
  ...Object.entries(VARIANT_SPELLINGS),
  ...[...DAY_WORDS, ...PART_WORDS].map((word) => [word, listMisspellings(word).join('|')] as const),
].map(([word, variants]): Rewrite => [
  // The shared reader expands "Tues" and "Thurs", with their periods.
  globalRegex`\b(?!(?:${word}|tues|thurs?|frida|diner)\b)${variants}\b`,
  word,
]);
