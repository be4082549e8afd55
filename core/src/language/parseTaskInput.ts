import type { Due } from '../planning/dueDates.ts';
import { INPUT_LIMITS } from '../schemas/limits.ts';
import { toInstant } from '../time/intervals.ts';
import { DAY_MIN, MINUTE_MS } from '../time/units.ts';
import { getDayInterval, toLocalDate } from '../time/zones.ts';
import { MASK, maskSpans, type Mention, type Span } from './mention.ts';
import { readSourceText, type SourceUtterance } from './readSourceText.ts';
import { readRepeat, readTimeSpec } from './readTimeSpec.ts';
import { formatRecurrenceRule } from './recognizeRepeats.ts';
import { regex } from './regex.ts';
import { resolveDayPartDate, resolveEnd, resolveStart } from './resolveTime.ts';
import type { TimeSpec, UserTime } from './timeSpec.ts';
import {
  areAdjacent,
  filterMentions,
  formsRange,
  isFollowedBy,
  isPrecededBy,
  type Utterance,
} from './utterance.ts';
import { DAY_NAME, DESCRIBED_NOUN } from './vocabulary.ts';

export type TaskInput = {
  title: string;
  due: Due | null;
  estimateMin: number | null;
  recurrence: string | null;
};
export type TaskInputField = Exclude<keyof TaskInput, 'title'>;

export type TaskReading = TaskInput & {
  /** The parts of the typed text that gave each field, in order. */
  spans: (Span & { field: TaskInputField })[];
  /** The zone in which the text gave the due time. */
  namedTimeZone: string | null;
};

const BULLET = String.raw`[-*+‐-―]\s|[•◦▪▫●○■□‣⁃·☐✓✔]|\d{1,3}[.)]\s|\[[\sx]?\]`;
const BULLET_PATTERN = regex`^(?:[\s\u200b]|${BULLET})+`;
const DUE_WORD = '(?:is )?(?:due(?: date)?|deadline(?: is)?)(?::? |:)';
/** The words before a mention that leave the title with it. "On" stays in "heating on tomorrow". */
const LEAD_IN_PATTERN = regex`
  (?<![\w'-])(?<!\b(?:check|sign|log|hand|turn) (?=[io]n ))${`${DUE_WORD}|`}
  (?:(?:by|on|at|in|within|of|for|before|from|between|until|through|ending(?: on)?|starting(?: on| from)?|over|no later than|takes?|est\.?|estimated?):? )?
  (?:(?:the|about|around|approx\.?) |~ ?)?$`;
const LEADING_ON_PATTERN = regex`^on (?:today|tonight|tomorrow)`;
const TRAILER_PATTERN = regex`^ (?:from now|sharp|at the latest|latest$|time$)\b`;
const JOINER_PATTERN = /^(?:[ ,-]|\b(?:to|and|of|until|through)\b)*$/i;
const VAGUE_DATE_PATTERN = /^(?:the|my|this(?= day)) (?:day|week|month|year)$/i;
const DANGLING_PATTERN = regex`\s*[([]\s*${MASK}(?:${MASK}|[\s,;])*[)\]]|(?:\s*[,;:|·]|\s[-‐-―]|\s*[‒-―])?\s*${MASK}(?:${MASK}|[\s,;]|[|·‐-―-](?=\s*${MASK}))*`;

/** A number without a.m. or p.m. needs support: "look at 3 flats" and "John 3:16" have no time. */
function isDueTime(utterance: Utterance, mention: Mention & { kind: 'time' }): boolean {
  const { text, mentions } = utterance;
  const words = text.slice(mention.start, mention.end);
  if (/[ap]m|clock|noon|mid/i.test(words)) return true;
  const others = mentions.filter((other) => other !== mention);
  const startsMention = others.some(({ start }) => start === mention.end + 1);
  if (!words.includes(':') && !startsMention && isFollowedBy(text, mention, DESCRIBED_NOUN))
    return false;
  if (isPrecededBy(text, mention, 'for')) return false;
  return (
    /:\d[05]|:59/.test(words) ||
    isPrecededBy(text, mention, `at|by|before|around|due|between|${DAY_NAME}`) ||
    others.some((other) =>
      other.kind === 'time'
        ? formsRange(utterance, mention, other) &&
          (other.start < mention.start ? isDueTime(utterance, other) : other.time.isExact)
        : other.kind !== 'duration' &&
          other.end <= mention.start &&
          areAdjacent(utterance, other, mention),
    )
  );
}

