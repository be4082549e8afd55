import {
  containsInterval,
  intervalsOverlap,
  mergeIntervals,
  subtractIntervals,
} from '../../time/intervals.ts';
import type { Interval } from '../../time/types.ts';
import { HOUR_MS } from '../../time/units.ts';
import { toLocalDate } from '../../time/zones.ts';
import { getMatchSpan, maskSpans, type Span } from '../mention.ts';
import { readSourceText, type SourceUtterance } from '../readSourceText.ts';
import { globalRegex } from '../regex.ts';
import type { UserTime } from '../timeSpec.ts';
import { filterMentions, isFollowedBy, isPrecededBy } from '../utterance.ts';
import { parseNumber } from '../vocabulary.ts';
import { type Clause, listClauses } from './clauses.ts';
import { expandLists } from './lists.ts';
import { MESSAGE_REWRITES } from './messageRewrites.ts';
import { resolveDaysOfMonth, resolveWeekdays } from './partialDates.ts';
import { groupPhrases, type Phrase } from './phrases.ts';
import { resolvePhrase, type TimeWindow } from './resolvePhrase.ts';
import { listTerms } from './terms.ts';

export type { TimeWindow };

/** `span` is where the message, as it was pasted, names the time. */
export type ProposedTime = TimeWindow & { span: Span };

export type MessageReading = {
  /** In the order written. */
  times: ProposedTime[];
  /** The times that the sender rules out. */
  refusedIntervals: Interval[];
  /** The first zone that the message states. It applies to every time that states none. */
  timeZone: string | null;
  durationMin: number | null;
};

export type MessageContext = UserTime & {
  /** The zone of a message that states none; by default the user's. */
  senderTimeZone?: string | null;
  /** The lines of the offer that the message answers, in the order sent. */
  offeredLines?: readonly Interval[];
};

/** Later characters are not read. */
export const MAX_MESSAGE_LENGTH = 5000;
/** The length of the day on which the clocks go forward. */
const MIN_DAY_MS = 23 * HOUR_MS;
const MEAL_MIN = 60;
const MAX_MEETING_MIN = 8 * 60;

const CHOICE_PATTERN = globalRegex`
  \b(?:the )?(first|second|third|fourth|fifth|[1-5](?:st|nd|rd|th)|last|latter|former|middle|earliest|latest)
  (?: (?:one|option|slot|time|choice)\b|(?=$|[,.?!;]| (?:works?|is|would|suits?|sounds?|please|or)\b))
  |(?:\b(?:option|number|slot) |#)(\d|one|two|three|four|five)\b
  |\b(?:any|all|either|both)(?: of)? (?:those|these|them|works?|one|(?:is|are) (?:fine|good|ok))\b`;

function toInterval({ start, end }: TimeWindow): Interval {
  return { start, end: end ?? start + 1 };
}

/** The lines that "the second one" or "any of those" selects. */
function selectLines(word: string | undefined, lines: readonly Interval[]): readonly Interval[] {
  if (!word) return lines;
  if (/^la/i.test(word)) return lines.slice(-1);
  const position = /^middle/i.test(word) ? Math.ceil(lines.length / 2) : parseNumber(word) || 1;
  return lines.slice(position - 1, position);
}

/** Drops a repeated time, and a window that another time narrows. */
function removeRedundantTimes(times: ProposedTime[]): ProposedTime[] {
  return times.filter(
    (time, index) =>
      !times.some((other, otherIndex) =>
        other.start === time.start && other.end === time.end
          ? otherIndex < index
          : containsInterval(toInterval(time), toInterval(other)),
      ),
  );
}

/** "Next week, except Wednesday" is the days before Wednesday and the days after it. */
function removeRefusedDays(times: ProposedTime[], refusedIntervals: Interval[]): ProposedTime[] {
  const refusedDays = refusedIntervals.filter(
    (refused) =>
      refused.end - refused.start >= MIN_DAY_MS &&
      !times.every((time) => containsInterval(refused, toInterval(time))),
  );
  return times.flatMap((time) =>
    subtractIntervals([toInterval(time)], mergeIntervals(refusedDays)).map((rest) => ({
      ...time,
      start: rest.start,
      end: time.end && rest.end,
      mealIntervals: time.mealIntervals?.filter((meal) => intervalsOverlap(meal, rest)),
    })),
  );
}

