import { globalRegex, type Rewrite } from './regex.ts';
import { DAY_NAME, DAY_PART, HOUR, MONTH, TWO_DIGIT_WORD, WEEKDAY } from './vocabulary.ts';

/** Folds the characters that keyboards and word processors substitute for plain ones. */
export const CHARACTER_REWRITES: Rewrite[] = [
  // Normalizing the whole text would also change symbols in a title, such as a superscript.
  [/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC')],
  [/[‘’`]/g, "'"],
  [/[“”]/g, '"'],
  [/[‐-―−]/g, '-'],
  [/[\u200b\u200e\u200f\u2060\u00ad]/g, ''],
  [/(?! \S)\s+/g, ' '],
  [/^ | $/g, ''],
];

const AFTER_DAY_CUE = '(?<=\\b(?:on|this|next|by|due|to|every|until|before):? )';
const NOT_AFTER_ARTICLE = '(?<!\\b(?:the|an?|some|with|for|i|we|s?he|they) )';
const BEFORE_DAY_CUE = `(?=\\.?$|[,/?)-]|\\.? (?:\\d|[&@(-]|(?:at|from|by|and|or|to|until|this|next|the \\d+\\w*|noon|after|before|works?|morn|arvo|aft|eve|nite|[ap]\\.?m|${DAY_PART}|${MONTH}|${WEEKDAY})\\b))`;

/** An abbreviation that is also a word or a name is a day only beside a word that suggests one. */
function requireDayCue(abbreviation: string): string {
  return `${AFTER_DAY_CUE}${abbreviation}|${NOT_AFTER_ARTICLE}${abbreviation}${BEFORE_DAY_CUE}`;
}

const VARIANT_SPELLINGS = {
  today: 'to-day|2day|tday|todya',
  tomorrow: 'to[ -]morrow|tmrw?|tm[lw]|2moro|tomoz|tmoz|tmrow|2morr?ow?|tomm?orr?ow?',
  tonight: 'to-night|tonite|2nite',
  Tuesday: 'tues?',
  Wednesday: '(?<!(?:newly|get|be)[ -])weds?',
  Friday: 'fri|firday|fryday|fridy|friady',
  Monday: `${requireDayCue('mon')}|^mon|munday|mondy|monady`,
  Thursday: `thurs?|${requireDayCue('thu')}`,
  Saturday: requireDayCue('sat'),
  Sunday: `${NOT_AFTER_ARTICLE}sun${BEFORE_DAY_CUE}`,
  minutes: 'minuts|mintues|minuites',
  forty: 'fourty',
  until: "'?till?|untill",
  through: 'thru',
  between: 'b/t|btwn',
  next: 'nxt',
  before: 'b4(?= \\d| noon| lunch)',
  week: '(?<=\\b(?:this|next) )wk',
  weekend: 'wke?nd',
  morning: `(?<=(?:${DAY_NAME}) )morn`,
  afternoon: `arvo|(?<=(?:${DAY_NAME}|this) )aft`,
  evening: `(?<=(?:${DAY_NAME}|this) )eve`,
  night: `(?<=(?:${DAY_NAME}) )nite`,
  "o'clock": "o'? ?clock",
  'end of the week': 'eow',
  'end of the month': 'eom',
};

const END_OF_DAY = '(?:the )?end of (?:the )?day|eod|close of business';

/** Gives one spelling to the words of dates and times that people abbreviate or mistype. */
export const TIME_SPELLING_REWRITES: Rewrite[] = [
  ...Object.entries(VARIANT_SPELLINGS).map(([word, variants]): Rewrite => [
    globalRegex`(?<![\w'])${variants}\b(?:\.(?= \d| ${MONTH}\b))?`,
    (match) => (match.toLowerCase() === word ? match : word),
  ]),
  [/ ?@ ?(?=\d)/g, ' at '],
  [globalRegex`(?<=\d|\b(?:${HOUR}|${TWO_DIGIT_WORD}|clock)\b)[ -]?([ap])(?:\. ?| )m\b\.?`, ' $1m'],
  [/(?<=\b\d\d?:\d\d|\bat \d\d?)([ap])\b/gi, '$1m'],
  [/(?<=(?:\b(?:tomorrow|tonight)|day) )(1[0-2]|[1-9])([ap])\b/g, '$1$2m'],
  // These would otherwise read as a duration.
  [
    /(?<=\bat |(?:day|tomorrow) (?=(?:1[3-9]|2\d)h\d))([01]?\d|2[0-3])h([0-5]\d)?\b/gi,
    (_, hour, minutes = '00') => `${hour}:${minutes}`,
  ],
  [globalRegex`(\d|\b${HOUR}|noon)[ -]?ish\b`, '$1'],
  [/\b(half|quarter)-(past|to)[ -]/gi, '$1 $2 '],
  [
    /(?<![\d/])(?:(\d) ?)?(?:(?<!\d)1\/2|½) ?(?:h|hrs?|hours?)\b/gi,
    (_, hours = '0') => `${hours}.5h`,
  ],
  [/\b(\d),(\d\d?)(?= ?(?:h|hrs?|hours?)\b)/gi, '$1.$2'],
  [/\b(today|tomorrow|tonight)s\b/gi, "$1's"],
  [globalRegex`\b(?:(?:this|the) )?(?:up)?coming (${WEEKDAY})`, 'this $1'],
  [/\b(?:the|this) (?:(?:up)?coming week|week ahead)\b/gi, 'the next 7 days'],
  [globalRegex`\b(?:(?:on|every|all) )?(${WEEKDAY})s\b`, 'every $1'],
  [
    globalRegex`(?:(${DAY_NAME}) (?:by )?)?\b${END_OF_DAY}\b(?: (?:on )?((?:this |next )?${DAY_NAME}))?`,
    (_, leadingDay = 'today', trailingDay = leadingDay) => trailingDay,
  ],
];