/** "The 3pm meeting", "for Monday class" and "5 minute talk" name something. */
function describesNoun({ text }: Utterance, mention: Mention): boolean {
  if (mention.start === 0 || !isFollowedBy(text, mention, DESCRIBED_NOUN)) return false;
  const words = text.slice(mention.start, mention.end);
  return (
    /^the \D*$|(?:minute|hour)$/i.test(words) ||
    isPrecededBy(text, mention, mention.kind === 'date' ? 'an?|the|my|for' : 'an?|the|my')
  );
}

/** The field that `mention` can give, or null when its words belong to the title. */
function getField(utterance: Utterance, mention: Mention): TaskInputField | null {
  const { text } = utterance;
  if (mention.kind !== 'recurrence' && describesNoun(utterance, mention)) return null;
  switch (mention.kind) {
    case 'recurrence':
      return mention.repeat ? 'recurrence' : null;
    case 'duration':
      if (isFollowedBy(text, mention, 'before|prior|ahead|early|late|ago|old')) return null;
      if (isPrecededBy(text, mention, '(?<!(?:pencil|put|fit|book) )in|within|after')) return 'due';
      if (isFollowedBy(text, mention, mention.durationMin < DAY_MIN ? 'from now' : 'from'))
        return 'due';
      return mention.durationMin < INPUT_LIMITS.estimateMin.max ? 'estimateMin' : null;
    case 'time':
      return isDueTime(utterance, mention) ? 'due' : null;
    case 'date': {
      const isTitle =
        isFollowedBy(text, mention, "'s") ||
        isPrecededBy(
          text,
          mention,
          'about|re|since|(?<!(?:morning|afternoon|evening|\\d\\w*) )of',
        ) ||
        mention.isRelative === true ||
        VAGUE_DATE_PATTERN.test(text.slice(mention.start, mention.end)) ||
        // The past is what a task is about, unless it is given as the deadline.
        (/^(?:last|past|yesterday)\b(?!.* of )/i.test(text.slice(mention.start, mention.end)) &&
          !isPrecededBy(text, mention, 'due')) ||
        (mention.isWeak &&
          isPrecededBy(text, mention, 'for|to') &&
          !/\d/.test(text.slice(mention.start, mention.end)));
      return isTitle ? null : 'due';
    }
    case 'dayPart':
      return isFollowedBy(text, mention, "'s") ||
        (/^(?:the|my) |^\w+(?<!tonight)$/i.test(text.slice(mention.start, mention.end)) &&
          !utterance.mentions.some(({ end }) => end + 1 === mention.start))
        ? null
        : 'due';
    case 'zone':
      return 'due';
    case 'allDay':
    case 'invalidDate':
      return null;
  }
}

/** A date after "due" or "by" is the deadline, and any other date is part of the title. */
function selectDeadline(utterance: Utterance, mentions: Mention[]): Mention[] {
  const dates = filterMentions(mentions, 'date');
  const deadline = dates.find((date) =>
    isPrecededBy(utterance.text, date, '(?:due|deadline):?(?: on)?|by'),
  );
  return mentions.filter(
    (mention) =>
      !deadline ||
      mention.kind !== 'date' ||
      mention.start >= deadline.start ||
      areAdjacent(utterance, mention, deadline),
  );
}

/** A range or a period is due at its end. */
function resolveDue(spec: TimeSpec, userTime: UserTime, title: string): Due | null {
  const { now, timeZone } = userTime;
  const date = spec.lastDate ?? spec.date;
  if (!spec.time) {
    if (date) return date;
    if (spec.dayPart) return resolveDayPartDate(spec.dayPart, userTime);
    return spec.repeat ? toLocalDate(now, timeZone) : null;
  }
  // "Friday at midnight" stays on Friday.
  const time = { ...spec.time, minuteOfDay: Math.min(spec.time.minuteOfDay, DAY_MIN - 1) };
  const start = resolveStart(time, { ...spec, date }, { now, timeZone, title });
  return toInstant(
    spec.endTime ? resolveEnd(start, { ...spec, lastDate: undefined }, timeZone) : start,
  );
}

function formatRule(
  { repeat, repeatLastDate, time }: TimeSpec,
  due: Due,
  timeZone: string,
): string | null {
  if (!repeat) return null;
  if (!time) return formatRecurrenceRule(repeat, due, repeatLastDate);
  const until =
    repeatLastDate && toInstant(getDayInterval(repeatLastDate, timeZone).end - MINUTE_MS);
  return formatRecurrenceRule(repeat, toLocalDate(Date.parse(due), timeZone), until);
}