function readDurationMin({ text, mentions }: SourceUtterance): number | null {
  const mention = filterMentions(mentions, 'duration').find(
    (other) =>
      other.durationMin <= MAX_MEETING_MIN &&
      !isPrecededBy(text, other, 'in|within|by') &&
      !isFollowedBy(text, other, 'late|later|early|earlier|ago|ahead|behind|before|after|away'),
  );
  return mention?.durationMin ?? null;
}

/** Reads the times that a pasted message proposes for a meeting. */
export function parseProposedTimes(message: string, context: MessageContext): MessageReading {
  const { now, dateOrder, offeredLines = [] } = context;
  const defaultZone = context.senderTimeZone ?? context.timeZone;
  const utterance = readSourceText(
    message.slice(0, MAX_MESSAGE_LENGTH),
    { now, dateOrder, timeZone: defaultZone },
    MESSAGE_REWRITES,
  );
  const choices = offeredLines.length > 0 ? [...utterance.text.matchAll(CHOICE_PATTERN)] : [];
  const { text, toSourceSpan } = utterance;
  const statedZone = filterMentions(utterance.mentions, 'zone')[0]?.timeZone;
  const timeZone = statedZone ?? defaultZone;
  const today = toLocalDate(now, defaultZone);
  const allTerms = resolveDaysOfMonth(text, listTerms(utterance, today), today);
  const choiceSpans = choices.map(getMatchSpan);
  const terms = allTerms.filter(
    (term) => !choiceSpans.some((span) => intervalsOverlap(span, term)),
  );
  const clauses = listClauses(text, maskSpans(text, [...terms, ...choiceSpans]));
  const findClause = ({ start }: Span): Clause => clauses.find(({ end }) => end > start) as Clause;
  const knownDates = offeredLines.map(({ start }) => toLocalDate(start, timeZone));
  const phrases = expandLists(
    text,
    groupPhrases(text, resolveWeekdays(text, terms, { findClause, knownDates }), findClause),
  );
  const isReaderTime = phrases.some(({ clock }) => clock?.isReaderTime) && !statedZone;
  const topic = phrases.some(({ part }) => part && !part.isActivity) ? '' : text;

  function resolveTimes(phrase: Phrase): ProposedTime[] {
    const zone =
      isReaderTime || phrase.clock?.isReaderTime
        ? context.timeZone
        : (phrase.clock?.timeZone ?? timeZone);
    const options = { now, timeZone: zone, userTimeZone: context.timeZone, topic };
    const ownTerms = phrase.terms.filter(
      (term, index, all) =>
        !(term.kind === 'part' && term.isActivity && index === 0 && all.length > 1),
    );
    const span = toSourceSpan({ start: ownTerms[0]?.start ?? 0, end: ownTerms.at(-1)?.end ?? 0 });
    // In a reply to an offer, "10 works" means the day on which 10 was offered.
    const offeredWindows = (phrase.day ? [] : knownDates)
      .flatMap((date) =>
        resolvePhrase({ ...phrase, day: { kind: 'day', form: 'day', date, ...span } }, options),
      )
      .filter((window) => offeredLines.some((line) => intervalsOverlap(line, toInterval(window))));
    const windows = offeredWindows.length > 0 ? offeredWindows : resolvePhrase(phrase, options);
    return windows.map((window) => ({ ...window, span }));
  }

  const statements: { stance: Clause['stance']; times: ProposedTime[] }[] = [
    ...choices.map((match) => ({
      stance: findClause(getMatchSpan(match)).stance,
      times: selectLines(match[1] ?? match[2], offeredLines).map(({ start, end }) => ({
        start,
        end,
        span: toSourceSpan(getMatchSpan(match)),
      })),
    })),
    ...phrases.map((phrase) => ({ stance: phrase.clause.stance, times: resolveTimes(phrase) })),
  ];
  const listTimes = (stance: Clause['stance']): ProposedTime[][] =>
    statements.filter((statement) => statement.stance === stance).map(({ times }) => times);
  const refusedIntervals = listTimes('refusal')
    .flat()
    .map(({ start, end }) => ({ start, end: end ?? start + HOUR_MS }));
  const proposals = listTimes('proposal');
  return {
    times: removeRedundantTimes(
      (proposals.length > 0 ? proposals : listTimes('tentative')).flatMap((times) =>
        removeRefusedDays(times, refusedIntervals),
      ),
    ),
    refusedIntervals,
    timeZone: statedZone ?? null,
    durationMin:
      readDurationMin(utterance) ??
      (terms.some((term) => term.kind === 'part' && term.isActivity) ? MEAL_MIN : null),
  };
}
