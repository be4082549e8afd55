import { DAY_MIN } from '../../time/units.ts';
import { regex } from '../regex.ts';
import { MOVE_VERB } from './cues.ts';
import type { Phrase } from './phrases.ts';
import type { ClockTerm, PartTerm } from './terms.ts';

type Axis = 'days' | 'hours';

/**
 * Each of `days` at each of `hours`. A phrase that has both is in both. It takes the items before it
 * on the axis that it starts with, and the items after it on the other, which is `openAxis`:
 * "Wed or Thu at 2 or 3", "2 or 3 on Wed or Thu".
 */
type Product = Record<Axis, Phrase[]> & { head: Phrase; openAxis: Axis };

const LIST_GAP =
  /^\)?(?:,|\/|,? (?:or|and|and\/or|[&+]),?)?(?: (?:maybe|possibly|perhaps|even|else|say|on|in|the|at|from|between|around|about|early|late|following))* ?$/i;
const WHOLE_DAY_CUE = /\b(?:all day|any ?time|most of|whenever|(?:in|during) the day)\b/i;
const VAGUE_TIME_CUE = /\b(?:some ?(?:time|day)|soon|month|one day|another)\b/i;
/** Bounds the work on a product of two long lists. */
const MAX_PHRASE_COUNT = 100;
const MOVE_PATTERN = regex`\b${MOVE_VERB}\b`;
const HALF_DAY_MIN = DAY_MIN / 2;
const MAX_LIST_STEP_MIN = 3 * 60;
const EARLIEST_MORNING_MIN = 5 * 60;

function isListed(phrase: Phrase | undefined): phrase is Phrase {
  return phrase !== undefined && LIST_GAP.test(phrase.gap);
}

/** A meal before its day is the topic, and leaves the hours open: "lunch Wed or Thu at 1". */
function hasHours({ clock, part, day }: Phrase): boolean {
  return Boolean(clock ?? (part && !(part.isActivity && day && part.start < day.start)));
}

function isWholeDay(text: string, { gap, terms }: Phrase): boolean {
  return WHOLE_DAY_CUE.test(gap.slice(-20) + text.slice(terms.at(-1)?.end).slice(0, 9));
}

/** Whether the hours of `phrase` also apply to the `days` that are listed before it. */
function canShareHours(text: string, days: Phrase[], phrase: Phrase, next?: Phrase): boolean {
  // In "May 3, or May 4, at 2", the commas only enclose the dates.
  const isSeparateItem =
    phrase.gap.includes(',') &&
    text[phrase.day?.end ?? 0] !== ',' &&
    (/or|and/i.test(phrase.gap) ? days.length === 1 : isListed(next) && next.day !== undefined);
  const isToday = ({ day }: Phrase): boolean =>
    /^(?:tod|ton|this [mae])/i.test(text.slice(day?.start));
  return (
    !isSeparateItem &&
    !isWholeDay(text, days[0] as Phrase) &&
    days.every(({ day }) => (day?.form === 'period') === (phrase.day?.form === 'period')) &&
    // "Today or tomorrow morning" would otherwise say "this morning".
    (phrase.clock !== undefined ||
      ![...days, phrase].some((day) => isToday(day) || (day !== phrase && day.part)))
  );
}

function listProducts(text: string, phrases: Phrase[]): Product[] {
  const products: Product[] = [];
  phrases.forEach((phrase, index) => {
    const next = phrases[index + 1];
    const last = products.at(-1);
    const open =
      isListed(phrase) && last?.head.clause.stance === phrase.clause.stance ? last : undefined;
    const isMealList = open?.days.length === 0 && phrase.part?.isActivity;
    if (!phrase.day || !(hasHours(phrase) || isMealList)) {
      const axis = phrase.day ? 'days' : 'hours';
      // In "Mon at 2, 3 or 4 on Tue", the comma ends Monday's hours.
      const startsNextList =
        phrase.gap.includes(',') &&
        isListed(next) &&
        !next.gap.includes(',') &&
        next.day &&
        hasHours(next) &&
        (next.terms[0]?.kind === 'day') === (axis === 'days');
      const hasOwnHours =
        phrase.day && (phrase.part ?? (isWholeDay(text, phrase) || phrase.day.form === 'period'));
      const isComplete = open && open.days.length > 0 && open.hours.length > 0;
      if (open?.openAxis === axis && !(isComplete && (startsNextList || hasOwnHours)))
        open[axis].push(phrase);
      else products.push({ days: [], hours: [], [axis]: [phrase], head: phrase, openAxis: axis });
      return;
    }
    const hoursStart = phrase.clock?.start ?? Infinity;
    const isDayFirst =
      phrase.terms[0] === phrase.day ||
      (phrase.part?.isActivity && !isMealList && phrase.day.start < hoursStart);
    const [axis, openAxis]: [Axis, Axis] = isDayFirst ? ['days', 'hours'] : ['hours', 'days'];
    const isShared =
      open?.[openAxis].length === 0 &&
      (!isDayFirst || canShareHours(text, open.days, phrase, next));
    if (isShared)
      Object.assign(open, { [axis]: [...open[axis], phrase], [openAxis]: [phrase], openAxis });
    else products.push({ days: [phrase], hours: [phrase], head: phrase, openAxis });
  });
  return products;
}

