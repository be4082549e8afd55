import {
  addDays,
  type DateMention,
  DAY_FOLLOWER,
  DAY_NAME,
  getMatchSpan,
  getWeekStart,
  globalRegex,
  isLocalDate,
  type LocalDate,
  MASK,
  maskSpans,
  MONTH,
  regex,
  WEEKDAY,
} from '@daylark/core';
import recognizers from '@microsoft/recognizers-text-date-time';

type Resolution = { timex: string; Mod?: string; value?: string; start?: string; end?: string };
type Reading = Pick<DateMention, 'date' | 'lastDate' | 'form' | 'timex'>;

const FRIDAY_INDEX = 4;
const DAY_NUMBER = String.raw`\d\d?(?:st|nd|rd|th)?`;

/** The library merges the dates around these words into one range, which loses their roles. */
const SEPARATOR_PATTERN = globalRegex`
  \b(?:by|since|from|between|and|(?<!day )(?:before|after)|(?<=\wday )(?:before|after))\b
  |(?<!\b${MONTH} ${DAY_NUMBER} (?=\w+ ${DAY_NUMBER}\b))\b(?:to|until|through)\b
  (?!(?<=\b${DAY_NUMBER} \w+) ${DAY_NUMBER} (?:of )?${MONTH}\b)
  |(?<=${WEEKDAY} ?)-`;
/** The library would join these to a neighbouring date as its time: "movie night", "room 4". */
const TIME_LIKE_PATTERN = globalRegex`
  \b(?:morning|afternoon|evening|night|daytime|at|around|now)s?\b
  |(?<!\b${MONTH} |[/.-])\b\d\d?(?=,? (?:on|this|next|the|${DAY_NAME})\b)(?<!\bon \d+)`;
/** The library's time grows faster than its input, so it reads short segments with few numbers. */
const SEGMENT_PATTERN = globalRegex`(?:(?!${MASK}).){1,160}(?!\w)`;
const NUMBER_RUN_PATTERN = /\d+(?:\W{1,3}\d+){4,}/g;
const BARE_DAY_PATTERN = globalRegex`
  (?<=\b(?:the|on|${WEEKDAY}) )\d\d?(?:st|nd|rd|th)\b
  (?! (?!${DAY_FOLLOWER}\b)[a-z])`;
const CALENDAR_WORD_PATTERN = regex`\d|\b(?:${DAY_NAME}|${MONTH}|week|weekend|month|year$|(?:the|my|this) day)\b`;
const NAME_LIKE_PATTERN = regex`^${MONTH}$`;
const DATE_PREPOSITION_PATTERN = /\b(?:on|in|by|for|of|to|before|until|during|this|next) $/i;
const RANKED_NOUN_PATTERN =
  /^ (?:floor|level|street|st|avenue|ave|grade|draft|chapter|round|edition|attempt)\b/i;
const THIS_WEEKDAY_PATTERN = regex`^this ${WEEKDAY}$`;

const model = new recognizers.DateTimeRecognizer('en-us').getDateTimeModel();

function toReading({ timex, Mod, value, start, end }: Resolution): Reading[] {
  if (value && isLocalDate(value)) {
    return [{ date: value, timex, form: timex.startsWith('XXXX-WXX') ? 'weekday' : 'day' }];
  }
  if (!start || !end || !isLocalDate(start) || !isLocalDate(end)) return [];
  // An explicit range, written `(start,end,length)`, includes its end; a named period does not.
  if (timex.startsWith('(')) return [{ date: start, lastDate: end, timex, form: 'range' }];
  const lastDate = addDays(end, -1);
  if (Mod !== 'end') return [{ date: start, lastDate, timex, form: 'period' }];
  const isWeek = /W\d+$/.test(timex);
  const dates = isWeek ? [addDays(getWeekStart(lastDate), FRIDAY_INDEX), lastDate] : [lastDate];
  return dates.map((date) => ({ date, timex, form: 'day' }));
}

function selectReading(text: string, values: Resolution[], today: LocalDate): Reading | undefined {
  const readings = values.flatMap(toReading);
  const reading =
    readings.find(({ date, lastDate = date }) => lastDate >= today) ?? readings.at(-1);
  if (!reading) return undefined;
  if (THIS_WEEKDAY_PATTERN.test(text) && reading.date < today) {
    return { ...reading, date: addDays(reading.date, 7) };
  }
  // "This year" asks about what is left of it.
  if (reading.timex === today.slice(0, 4) && reading.form === 'period')
    return { ...reading, date: today };
  if (reading.form !== 'range' || !reading.lastDate) return reading;
  if (/\brest\b/.test(text)) return { ...reading, form: 'period' };
  // "The next 3 days" has the form of an explicit range, but an exclusive end, and omits today.
  if (!/\b(?:day|week|month)s\b/.test(text)) return reading;
  const date = reading.date === addDays(today, 1) ? today : reading.date;
  return { ...reading, date, lastDate: addDays(reading.lastDate, -1), form: 'period' };
}

function parseSegment(segment: string, offset: number, today: LocalDate): DateMention[] {
  // The library reads its reference in the host's zone; local noon is on `today` in every zone.
  return model.parse(segment, new Date(`${today}T12:00`)).flatMap((result) => {
    const { values = [] } = (result.resolution ?? {}) as { values?: Resolution[] };
    const reading = selectReading(result.text, values, today);
    const index = segment.toLowerCase().indexOf(result.text, Math.max(0, result.start - 1));
    if (!reading || index < 0 || /^(?:in )?\d{3,}$/.test(result.text)) return [];
    const start = offset + index;
    return [{ kind: 'date', start, end: start + result.text.length, ...reading }];
  });
}

/** A holiday or a bare month is a date only after a preposition: "Christmas party", "call May". */
function isUsedAsDate(text: string, { start, end, timex }: DateMention): boolean {
  if (timex.startsWith('XXXX-XX') && RANKED_NOUN_PATTERN.test(text.slice(end))) return false;
  const words = text.slice(start, end);
  if (CALENDAR_WORD_PATTERN.test(words) && !NAME_LIKE_PATTERN.test(words)) return true;
  return DATE_PREPOSITION_PATTERN.test(text.slice(0, start));
}

/**
 * Finds the dates in `text`, in order. The result depends on `today` and not on the host's zone.
 * Clock times must be masked first, as `findMentions` does. A numeric date is
 * month first, unless that is impossible.
 */
export function recognizeDates(text: string, today: LocalDate): DateMention[] {
  const separators = [SEPARATOR_PATTERN, TIME_LIKE_PATTERN, NUMBER_RUN_PATTERN].flatMap(
    (pattern) => [...text.matchAll(pattern)],
  );
  const mentions = [...maskSpans(text, separators.map(getMatchSpan)).matchAll(SEGMENT_PATTERN)]
    .filter(([segment]) => /\w/.test(segment))
    .flatMap((match) => parseSegment(match[0], match.index, today))
    .filter((mention) => isUsedAsDate(text, mention));
  // The library reads a day without a month only after "on".
  const bareDays = [...text.matchAll(BARE_DAY_PATTERN)]
    .filter(({ index }) => !mentions.some(({ start, end }) => index >= start && index < end))
    .flatMap((match) =>
      parseSegment(`on ${parseInt(match[0])}`, 0, today).map((mention) => ({
        ...mention,
        ...getMatchSpan(match),
      })),
    );
  return [...mentions, ...bareDays].sort((first, second) => first.start - second.start);
}
