import { SOURCE_REWRITES } from '../readSourceText.ts';
import { globalRegex, type Rewrite } from '../regex.ts';
import { DAY_NAME, HOUR, MONTH, parseNumber, WEEKDAY, WRITTEN_WEEKDAY } from '../vocabulary.ts';
import { findTimeZoneByName, ZONE_ABBREVIATION } from '../zoneNames.ts';
import { MISSPELLING_REWRITES } from './misspellings.ts';

const DAY = String.raw`(?:3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th)?`;
const ORDINAL_DAY = String.raw`\d\d?(?:st|nd|rd|th)`;
const LIST_SEPARATOR = ',? (?:or|and|[&+]) (?:the )?|, (?:the )?';
const CLOCK_SUFFIX = String.raw`[:./]\d| ?[ap]m\b| o'clock| ?(?:-|to) ?\d`;
const CLOCK = String.raw`\d:\d\d|\d ?[ap]m|noon`;
const DAY_BEFORE_MERIDIEM = String.raw`${DAY_NAME}|${ORDINAL_DAY}|(?:${MONTH}) (?:1[3-9]|[23]\d)|this|in the|any ?time`;
const HOUR_LEAD = `do|make|meet(?: you| u)?|lunch|dinner|drinks|say|try|is|does|would|will|maybe|like|about|around|after|before|until|past|or|but|so|ok|okay|free|available|prefer|${DAY_NAME}`;
const HOUR_FOLLOWER = `can|works?|sounds?|suits?|looks?|it is|is|would|be|ok|okay|good|fine|then|onwards?|or|if|on|instead|please|[a-z]+ time|${ZONE_ABBREVIATION}|${DAY_NAME}`;