/** The product whose days `product`, which has none, refers to. */
function findDaySource(products: Product[], product: Product): Product | undefined {
  const { clause } = product.head;
  // A day that is refused as a whole is not the day of another time.
  const sources = products.filter(
    ({ days, hours, head }) =>
      days.length > 0 &&
      (head.clause.stance !== 'refusal' ||
        clause.stance === 'refusal' ||
        hours.some(({ clock, part }) => clock ?? part?.dayPart !== 'evening')),
  );
  const isEarlier = (other: Product): boolean =>
    products.indexOf(other) < products.indexOf(product);
  const earlier = sources.filter(isEarlier).reverse();
  const later = sources.filter(
    (other) =>
      !isEarlier(other) &&
      (other.head.clause.stance === 'refusal'
        ? other.head.clock && /^ (?:instead|rather|not)/i.test(other.head.clause.text)
        : !other.hours.some(({ clock }) => clock)),
  );
  const isSameSentence = ({ head }: Product): boolean =>
    head.clause.sentenceIndex === clause.sentenceIndex && !head.clause.text.startsWith('(');
  const isProposed = ({ head }: Product): boolean => head.clause.stance === 'proposal';
  return (
    earlier.find(isSameSentence) ??
    earlier.find((other) => isProposed(other) || !isProposed(product)) ??
    later.find(isSameSentence) ??
    later.find(isProposed) ??
    earlier[0] ??
    later[0]
  );
}

/** In "7 or 8pm" and "6pm or 7", the hour without a.m. or p.m. follows its neighbour. */
function shareMeridiem(hours: Phrase[], index: number): ClockTerm | undefined {
  const clock = hours[index]?.clock;
  if (!clock || clock.time.isExact || clock.endTime) return clock;
  const minuteOfDay = [clock.time.minuteOfDay, clock.time.minuteOfDay + HALF_DAY_MIN].find(
    (minute) =>
      hours.some(({ clock: other }, otherIndex) => {
        const stepMin = ((other?.time.minuteOfDay ?? 0) - minute) * Math.sign(otherIndex - index);
        return other?.time.isExact && stepMin > 0 && stepMin <= MAX_LIST_STEP_MIN;
      }),
  );
  return minuteOfDay ? { ...clock, time: { minuteOfDay, isExact: true } } : clock;
}

/** The part of the day that also holds for `clock`: "tomorrow evening? Say 7". */
function findSharedPart(phrase?: Phrase, clock?: ClockTerm): PartTerm | undefined {
  const { part, clause } = phrase ?? {};
  const isMorningHour = clock && !clock.bound && clock.time.minuteOfDay >= EARLIEST_MORNING_MIN;
  const isShared = part?.dayPart === 'morning' ? isMorningHour : part?.dayPart === 'evening';
  return isShared && clause?.stance !== 'refusal' && clause?.stance !== 'remark' ? part : undefined;
}

/** Gives each phrase the days, the hours or the meal that the message states elsewhere. */
export function expandLists(text: string, phrases: Phrase[]): Phrase[] {
  const meals = phrases.filter(
    ({ part, day, clause }) =>
      part?.isActivity &&
      (clause.stance === 'refusal'
        ? day && /for $/i.test(text.slice(0, part.start))
        : clause.stance === 'proposal' ||
          MOVE_PATTERN.test(clause.text) ||
          !(day ?? /\bat $/i.test(text.slice(0, part.start)))),
  );
  const products = listProducts(text, phrases);
  const narrowedProducts = new Set<Product>();
  const results = products.map((product, productIndex): Phrase[] => {
    const { days, hours, head } = product;
    if (hours.length === 0) {
      return days.map((phrase) => {
        const meal = meals
          .filter(
            ({ part, day }) =>
              part &&
              part.start <
                (day && part.start < day.start ? (phrase.day?.start ?? 0) : phrase.clause.end),
          )
          .at(-1)?.part;
        return phrase.part || phrase.clause.stance === 'refusal' || isWholeDay(text, phrase)
          ? phrase
          : { ...phrase, part: meal };
      });
    }
    const source = days.length > 0 ? undefined : findDaySource(products, product);
    const isAlternative = /\b(?:or|and|also)\b[^.?!]{0,16}$/i.test(head.gap);
    // A meal alone is the topic, as in "Want to get lunch? How about Friday?"
    const isTopic =
      days.length === 0 &&
      hours.every(({ part, clock }) => part?.isActivity && !clock) &&
      !(isAlternative && head.gap.length < 12) &&
      (productIndex < products.length - 1 ||
        (source ? source.hours.length > 0 : head.clause.stance !== 'proposal') ||
        (!source && VAGUE_TIME_CUE.test(head.clause.text)));
    if (isTopic) return [];
    let { clause } = head;
    if (
      source?.head.clause.stance === 'proposal' &&
      !isAlternative &&
      !source.hours.some(({ clock }) => clock) &&
      head.clock
    ) {
      // An hour without a cue of its own belongs to the proposed day before it.
      if (clause.stance === 'tentative' && source.head.clause.start < clause.start)
        ({ clause } = source.head);
      if (clause.stance === 'proposal') narrowedProducts.add(source);
    }
    const dayPhrases = source?.days ?? days;
    const clocks = hours.map((_, index) => shareMeridiem(hours, index));
    const partPhrase = [...hours, ...(source?.hours ?? []), ...dayPhrases].find(({ part }) => part);
    return (dayPhrases.length > 0 ? dayPhrases : [undefined]).flatMap((dayPhrase) =>
      hours.map((phrase, index) => ({
        ...(dayPhrase && !source && !hours.includes(dayPhrase) && phrase.day ? dayPhrase : phrase),
        clause,
        day: dayPhrase?.day,
        clock: clocks[index],
        part: phrase.part ?? findSharedPart(partPhrase, phrase.clock),
      })),
    );
  });
  return results
    .filter((_, index) => !narrowedProducts.has(products[index] as Product))
    .flat()
    .slice(0, MAX_PHRASE_COUNT);
}
