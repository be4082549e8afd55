import { getWeekday, getWeekStart } from '../../time/dates.ts';
import type { LocalDate } from '../../time/types.ts';
import { alignWeekday } from '../readDates.ts';
import type { Clause } from './clauses.ts';
import type { ClockTerm, DayTerm, PartTerm, Term } from './terms.ts';

/** One alternative: "Thursday afternoon at 3". `terms` are its own; the rest may be inherited. */
export type Phrase = {
  terms: Term[];
  clause: Clause;
  /** The text between the previous phrase and this one. */
  gap: string;
  day?: DayTerm;
  clock?: ClockTerm;
  part?: PartTerm;
};

const ALTERNATIVE_GAP = /\b(?:or|and|but|either|except)\b|[&/]/i;
const LIST_GAP =
  /^\)?(?:,|\/|,? (?:or|and|&)(?: (?:maybe|possibly|even|on|the|at|from|between|around))*) ?$/i;
const WHOLE_DAY_CUE = /\b(?:all day|any ?time|most of|whenever|in the day)\b/i;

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
    const date = firstDate
      ? alignWeekday(term.date, firstDate)
      : [...fullDates, ...knownDates].find((other) => getWeekday(other) === getWeekday(term.date));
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

function canExtend(
  phrase: Phrase,
  term: Term,
  clause: Clause,
  gap: string,
  isListHead: boolean,
): boolean {
  const isSameStatement =
    clause.sentenceIndex === phrase.clause.sentenceIndex &&
    (clause === phrase.clause ||
      ([phrase.clause.stance, 'unmarked'].includes(clause.stance) &&
        (gap.length < 12 || (!phrase.day && !phrase.clock))));
  const hasDay = phrase.day ?? phrase.part?.isToday;
  const isTaken =
    (phrase[term.kind] && !(term.kind === 'part' && phrase.part?.isActivity)) ||
    (hasDay && term.kind === 'part' && term.isToday) ||
    (hasDay && term.kind === 'day');
  const isAlternative =
    ALTERNATIVE_GAP.test(gap) &&
    !(phrase.part?.isActivity && phrase.terms.length === 1 && gap.length > 12);
  return isSameStatement && !isTaken && !isAlternative && !isListHead;
}

/** "I can't meet until 3" proposes the time after 3. */
function invertRefusedBound(phrase: Phrase): Phrase {
  const { clock, clause } = phrase;
  const isInverted =
    clock?.bound === 'before' && clause.stance === 'refusal' && /n'?t\b|not\b/i.test(clause.text);
  const stance = /\b(?:meet|do|make|talk|free|available)\b/i.test(clause.text)
    ? 'proposal'
    : 'unmarked';
  return isInverted
    ? { ...phrase, clock: { ...clock, bound: 'after' }, clause: { ...clause, stance } }
    : phrase;
}

export function groupPhrases(
  text: string,
  terms: Term[],
  findClause: (term: Term) => Clause,
): Phrase[] {
  const phrases: Phrase[] = [];
  terms.forEach((term, index) => {
    const [phrase, next] = [phrases.at(-1), terms[index + 1]];
    const clause = findClause(term);
    const gap = text.slice(terms[index - 1]?.end ?? 0, term.start);
    // In "Monday at 2, 3, Tuesday at 4", Tuesday does not belong to 3.
    const isListHead =
      term.kind === 'day' &&
      gap.includes(',') &&
      phrases.length > 1 &&
      next !== undefined &&
      next.kind !== 'day' &&
      !ALTERNATIVE_GAP.test(text.slice(term.end, next.start));
    if (phrase && canExtend(phrase, term, clause, gap, isListHead)) {
      Object.assign(phrase, { [term.kind]: term }).terms.push(term);
    } else phrases.push({ terms: [term], clause, gap, [term.kind]: term });
  });
  return phrases.map(invertRefusedBound);
}

function isListed(phrase: Phrase | undefined): phrase is Phrase {
  return phrase !== undefined && LIST_GAP.test(phrase.gap);
}

function startsWithDay({ terms }: Phrase): boolean {
  return terms[0]?.kind === 'day';
}

/** Shares hours along a list of days: "Wed or Thu at 7", "lunch on Monday or Tuesday". */
export function shareHours(text: string, phrases: Phrase[]): Phrase[] {
  const isBareDay = (phrase: Phrase): boolean =>
    phrase.terms.every(({ kind }) => kind === 'day') &&
    !WHOLE_DAY_CUE.test(phrase.gap.slice(-20) + text.slice(phrase.terms[0]?.end).slice(0, 9));
  return phrases.map((phrase, index) => {
    const next = phrases[index + 1];
    if (
      phrase.day &&
      phrase.part?.isActivity &&
      !phrase.clock &&
      isListed(next) &&
      startsWithDay(next) &&
      !next.part
    ) {
      return { ...phrase, clock: next.clock };
    }
    if (!isBareDay(phrase)) return phrase;
    let [first, last] = [index, index];
    while (isListed(phrases[first]) && first > 0 && isBareDay(phrases[first] as Phrase)) first -= 1;
    while (isListed(phrases[last + 1]) && isBareDay(phrases[last] as Phrase)) last += 1;
    const [head = phrase, tail = phrase] = [phrases[first], phrases[last]];
    const source = [
      isBareDay(head) &&
        startsWithDay(tail) &&
        !isBareDay(tail) &&
        phrase.day?.form !== 'period' &&
        // "Today or tomorrow morning" would otherwise say "this morning".
        (tail.clock !== undefined || !/^today/i.test(text.slice(phrase.day?.start))) &&
        tail,
      head.day && !startsWithDay(head) && head,
    ].find(Boolean);
    return source ? { ...phrase, clock: source.clock, part: source.part } : phrase;
  });
}

