import { MONTH_NAMES, WEEKDAY_NAMES } from '../time/format.ts';
import { listPhrases, splitWords } from './words.ts';

const UNIT_WORDS = 'one two three four five six seven eight nine'.split(' ');
const TEEN_WORDS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const UNIT_ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const TEEN_ORDINALS = TEEN_WORDS.map((word) => (word === 'twelve' ? 'twelfth' : `${word}th`));

const NUMBER_VALUES = new Map<string, number>([
  ...[...UNIT_WORDS, ...TEEN_WORDS].map((word, index) => [word, index + 1] as const),
  ...[...UNIT_ORDINALS, ...TEEN_ORDINALS].map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
  ['twentieth', 20],
  ['thirtieth', 30],
  ['a', 1],
  ['an', 1],
]);

export const WEEKDAY_WORDS = Object.values(WEEKDAY_NAMES).map((name) => name.toLowerCase());
export const DAY_WORDS = ['today', 'tonight', 'tomorrow', 'yesterday', ...WEEKDAY_WORDS];
export const MONTH_WORDS = [
  ...MONTH_NAMES,
  'sept',
  ...MONTH_NAMES.map((name) => name.slice(0, 3)),
].map((name) => name.toLowerCase());
export const RANGE_CONNECTORS = ['-', 'to', 'until', 'through'];
/** Words that follow a day of the month, unlike the noun in "the 3rd floor". */
const DAY_FOLLOWERS =
  listPhrases(`at, by, due, every, from, to, until, or, for, with, and, in, about,
  that, i, we, it, is, as, on, no, so, my, there, this, next, remind, add, set, put, schedule, work,
  works, would, will, should, could, are, look, looks, sound, sounds, suits, then, instead, please, if, but, after, before, between, around,
  same, ok, okay`);

// The constants below are regular expression fragments.
export const UNIT = UNIT_WORDS.join('|');
export const TWO_DIGIT_WORD = `(?:${TENS_WORDS.join('|')})(?:[ -](?:${UNIT})\\b)?|${TEEN_WORDS.join('|')}`;
export const CARDINAL = `${TWO_DIGIT_WORD}|${UNIT}`;
export const ORDINAL = `(?:(?:twenty|thirty)[ -]?)?(?:${UNIT_ORDINALS.join('|')})|${TEEN_ORDINALS.join('|')}|twentieth|thirtieth`;
export const HOUR = `${UNIT}|ten|eleven|twelve|2[0-3]|[01]?\\d`;
export const WEEKDAY = Object.values(WEEKDAY_NAMES).join('|');
export const MONTH = MONTH_WORDS.join('|');
export const WRITTEN_WEEKDAY = `${WEEKDAY}|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun`;
export const DAY_NAME = DAY_WORDS.join('|');
export const DAY_PART = 'morning|afternoon|evening|night';
export const DAY_FOLLOWER = DAY_FOLLOWERS.join('|');
/** A noun that the word before it describes, other than the kind of record: "weekly report". */
export const DESCRIBED_NOUN = `(?!(?:at|on|in|to|for|from|by|due|until|starting|and|with|about|event|alarm|this|next|${DAY_NAME}|reminders?|alerts?|notifications?|tasks?|to-?dos?)\\b)[a-z]+`;
export const RANGE_CONNECTOR = ' ?- ?| (?:to|until|through) ';

/** Whether `suffix` opens with a noun that the words before it describe: "3/4 inch", "CT scan". */
export function startsWithNoun(suffix: string, otherWords: readonly string[] = []): boolean {
  const [word = ''] = splitWords(suffix)[0]?.split("'") ?? [];
  return /^ [a-z]/i.test(suffix) && !DAY_FOLLOWERS.includes(word) && !otherWords.includes(word);
}

/** Reads digits, or a cardinal or ordinal below 100 in words. Other words, such as "oh", are 0. */
export function parseNumber(text: string): number {
  if (/^\d/.test(text)) return parseFloat(text);
  const words = text.toLowerCase().split(/[ -]|(?<=ty)/);
  return words.reduce((sum, word) => sum + (NUMBER_VALUES.get(word) ?? 0), 0);
}
