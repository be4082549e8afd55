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

export const ALTERNATIVE_GAP = /\b(?:or|and|but|either|except)\b|[&/+]/i;

function canExtend(phrase: Phrase, term: Term, clause: Clause, gap: string): boolean {
  const isSameStatement =
    clause.sentenceIndex === phrase.clause.sentenceIndex &&
    (clause === phrase.clause ||
      ([phrase.clause.stance, 'tentative'].includes(clause.stance) &&
        (gap.length < 12 || (!phrase.day && !phrase.clock))));
  const isTaken = phrase[term.kind] && !(term.kind === 'part' && phrase.part?.isActivity);
  // A conjunction before other words joins those: "Friday with Ann and Bo at 3".
  const joinsOtherWords =
    /\b(?:and|or) (?!any|some|else|may|pos|per|ear|lat)(?:\w+ ){1,4}(?:at|on) $/i.test(gap);
  const isMealTopic = phrase.part?.isActivity && phrase.terms.length === 1 && gap.length > 12;
  const isAlternative = ALTERNATIVE_GAP.test(gap) && !joinsOtherWords && !isMealTopic;
  return isSameStatement && !isTaken && !isAlternative;
}

/** "I can't meet until 3" proposes the time after 3. */
function invertRefusedBound(phrase: Phrase): Phrase {
  const { clock, clause } = phrase;
  const isInverted =
    clock?.bound === 'before' && clause.stance === 'refusal' && /n'?t\b|not\b/i.test(clause.text);
  const stance = /\b(?:meet|do|make|talk|free|available)\b/i.test(clause.text)
    ? 'proposal'
    : 'tentative';
  return isInverted
    ? { ...phrase, clock: { ...clock, bound: 'after' }, clause: { ...clause, stance } }
    : phrase;
}

/** Joins neighbouring terms into phrases, each with at most one term of a kind. */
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
      phrases.length > 1 &&
      /^[, ]+$/.test(gap) &&
      next?.kind === 'clock' &&
      !ALTERNATIVE_GAP.test(text.slice(term.end, next.start)) &&
      (gap !== ' ' || /^(?::| at| from)? $/i.test(text.slice(term.end, next.start))) &&
      phrases.find((other) => other.day && other.clock)?.terms[0]?.kind === 'day';
    if (phrase && !isListHead && canExtend(phrase, term, clause, gap)) {
      Object.assign(phrase, { [term.kind]: term }).terms.push(term);
    } else phrases.push({ terms: [term], clause, gap, [term.kind]: term });
  });
  return phrases.map(invertRefusedBound);
}
