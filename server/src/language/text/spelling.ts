import {
  applyRewrites,
  DAY_NAME,
  globalRegex,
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
  tuesday: 1,
  thursday: 1,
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
  'want to': 'wanna',
  'have to': 'gotta',
};

const HOUR_HOMOPHONES: Record<string, string> = { won: '1', to: '2', too: '2', for: '4', ate: '8' };

const REWRITES: Rewrite[] = [
  ...Object.entries(VARIANT_SPELLINGS).map(([word, variants]): Rewrite => [
    globalRegex`(?<![\w'])${variants}\b`,
    word,
  ]),
  [/\bw\/ ?/gi, 'with '],
  [/\b(my|this|next|the) weak(?=$|[.,?!])/gi, '$1 week'],
  [/^ad\b(?= an?\b)/i, 'add'],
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
