import {
  applyRewrites,
  CARDINAL,
  globalRegex,
  ORDINAL,
  parseNumber,
  type Rewrite,
} from '@daylark/core';

/** A title reduced for comparison. "Homework #03: Trees" has series "homework" and number "3". */
export type WorkName = { words: string[]; series: string; stage: string; number: string | null };

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const STOP_WORDS = new Set(['the', 'of', 'and', 'for', 'in', 'on', 'to', 'class', 'your']);
/** Words that make a separate deadline out of the same work. */
const STAGE_WORDS = new Set(
  'draft proposal outline presentation review revision correction plan topic part'.split(' '),
);
/** A presentation of a project, or a quiz on a lab, is not that project or lab. */
const KIND_WORDS = ['presentation', 'quiz'];

/** A course has one exam or presentation a day, whatever it is called. */
const SITTING_WORDS = [['exam', 'test', 'prelim'], ['presentation']];

const REWRITES: Rewrite[] = [
  [/(?<=\d)(?:st|nd|rd|th)\b/g, ''],
  [/(?<=[a-z])(?=\d)/g, ' '],
  [/\bhwk?s?\b/g, 'homework'],
  [/\b(?:ps|p-?sets?)\b/g, 'problem set'],
  [/\bexamination/g, 'exam'],
  [/\bmid-?term(?: exam)?(?! [a-z]{4})/g, 'midterm exam'],
  [/^final$/, 'final exam'],
  [/(?<=quiz)zes\b|(?<=[a-z]{2}[^s\W])s\b/g, ''],
  [globalRegex`\b(?:${ORDINAL}|${CARDINAL})\b`, (word) => String(parseNumber(word))],
  [/\b(?:i{1,3}|iv|vi{0,3}|ix)\b/g, (numeral) => String(ROMAN_NUMERALS.indexOf(numeral) + 1)],
  [/\b0(?=\d)/g, ''],
];

export function parseWorkName(title: string): WorkName {
  const tokens =
    applyRewrites(title.toLowerCase(), REWRITES).match(/\d+(?:\.\d+|[a-e]\b)?|\p{L}+/gu) ?? [];
  const numberIndex = tokens.findIndex((token) => /\d/.test(token));
  const words = tokens.filter((token, index) => index !== numberIndex && !STOP_WORDS.has(token));
  const series = (numberIndex > 0 ? tokens.slice(0, numberIndex) : words).join(' ');
  const stage = words.filter((word) => STAGE_WORDS.has(word)).join(' ');
  return { words, series, stage, number: tokens[numberIndex] ?? null };
}

/** "A1" abbreviates "Assignment 1", "Ex 1" "Exercise 1", and "CP2" "Project 2". */
function isAbbreviationOf(code: WorkName, name: WorkName): boolean {
  return (
    code.series.length <= 2 &&
    name.words.some((word) => code.series.endsWith(word.charAt(0)) || word.startsWith(code.series))
  );
}

function isOfKind({ series }: WorkName, nouns: string[]): boolean {
  return nouns.includes(series.split(' ').at(-1) ?? '');
}

/** Whether two names that have the same date refer to the same work. */
export function isSameWork(first: WorkName, second: WorkName): boolean {
  if (first.number && second.number && first.number !== second.number) return false;
  if (isAbbreviationOf(first, second) || isAbbreviationOf(second, first)) return true;
  if (KIND_WORDS.some((word) => first.words.includes(word) !== second.words.includes(word))) {
    return false;
  }
  if (SITTING_WORDS.some((kind) => isOfKind(first, kind) && isOfKind(second, kind))) return true;
  if (first.number && second.number && first.series === second.series) return true;
  const sharedCount = new Set(first.words.filter((word) => second.words.includes(word))).size;
  return sharedCount > Math.min(first.words.length, second.words.length) / 2;
}

/** Whether `name` says nothing that `listedName` does not, so that listing it too adds nothing. */
export function isCoveredBy(name: WorkName, listedName: WorkName): boolean {
  if (!isSameWork(name, listedName)) return false;
  return (
    (name.number !== null &&
      name.number === listedName.number &&
      name.stage === listedName.stage) ||
    name.words.every((word) => listedName.words.includes(word))
  );
}
