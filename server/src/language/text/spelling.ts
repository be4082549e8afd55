import {
  applyRewrites,
  DAY_NAME,
  globalRegex,
  listPhrases,
  type Rewrite,
  TIME_SPELLING_REWRITES,
  WEEKDAY,
} from '@daylark/core';

import { isWithinEditDistance } from './editDistance.ts';

/** The typing errors tolerated in each keyword. Short keywords are too close to other words. */
const KEYWORD_TOLERANCES = Object.entries({
  tomorrow: 2,
  wednesday: 2,
  appointment: 2,
  tonight: 1,
  monday: 1,
  tuesday: 1,
  thursday: 1,
  friday: 1,
  saturday: 1,
  january: 1,
  february: 1,
  september: 1,
  october: 1,
  november: 1,
  december: 1,
  afternoon: 1,
  calendar: 1,
  schedule: 1,
  reschedule: 1,
  postpone: 1,
  available: 1,
});

const VARIANT_SPELLINGS = {
  calendar: 'calander|calender',
  meeting: 'meting|meetign|meeing|mtg',
  appointment: 'appt',
  remind: 'remnd|remid|reming|remaind|re-mind',
  reminder: 'remider|remindr|remainder(?! of)',
  reschedule: 're[ -]schedule|re-arrange|re-book',
  cancel: 'cancle|cansel|canel|cancell',
  delete: 'delet|delte|deleat|dleete',
  "what's": 'whats|wats',
  "when's": 'whens',
  "how's": 'hows',
  "don't": 'dont|do not',
  "can't": 'cant|cannot|can not',
  please: 'pls|plz',
  lunch: 'lunhc|lnuch',
  event: 'evnt|evetn',
  'set up': 'set-up(?= an?\\b)',
  '1:1': '(?<=\\b(?:a|my|our) )1-1(?![:.]\\d)',
  'want to': 'wanna',
  'have to': 'gotta',
};

const OPENING_KEYWORDS = listPhrases(
  'add, create, cancel, delete, remove, move, change, update, what, when',
);
/** A short keyword is corrected only before one of these. */
const OPENING_FOLLOWERS = listPhrases('a, an, my, the, is, are, do, time, day');
const REAL_WORDS = listPhrases('chang, crate, moe, wen');

const HOUR_HOMOPHONES: Record<string, string> = { won: '1', to: '2', too: '2', for: '4', ate: '8' };

const REWRITES: Rewrite[] = [
  ...Object.entries(VARIANT_SPELLINGS).map(([word, variants]): Rewrite => [
    globalRegex`(?<![\w'])${variants}\b`,
    word,
  ]),
  [/\bw\/ ?/gi, 'with '],
  [/\b(my|this|next|the) weak(?=$|[.,?!])/gi, '$1 week'],
  [globalRegex`(?<=\b(?:cancel|delete|remove|move|push|reschedule) )(${WEEKDAY})s\b`, "$1's"],
  ...TIME_SPELLING_REWRITES,
  [
    globalRegex`(?<=\bat |\b(?:move|push)\b.* to )(won|too?|for|ate)(?=$|[.,?!]| (?:[ap]m|o'clock|thirty|fifteen)\b| ${DAY_NAME}\W*$)`,
    (word) => HOUR_HOMOPHONES[word.toLowerCase()] ?? word,
  ],
];

function correctKeyword(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  const isInflection = (keyword: string): boolean =>
    lowerCaseWord.startsWith(keyword) && /^[sdr]?$/.test(lowerCaseWord.slice(keyword.length));
  if (KEYWORD_TOLERANCES.some(([keyword]) => isInflection(keyword))) return word;
  const match = KEYWORD_TOLERANCES.find(
    ([keyword, tolerance]) =>
      keyword[0] === lowerCaseWord[0] && isWithinEditDistance(lowerCaseWord, keyword, tolerance),
  );
  return match?.[0] ?? word;
}

/** Gives one spelling to the keywords that people abbreviate or mistype, or a recognizer mishears. */
export function correctSpelling(text: string): string {
  return applyRewrites(text.replace(/\p{L}{6,}/gu, correctKeyword), REWRITES);
}

/** Whether `word` is `keyword` with one letter missing or two swapped. A changed letter too often makes a real word: "remote". */
function isMistyped(word: string, keyword: string): boolean {
  const hasSameLetters = [...word].sort().join('') === [...keyword].sort().join('');
  return (word.length < keyword.length || hasSameLetters) && isWithinEditDistance(word, keyword, 1);
}

/** Corrects the verb or question word that opens a request: "mve my lunch", "wht is next". */
export function correctFirstWord(text: string): string {
  const [firstWord = '', nextWord = ''] = text.toLowerCase().split(' ');
  const keyword = OPENING_KEYWORDS.find(
    (candidate) =>
      isMistyped(firstWord, candidate) &&
      (candidate.length > 5 || OPENING_FOLLOWERS.includes(nextWord)),
  );
  return keyword && !REAL_WORDS.includes(firstWord) ? keyword + text.slice(firstWord.length) : text;
}