/** The phrases whose day a phrase without one refers to. There are several after a list of days. */
function findDaySources(phrases: Phrase[], index: number): Phrase[] {
  const phrase = phrases[index] as Phrase;
  const hasDay = (other: Phrase): boolean => Boolean(other.day ?? other.part?.isToday);
  // "3 or 4 on Tuesday"
  for (let next = index + 1; isListed(phrases[next]); next += 1) {
    const other = phrases[next] as Phrase;
    if (!hasDay(other)) continue;
    const continuesEarlierDay =
      isListed(phrase) &&
      phrases
        .slice(0, index)
        .some((earlier) => earlier.clause === phrase.clause && startsWithDay(earlier));
    if (
      !startsWithDay(other) &&
      other.terms[0]?.kind === phrase.terms[0]?.kind &&
      !continuesEarlierDay
    ) {
      return phrases
        .slice(next)
        .filter(
          (later) =>
            later === other ||
            (later.day && later.clock === other.clock && later.part === other.part),
        );
    }
    break;
  }
  // A day that is refused as a whole is not the day of a later time.
  const canLend = (other: Phrase): boolean =>
    hasDay(other) &&
    (other.clause.stance !== 'refusal' ||
      other.clock !== undefined ||
      (other.part !== undefined && !other.part.isToday) ||
      phrase.clause.stance === 'refusal');
  const earlier = phrases.slice(0, index).filter(canLend);
  const source = earlier.at(-1);
  if (!source) {
    const later = phrases.slice(index + 1).find(canLend);
    return later && !later.clock && later.clause.stance !== 'refusal' ? [later] : [];
  }
  const sources = [source];
  for (let head = source; isListed(head) && earlier.length > sources.length;) {
    head = earlier.at(-1 - sources.length) as Phrase;
    if (head.clock !== source.clock || head.part !== source.part) break;
    sources.unshift(head);
  }
  return sources;
}

/** Gives each phrase the day, the part of the day or the meal that the message states elsewhere. */
export function completePhrases(text: string, phrases: Phrase[]): Phrase[] {
  const narrowedPhrases = new Set<Phrase>();
  const meal = phrases.find(
    ({ part, day, clause }) =>
      part?.isActivity &&
      (clause.stance === 'refusal'
        ? day && /for $/i.test(text.slice(0, part.start))
        : clause.stance !== 'unmarked' || !day),
  )?.part;
  const results = phrases.map((phrase, index): Phrase[] => {
    const { day, clock, part, gap } = phrase;
    const isAlternative = /\b(?:or|and)\b[^.?!]{0,16}$/i.test(gap);
    if (day || part?.isToday) {
      const takesMeal = meal && meal.start < phrase.clause.end && !part && !WHOLE_DAY_CUE.test(gap);
      return [takesMeal && !clock ? { ...phrase, part: meal } : phrase];
    }
    const sources = findDaySources(phrases, index);
    // A meal alone is the topic, as in "Want to get lunch? How about Friday?"
    const isTopic =
      part?.isActivity &&
      !clock &&
      !isAlternative &&
      (index < phrases.length - 1 || sources.some((source) => source.clock ?? source.part));
    if (isTopic) return [];
    if (sources.length === 0) return [phrase];
    return sources.map((source) => {
      const isRefused = source.clause.stance === 'refusal';
      const addsHour = clock && !source.clock && !isAlternative && !isRefused;
      // An hour without a cue of its own belongs to the proposed day before it.
      const clause =
        addsHour &&
        source.clause.start < phrase.clause.start &&
        phrase.clause.stance === 'unmarked' &&
        source.clause.stance === 'proposal'
          ? source.clause
          : phrase.clause;
      if (addsHour && clause.stance === 'proposal') narrowedPhrases.add(source);
      const keepsPart =
        source.part?.isToday || source.part?.dayPart === 'evening' || !isAlternative;
      return {
        ...phrase,
        clause,
        day: source.day,
        part: part ?? (keepsPart && !isRefused ? source.part : undefined),
      };
    });
  });
  const completed: Phrase[] = [];
  results.forEach((copies, index) => {
    if (narrowedPhrases.has(phrases[index] as Phrase)) return;
    // "Wed or Thu at 12 or 1" lists both of Wednesday's hours first.
    for (const copy of copies) {
      const dayIndex =
        copies.length > 1 ? completed.map(({ day }) => day).lastIndexOf(copy.day) : -1;
      completed.splice(dayIndex < 0 ? completed.length : dayIndex + 1, 0, copy);
    }
  });
  return completed;
}