/** These run on the text as it was pasted, while it still has its line breaks. */
const LAYOUT_REWRITES: Rewrite[] = [
  // A quoted earlier message, and the header, timestamp or signature of this one, propose nothing.
  [
    /^(?:On .{6,120}wrote:|-+ ?Original Message)(?<=\n.*)[^]*|^(?:>|(?:Sent|Date|From|To|Cc): ).*/gim,
    ' ',
  ],
  [
    /(?<=[^]{40}\n)(?:(?:kind |best |warm )?regards|best(?: wishes)?|cheers|sincerely|(?:many )?thanks|--)[, ]*\r?\n[^]*/gi,
    ' ',
  ],
  [/\[[^\]\n]*\d:\d\d[^\]\n]*\]|\b\d\d\/\d\d\/(?:\d\d){1,2} \d\d:\d\d(?::\d\d)?(?: [AP]M)?/g, ' '],
  [/(?:^[ \t]*(?:\d[.)]|[•*–-])|(?<=[.?!:] )(?<!\([A-Za-z]+\. )\d\))(?= \S)/gm, ';'],
  [/(?<=\d) ?: (?=[0-5]\d ?(?:[ap]\.?m|noon))/gi, ':'],
  [/(?<=[^\s,.?!:;])[ \t\r]*\n(?=\s*[A-Z\d])/g, '; '],
  [/["“”*_]/g, ' '],
  [/^half (?=\d\d?\b(?! ?h))/gi, 'half past '],
  [/(?<=\d)--(?=\d)/g, '-'],
  ...MISSPELLING_REWRITES,
  // The digits of a phone number or a street address are no time.
  [
    /\b(?:1-)?\d{3}-\d\w\w-?\w{4,}|\b\d{3,4}(?= [NSEW]\.|(?: [A-Z]\w+){1,2} (?:St|Ave|Blvd|Rd|Road))/g,
    '¤',
  ],
  [/\b([ecmp])\.([sd])\.t\b\.?/gi, (_, region, season) => `${region}${season}t`.toUpperCase()],
  [/(?<=\w) +\?/g, '?'],
  [/\b(\d\d)[.:]?([0-5]\d) ?hrs\b/gi, '$1:$2'],
  [/~(?=\d)/g, 'around '],
  [/(?<![\d:.])\b(1[0-2]|[1-9])[ -]?ish\b/gi, '$1:00'],
  // The period of "p.m." can also end its sentence.
  [
    globalRegex`(?<=\b[ap]\.m)\.(?= (?!(?:${DAY_NAME}|${WRITTEN_WEEKDAY}|${MONTH}|${ZONE_ABBREVIATION}|(?:\w+ ){1,2}time)\b)(\w[^]))`,
    (period, next) => (/^[A-Z][a-z' ]/.test(next) ? '. .' : period),
  ],
  [
    globalRegex`(?<=\b(${WRITTEN_WEEKDAY}))\.(?=(,| ?- ?\w| (?:or|and|to|thr(?:u|ough)|at|on|the|next|morning|afternoon|evening|night|[ap]\.?m)\b)|( .))`,
    // A sender who capitalizes an abbreviation would also capitalize a new sentence.
    (period, name, continuation, next) =>
      continuation || /^[A-Z]\w{2,4} [a-z(]/.test(name + next) ? '' : period,
  ],
];

/** In a message about meeting, numbers and abbreviations need less context than in a title. */
const SHORTHAND_REWRITES: Rewrite[] = [
  [/\b(?:btw|bet\.?)(?= \d[\d:]* ?(?:[ap]m)?(?: and |-| - ))/gi, 'between'],
  [/(?<=\b(?:between|from) )the hours of /gi, ''],
  [/(?<=\d|[ap]m|noon) or so\b/gi, ''],
  [globalRegex`(?<=\b${MONTH} \d\d?)/(?=\d\d?\b(?!/))`, ' or '],
  [
    globalRegex`(?<=(?:day|tomorrow) )to(?= \d[\d:]* ?[ap]m)(?<=\b(?:available|free|open)\b[^.?!]*)`,
    'until',
  ],
  [/\b12(?::00)? ?noon\b/gi, 'noon'],
  [
    /(?<=day|tomorrow|\d(?:st|nd|rd|th)) \(([ap])m\)/gi,
    (_, letter) => (letter.toLowerCase() === 'a' ? ' in the morning' : ' in the afternoon'),
  ],
  [
    /(?<=\d ?[ap]m|\d ?[AP]M|:\d\d|noon) (?:\(([A-Z][a-z]+(?: [A-Z][a-z]+)?)\)|([A-Z][a-z]+(?: York)?)\b(?=$|[,.?)/]| (?:[(/]|on|or|today|tomorrow)))/g,
    (match, enclosedName, name = enclosedName) =>
      findTimeZoneByName(name) ? ` ${name} time` : match,
  ],
  [/\b(?:one|1|some) day\b(?= (?:this|next) week)/gi, 'any day'],
  [
    globalRegex`\b(this (week|${WEEKDAY}) or next)(?=$|[,.?!]| (?:to|so|for|if|at|and|would|works?)\b)`,
    '$1 $2',
  ],
  // This is not the holiday.
  [/(?<=\b(?:is|no|not|be|looks?|sounds?) good)(?= friday)/gi, ','],
  [globalRegex`\bevery (?=${WEEKDAY})`, ''],
  // "Can't tonight tomorrow?" lacks the comma between its clauses.
  [globalRegex`(?<=(?:can'?t|not|busy) (?:\w+ )?${DAY_NAME}) (?=${DAY_NAME}[^.,]*\?)`, '; '],
  // In "11/15 or 16", the number is a day in either date order.
  [
    globalRegex`(?<=\b\d\d?/\d\d?(?:${LIST_SEPARATOR}\d\d?){0,6}(?:,? (?:or|and|&) |, (?=1[3-9]|[23]\d)))(3[01]|[12]\d|[1-9])\b(?!${CLOCK_SUFFIX})(?<!/\d\d?, (?:\d|1[0-2]) \w+ \d+)`,
    'the $1th',
  ],
  [/(?<=(?<![\d/-])\d\d?\/\d\d?-)(\d\d?)\b(?![/:-]| ?[ap]m)/gi, 'the $1th'],
  [/\ball week\b/gi, 'this week'],
  // The week belongs to "any day", and not to the exception.
  [
    /\b(any ?(?:day|time)) (?:but|except(?: for)?) (\w+day) ((?:this|next) week)/gi,
    '$1 $3 except $2',
  ],
  [
    globalRegex`(?<=day)(?: \((?:the )?(${ORDINAL_DAY})\)|,? (${ORDINAL_DAY})\b(?! (?:of )?${MONTH}\b))`,
    ' the $1$2',
  ],
  [
    /(?<!\bthe )\b(sat|sun)(?= (?:morn|aft|even|night|nite|(?:i|u|you|can'?t?|cannot|free|ok|is|would)\b))/gi,
    (name) => (/sat/i.test(name) ? 'Saturday' : 'Sunday'),
  ],
  [globalRegex`\b(${WEEKDAY})\.(?=morn|aft|eve|night| \d\d?/\d)`, '$1 '],
  [/ {2}/g, ' '],
  [globalRegex`\b(${WEEKDAY}) week\b(?! of)`, '1 week on $1'],
  [
    globalRegex`(?<=${DAY_NAME} )([7-9]|1\d|2[0-2])h([0-5]\d)?\b`,
    (_, hour, minutes = '00') => `${hour}:${minutes}`,
  ],
  [globalRegex`(?<=\b(?:${DAY_BEFORE_MERIDIEM}) )a\.?m\b\.?`, 'morning'],
  [globalRegex`(?<=\b(?:${DAY_BEFORE_MERIDIEM}) )p\.?m\b\.?`, 'afternoon'],
  [globalRegex`(?<=\b(?:the|${MONTH}) )(2?[23])d\b`, '$1th'],
  [
    globalRegex`(?<=\b(${MONTH})\.? ${DAY}(?:${LIST_SEPARATOR}${DAY}){0,12}${LIST_SEPARATOR})(${DAY})\b(?!${CLOCK_SUFFIX}| (?:of )?${MONTH}\b)(?<!\d ${MONTH} [^]{0,9})`,
    '$1 $2',
  ],
  [
    globalRegex`(?<![:\d/]|\b${MONTH} )\b(${DAY})(?=(?:${LIST_SEPARATOR}${DAY}){1,6} (?:of )?(${MONTH})\b(?! \d\d?\b(?!${CLOCK_SUFFIX})))`,
    '$1 $2',
  ],
  [
    globalRegex`(?<=^|(?:${ORDINAL_DAY},?(?: or| and| [&+])?|\b(?:about|does|is|do|(?:morning|afternoon|evening) of)|[.?!](?<!\b${MONTH}\.)) )(${ORDINAL_DAY})\b(?! (?:of )?${MONTH}\b)`,
    'the $1',
  ],
  [
    globalRegex`(?<=^|[?!] |[a-z]{2}(?<!\b(?:no|rm|ext|ste))\.+ |\b${HOUR_LEAD} |\bbetween |\bfrom |\d(?: to | and | ?- ?))(1[0-8]|0?[1-9])\.?(00|15|30|45)(?=$|[?!;)-]|[,.](?!\d)| (?:${HOUR_FOLLOWER}|to|until|and|at|in|for|with|this|next)\b)`,
    '$1:$2',
  ],
  [
    globalRegex`(?<=^|[,.?!;] |\b${HOUR_LEAD} |${CLOCK}(?:, | and |/))(?<!\b${MONTH}\.? |\d,? ${WEEKDAY} )(${HOUR})(?=$|[?!;)]|[,.](?!\d)| ${HOUR_FOLLOWER}\b|(?<=meet \d+) at\b)(?<!one|maybe [a-z]+|\. 0\d)`,
    (_, hour) => `${parseNumber(hour)}:00`,
  ],
  [
    globalRegex`(?<![\w:/.-]|\b${MONTH}\.? )(1[0-2]|[1-9])(?=(?:, | or |/)\d\d?(?::\d\d| ?[ap]m))`,
    '$1:00',
  ],
  [/(?<=\d(?:[ap]m)?)\/(?=\d\d?(?::\d\d| ?[ap]m))/gi, ' or '],
];

export const MESSAGE_REWRITES = [...LAYOUT_REWRITES, ...SOURCE_REWRITES, ...SHORTHAND_REWRITES];