/** Adds to each mention its prepositions, and joins the mentions of one field: "due Friday at 5". */
function listSpans(
  { text, toSourceSpan }: SourceUtterance,
  fields: [Mention, TaskInputField][],
): TaskReading['spans'] {
  const spans: TaskReading['spans'] = [];
  for (const [mention, field] of fields) {
    const previous = spans.at(-1);
    const gap = text.slice(previous?.end ?? 0, mention.start);
    const leadIn = LEAD_IN_PATTERN.exec(gap)?.[0] ?? '';
    const keepsLeadIn = LEADING_ON_PATTERN.test(leadIn + text.slice(mention.start));
    const start = mention.start - (keepsLeadIn ? 0 : leadIn.length);
    const end = mention.end + (TRAILER_PATTERN.exec(text.slice(mention.end))?.[0].length ?? 0);
    if (previous?.field === field && JOINER_PATTERN.test(text.slice(previous.end, start)))
      previous.end = end;
    else spans.push({ field, start, end });
  }
  return spans.map((span) => ({ ...span, ...toSourceSpan(span) }));
}

function removeSpans(text: string, spans: readonly Span[]): string {
  return maskSpans(text, spans)
    .split(DANGLING_PATTERN)
    .join(' \u200b')
    .replace(/ \u200b(?=[.!?]*\s*$)\.?|\u200b/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^ ?[-‐-―:] /, '')
    .trim();
}

/**
 * Reads one line of Quick add. The words of `ignoredFields` stay in the title. Text that would
 * leave no title is all title.
 */
export function readTaskInput(
  text: string,
  userTime: UserTime,
  ignoredFields: readonly TaskInputField[] = [],
): TaskReading {
  const line =
    ' '.repeat(BULLET_PATTERN.exec(text)?.[0].length ?? 0) + text.replace(BULLET_PATTERN, '');
  const plainReading = {
    title: removeSpans(line, []),
    due: null,
    estimateMin: null,
    recurrence: null,
    spans: [],
    namedTimeZone: null,
  };
  if (text.length > INPUT_LIMITS.assistantTextLength) return plainReading;

  const source = readSourceText(line, userTime);
  const repeatReading = readRepeat(source);
  const repeatMentions = repeatReading.spec.repeat ? repeatReading.usedMentions : [];
  const fields = new Map(
    source.mentions.map(
      (mention) =>
        [
          mention,
          repeatMentions.includes(mention) ? 'recurrence' : getField(source, mention),
        ] as const,
    ),
  );
  const listMentions = (field: TaskInputField): Mention[] =>
    source.mentions.filter((mention) => fields.get(mention) === field);
  const dueMentions = selectDeadline(source, listMentions('due'));
  const hasTime = dueMentions.some(({ kind }) => kind === 'time');
  const { spec, usedMentions } = readTimeSpec({
    ...source,
    mentions: [...repeatMentions, ...dueMentions.filter(({ kind }) => hasTime || kind !== 'zone')],
  });
  const estimate = filterMentions(listMentions('estimateMin'), 'duration').at(-1);
  const spans = listSpans(
    source,
    source.mentions.flatMap((mention): [Mention, TaskInputField][] => {
      const field = fields.get(mention);
      const isUsed = mention === estimate || usedMentions.includes(mention);
      return field && isUsed && !ignoredFields.includes(field) ? [[mention, field]] : [];
    }),
  );
  const title = removeSpans(line, spans).replace(/^["“]([^"“”]+)["”]$/, '$1');
  if (!/[^\s.,;:!?-]/.test(title)) return plainReading;

  const due = resolveDue(spec, userTime, title);
  const select = <Value>(field: TaskInputField, value: Value): Value | null =>
    ignoredFields.includes(field) ? null : value;
  return {
    title,
    due: select('due', due),
    estimateMin: select('estimateMin', estimate?.durationMin ?? null),
    recurrence: select('recurrence', due && formatRule(spec, due, userTime.timeZone)),
    spans,
    namedTimeZone: select('due', spec.timeZone ?? null),
  };
}

export function parseTaskInput(text: string, userTime: UserTime): TaskInput {
  const { title, due, estimateMin, recurrence } = readTaskInput(text, userTime);
  return { title, due, estimateMin, recurrence };
}

/** The lines of a pasted list that hold more than a bullet. */
export function splitTaskLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .filter((line) => `${line} `.replace(BULLET_PATTERN, '') !== '');
}
