import { getMatchSpan, type ZoneMention } from './mention.ts';
import { globalRegex } from './regex.ts';
import { DAY_NAME, DAY_WORDS, startsWithNoun } from './vocabulary.ts';
import { findTimeZoneByName, ZONE_ABBREVIATION } from './zoneNames.ts';

const WORD = '[a-z\\u00c0-\\u024f]+';
/** A zone follows a time or a day, so a name anywhere else is never looked up. */
const ZONE_PATTERN = globalRegex`
  (?<=(?:\d|[\d ][ap]m|noon|midday|midnight|clock|${DAY_NAME}|morning|afternoon|evening)(?:,? | ?\())
  (?:in )?((?:gmt|utc) ?[+-] ?\d\d?(?::?\d\d)?|(?!(?:[ap]m|noon|${DAY_NAME}|morning|afternoon|evening)\b)(?:${WORD} ){1,3}time|${ZONE_ABBREVIATION})(?![\w'])\)?`;
/** These also describe things: "CT scan", "Central Park". */
const AMBIGUOUS_NAME = /^(?:[cmp]t|gst|eastern|central|mountain|pacific|atlantic)$/i;
const ZONE_FOLLOWERS = [...DAY_WORDS, 'call', 'meeting'];

/** Candidates only: `findMentions` keeps them if the text also has a time. */
export function recognizeZones(text: string, userTimeZone?: string): ZoneMention[] {
  return [...text.matchAll(ZONE_PATTERN)].flatMap((match): ZoneMention[] => {
    const [, name = ''] = match;
    const { start, end } = getMatchSpan(match);
    if (AMBIGUOUS_NAME.test(name) && startsWithNoun(text.slice(end), ZONE_FOLLOWERS)) return [];
    const timeZone = findTimeZoneByName(name, userTimeZone);
    if (!timeZone) return [];
    const isOpened = text[start - 1] === '(';
    const isClosed = text[end - 1] === ')';
    return [
      {
        kind: 'zone',
        start: start - Number(isOpened && isClosed),
        end: end - Number(isClosed && !isOpened),
        timeZone,
      },
    ];
  });
}
