import {
  applyRewrites,
  DAY_NAME,
  globalRegex,
  HOUR,
  type Rewrite,
  TWO_DIGIT_WORD,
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
  today: 'to-day|2day|tday|todya',
  tomorrow: 'to[ -]morrow|tmrw?|tmw|2moro|tomoz|tomoro',
  tonight: 'to-night|tonite|2nite',
  Monday: 'mon(?= (?:at|from|\\d)|$)|(?<=\\b(?:on|this|next|by|due|to) )mon|munday|mondy|monady',
  Tuesday: 'tues?',
  Wednesday: '(?<!(?:newly|get|be)[ -])weds?',
  Thursday: 'thurs?|(?<!with )thu(?= (?:at|from|\\d))|(?<=\\b(?:on|this|next|by|due) )thu',
  Friday: 'fri|firday|fryday|fridy|friady',
  calendar: 'calander|calender',
  meeting: 'meting|meetign|meeing|mtg',
  appointment: 'appt',
  remind: 'remnd|remid|reming|remaind|re-mind',
  reminder: 'remider|remindr|remainder(?! of)',
  cancel: 'cancle|cansel|canel|cancell',
  delete: 'delet|delte|deleat|dleete',
  minutes: 'minuts|mintues|minuites',
  forty: 'fourty',
  until: "'?till?|untill",
  through: 'thru',
  "o'clock": "o'? ?clock",
  "what's": 'whats|wats',
  "when's": 'whens',
  "don't": 'dont|do not',
  "can't": 'cant|cannot|can not',
  please: 'pls|plz',
  lunch: 'lunhc|lnuch',
  event: 'evnt|evetn',
  'want to': 'wanna',
  'have to': 'gotta',
};

const END_OF_DAY = '(?:the )?end of (?:the )?day|eod|close of business';

const HOUR_HOMOPHONES: Record<string, string> = { won: '1', to: '2', too: '2', for: '4', ate: '8' };

const REWRITES: Rewrite[] = [
  ...Object.entries(VARIANT_SPELLINGS).map(([word, variants]): Rewrite => [
    globalRegex`(?<![\w'])${variants}\b`,
    word,
  ]),
  [globalRegex`(?<=\d|\b(?:${HOUR}|${TWO_DIGIT_WORD}|clock)\b)[ -]?([ap])(?:\. ?| )m\b\.?`, ' $1m'],
  [/(?<=\b\d\d?:\d\d|\bat \d\d?)([ap])\b/gi, '$1m'],
  [globalRegex`(?<=\d|\b${HOUR}|noon)[ -]?ish\b`, ''],
  [/ ?@ ?(?=\d)/g, ' at '],
  [/\bw\/ ?/gi, 'with '],
  [/\b(half|quarter)-(past|to)[ -]/gi, '$1 $2 '],
  [
    /(?<=\b(?:on|this|next|by|due|to) )sat\b|\bsat(?= (?:(?:at |from )?\d|morning|afternoon|evening|night))/gi,
    'Saturday',
  ],
  [/(?<=\b(?:on|this|next|by|due|to) )sun\b(?! [b-z])|(?<!the )\bsun(?= (?:at )?\d)/gi, 'Sunday'],
  [/\b(my|this|next|the) weak(?=$|[.,?!])/gi, '$1 week'],
  [/^ad\b(?= an?\b)/i, 'add'],
  [/\b(today|tomorrow|tonight)s\b/gi, "$1's"],
  [globalRegex`\b(?:(?:this|the) )?(?:up)?coming (?=${WEEKDAY})`, 'this '],
  [/\b(?:the|this) (?:(?:up)?coming week|week ahead)\b/gi, 'the next 7 days'],
  [globalRegex`(?<=\b(?:cancel|delete|remove|move|push|reschedule) )(${WEEKDAY})s\b`, "$1's"],
  [globalRegex`\b(?:(?:on|every|all) )?(${WEEKDAY})s\b`, 'every $1'],
  [
    globalRegex`\b${END_OF_DAY} (?:on |(?=(?:this |next )?${DAY_NAME}))|(?<=${DAY_NAME}) ${END_OF_DAY}\b`,
    '',
  ],
  [globalRegex`\b${END_OF_DAY}\b`, 'today'],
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
