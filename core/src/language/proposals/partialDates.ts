import {
  addDays,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  listDates,
} from '../../time/dates.ts';
import type { LocalDate } from '../../time/types.ts';
import { alignWeekday } from '../readDates.ts';
import type { Clause } from './clauses.ts';
import { ALTERNATIVE_GAP } from './phrases.ts';
import type { DayTerm, Term } from './terms.ts';

/** A later date is more likely one of the past months, written without its year. */
const MAX_ANCHOR_DAY_COUNT = 305;
const MAX_EARLIER_DAY_COUNT = 14;

/** In "July 4 or the 6th" and "the 12th or the 13th of September", both days are in the month. */
export function resolveDaysOfMonth(text: string, terms: Term[], today: LocalDate): Term[] {
  const anchors = terms.filter(
    (term): term is DayTerm =>
      term.kind === 'day' &&
      !term.isDayOfMonth &&
      /\d(?! (?:day|week))/.test(text.slice(term.start, term.end)) &&
      countDaysBetween(today, term.date) <= MAX_ANCHOR_DAY_COUNT,
  );
  return terms.map((term) => {
    if (term.kind !== 'day' || !term.isDayOfMonth) return term;
    const anchor =
      anchors.filter(({ start }) => start < term.start).at(-1) ??
      anchors.find(({ start }) => !/[.?!]/.test(text.slice(term.end, start)));
    const date =
      anchor &&
      listDates(addDays(anchor.date, -MAX_EARLIER_DAY_COUNT), 31).find(
        (other) => other >= today && other.slice(8) === term.date.slice(8),
      );
    if (!date) return term;
    const lastDate = term.lastDate && addDays(date, countDaysBetween(term.date, term.lastDate));
    return { ...term, date, lastDate };
  });
}

/** Applies "next week" and earlier full dates to the bare weekdays that they qualify. */
export function resolveWeekdays(
  text: string,
  terms: Term[],
  { findClause, knownDates }: { findClause: (term: Term) => Clause; knownDates: LocalDate[] },
): Term[] {
  const days = terms.filter((term) => term.kind === 'day');
  const qualifiers = new Set<Term>();
  const resolved = terms.map((term) => {
    if (term.kind !== 'day' || term.form !== 'weekday') return term;
    const clause = findClause(term);
    const earlierDays = days.filter(({ start }) => start < term.start).reverse();
    const period = [...days.filter(({ start }) => start > term.start), ...earlierDays].find(
      (other) => {
        if (other.form !== 'period') return false;
        const isWeekend = /weekend$/i.test(text.slice(other.start, other.end));
        if (isWeekend && !['sat', 'sun'].includes(getWeekday(term.date))) return false;
        const { stance, sentenceIndex } = findClause(other);
        const gap = text.slice(Math.min(term.end, other.end), Math.max(term.start, other.start));
        if (other.start > term.start) {
          // It qualifies "Tuesday or Thursday next week", but not "Friday or any day next week".
          const lastGap = text.slice(terms[terms.indexOf(other) - 1]?.end, other.start);
          return (
            sentenceIndex === clause.sentenceIndex &&
            stance === clause.stance &&
            !ALTERNATIVE_GAP.test(lastGap) &&
            lastGap.length < 24
          );
        }
        const isAlternative = /^,? or (?:on )?$/i.test(gap);
        return (
          !isAlternative &&
          (stance !== 'refusal' ||
            (sentenceIndex === clause.sentenceIndex && clause.stance === stance))
        );
      },
    );
    // In "next Tuesday or Wednesday", both are next week's.
    const listHead = earlierDays.find(({ form }) => form !== 'weekday');
    const isNextList =
      listHead?.form === 'day' &&
      /^next/i.test(text.slice(listHead.start)) &&
      findClause(listHead).sentenceIndex === clause.sentenceIndex &&
      findClause(listHead).stance === clause.stance &&
      !/this $/i.test(text.slice(0, term.start));
    const precedingDay = /following $/i.test(text.slice(0, term.start)) && earlierDays[0];
    if (precedingDay) {
      const date = alignWeekday(term.date, addDays(precedingDay.date, 1));
      return { ...term, form: 'day' as const, date };
    }
    const firstDate = period?.date ?? (isNextList ? getWeekStart(listHead.date) : undefined);
    // In "Thursday or Friday, June 1 or 2", the dates follow their weekdays.
    const laterDays = days.filter(
      (other) =>
        other.start > term.start &&
        findClause(other).sentenceIndex === clause.sentenceIndex &&
        /\d/.test(text.slice(other.start, other.end)),
    );
    const fullDates = [...earlierDays, ...laterDays]
      .filter((other) => other.form === 'day' && findClause(other).stance !== 'refusal')
      .map(({ date }) => date);
    // After "Tuesday, June 8", "Thursday" is in the same week.
    const anchor = earlierDays.find(({ start, end }) => /day\b.*\d/i.test(text.slice(start, end)));
    const anchoredDate = anchor && alignWeekday(term.date, getWeekStart(anchor.date));
    const date = firstDate
      ? alignWeekday(term.date, firstDate)
      : ([...fullDates, ...knownDates].find(
          (other) => getWeekday(other) === getWeekday(term.date),
        ) ?? (anchoredDate && anchoredDate > term.date ? anchoredDate : undefined));
    if (!date) return term;
    if (period && findClause(period).stance === clause.stance) qualifiers.add(period);
    const lastDate = term.lastDate && alignWeekday(term.lastDate, date);
    return { ...term, form: 'day' as const, date, lastDate };
  });
  // "Wednesday Oct 17 next week" names one day.
  const isRedundant = (term: Term): boolean =>
    term.kind === 'day' &&
    term.form === 'period' &&
    days.some(
      (other) =>
        other.form === 'day' &&
        /^[ ,]+$/.test(
          text.slice(Math.min(term.end, other.end), Math.max(term.start, other.start)),
        ),
    );
  return resolved.filter((term) => !qualifiers.has(term) && !isRedundant(term));
}
