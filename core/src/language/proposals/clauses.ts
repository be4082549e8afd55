import { MASK, type Span } from '../mention.ts';
import { globalRegex, regex } from '../regex.ts';
import { DAY_NAME } from '../vocabulary.ts';
import { type Cue, MEETING, MOVE_TARGET, MOVE_VERB, OPENER, readCue, SUBJECT } from './cues.ts';

/** What a clause does with its times. `tentative` ones count only if the message proposes none. */
export type Stance = 'proposal' | 'refusal' | 'remark' | 'tentative';

export type Clause = Span & { text: string; sentenceIndex: number; stance: Stance };
type CuedClause = Omit<Clause, 'stance'> & { cue: Cue; hasDay: boolean };

/** The start of a parenthesis that is a clause of its own. */
const ASIDE = String.raw` ?(?:since|because|but|not|(?:al)?though|except|other than|save|(?:before|after) (?:the|our|your|my)|which|when|it|the [a-z]+ [a-z]+|${SUBJECT})\b`;
/** The start of the subject of a meeting, whose times are its own: "Monday to prepare for Friday". */
const TOPIC = String.raw`(?:to (?:\w+ )?(?:discuss|talk about|go (?:over|through)|review|prepar\w+|plan(?:ning)?|finalize)|(?:for|of) (?:the|our|your) (?:\w+ ){0,2}(?:${MEETING})(?! and)(?=[^.?!;,]*${MASK})|regarding|concerning|about (?:the|our|your)|(?:before|after|prior to|ahead of) (?:the|our|your|my))\b`;

const BOUNDARY_PATTERN = globalRegex`
  (?<sentenceEnd>[.?!;]+)|,|(?<!${MASK}) - | ?- (?!${MASK})|--
  |(?=\(${ASIDE})|\)(?<=\(${ASIDE}[^()]*\))
  |(?= )(?:(?<=${MASK})(?= (?:${SUBJECT}\b(?! (?:think|guess|hope|believe))|(?:not|save|free|maybe) ${MASK}|not\b))
  |(?= ${TOPIC}(?![^.?!;,]* or ${MASK}))(?<=${MASK}[^.?!;,]{0,40})(?<!\b(?:want|like|love|need|able))
  |(?= (?:but(?<!\b(?:anything|any ?(?:time|day)|every day) but)|so|since|because|b/c|however|although|though|unless|otherwise|if(?<!(?:know|sure) if(?= i\b))|when|while|whereas|except|excluding|with the exception
  |other than|apart from|besides|instead of|(?<=(?:better|easier)(?: for \w+)? )than|rather than|${OPENER}|(?:can|could|are|r|would) (?:you|u)|or else|(?:and|as|or|then|before|after|that) ${SUBJECT}
  |(?<!try )and (?:please|will|am|can|could|would|have|back|free|available|out|busy|want|need|hope))\b)
  |(?= ${MASK})(?<=${MASK}[^.?!;,]{0,16} (?:bad|no good|out|work|busy)(?: for (?:me|us))?)(?! ${MASK}+(?:$|[.?!,]| (?:or|and|at)\b))
  |(?= ${MOVE_TARGET})(?<=\b${MOVE_VERB}\b[^.?!;,]{0,60}))`;
const DEPENDENT_PATTERN = regex`^ ?\(?(?:${TOPIC}|that ${SUBJECT}\b)`;
const DAY_PATTERN = regex`\b${DAY_NAME}\b|\d(?:st|nd|rd|th|/)`;
const SUBJECT_PATTERN = regex`^ ${SUBJECT}\b`;
const ADDITION_PATTERN = /\b(?:also|otherwise|if not|failing that|as well)\b/i;
const MEAL_PATTERN = /\b(?:breakfast|lunch|dinner|drinks)\b/i;
const QUALIFIED_ITEM_PATTERN = regex`^ (?:and (?:maybe|possibly|probably) ${MASK}|or else)`;
/** "I have a gig on Friday. Can you come?" invites the reader to the event. */
const JOIN_PATTERN = /\b(?:you|u|wanna|(?:want|like|care) to) (?:come|join)(?: along| us| me)?\?/i;
const OWN_EVENT_PATTERN = /^(?!.*(?:n'?t|not)\b).*\b(?:have|got) an?\b/i;
const MAX_ADDITION_LENGTH = 50;
/** Words of four or more letters. */
const MAX_FRAGMENT_WORD_COUNT = 5;
const CONTRAST_PATTERN = /^ (?:but|not|except|other than|apart from|just not|save)\b/i;
const LIST_END_PATTERN = regex`^ (?:or|and) (?:on |at )?${MASK}`;

function splitClauses(sourceText: string, maskedText: string): CuedClause[] {
  const clauses: CuedClause[] = [];
  let [start, sentenceIndex] = [0, 0];
  const addClause = (end: number): void => {
    const text = maskedText.slice(start, end);
    const hasDay = DAY_PATTERN.test(sourceText.slice(start, end));
    if (text !== '') clauses.push({ start, end, text, sentenceIndex, hasDay, cue: readCue(text) });
    start = end;
  };
  for (const match of maskedText.matchAll(BOUNDARY_PATTERN)) {
    addClause(match.index + match[0].length);
    if (match.groups?.sentenceEnd) sentenceIndex += 1;
  }
  addClause(maskedText.length);
  return clauses;
}

function hasTime(clause?: CuedClause): boolean {
  return clause?.text.includes(MASK) ?? false;
}

/** A clause without a verb takes the cue of the clause that it continues or introduces. */
function inheritCue(clause: CuedClause, before: CuedClause[], after: CuedClause[]): Cue {
  const isSource = (other: CuedClause): boolean =>
    other.sentenceIndex === clause.sentenceIndex &&
    other.cue !== 'item' &&
    !other.text.startsWith('(') &&
    // An excepted hour does not govern the next day: "Tuesday except 2-3, and Wednesday".
    !(clause.hasDay && !other.hasDay && hasTime(other) && CONTRAST_PATTERN.test(other.text)) &&
    !DEPENDENT_PATTERN.test(other.text) &&
    (other.cue !== 'fragment' || hasTime(other));
  const earlier = before.filter(isSource).at(-1);
  const next =
    clause.text.endsWith(',') || SUBJECT_PATTERN.test(after[0]?.text ?? '')
      ? after.find(isSource)
      : undefined;
  const later = next && CONTRAST_PATTERN.test(next.text) ? undefined : next;
  if (clause.cue === 'item') {
    // The lines under "I can't do:" are sentences of their own.
    const heading = before.filter(({ text }) => /[a-z]{3}/i.test(text)).at(-1);
    const source = hasTime(earlier) ? earlier : (later ?? earlier);
    return (
      source?.cue ??
      (heading?.cue === 'refusal' && /:\W*$/.test(heading.text) ? 'refusal' : 'proposal')
    );
  }
  if (hasTime(earlier) && clause.cue !== 'refusal' && DEPENDENT_PATTERN.test(clause.text))
    return earlier?.cue === 'proposal' ? 'tentative' : 'remark';
  // "On Monday, Tuesday, and possibly Friday" is one list.
  if (
    earlier &&
    hasTime(earlier) &&
    earlier.text.endsWith(',') &&
    QUALIFIED_ITEM_PATTERN.test(clause.text)
  )
    return earlier.cue;
  const isContrast = /^ but\b/i.test(clause.text) && earlier?.cue === 'refusal';
  const continuesList =
    (later?.cue === 'proposal' && LIST_END_PATTERN.test(later.text)) ||
    (earlier?.cue === 'proposal' &&
      (/^ or\b/i.test(clause.text) || (clause.cue === 'fragment' && earlier.text.endsWith(','))));
  const lead = before.at(-1);
  const isAddition =
    (clause.cue !== 'statement' &&
      clause.text.length < MAX_ADDITION_LENGTH &&
      ADDITION_PATTERN.test(clause.text)) ||
    /\b(?:otherwise|if not|failing that),$/i.test(lead?.text ?? '');
  if (
    ['fragment', 'statement', 'tentative'].includes(clause.cue) &&
    (isContrast || continuesList || isAddition)
  )
    return 'proposal';
  // A long clause without a known verb is a statement nonetheless.
  const isLong = (clause.text.match(/[a-z]{4,}/gi) ?? []).length > MAX_FRAGMENT_WORD_COUNT;
  return clause.cue === 'fragment' && isLong ? 'statement' : clause.cue;
}

/** Splits `text`, whose times `MASK` covers in `maskedText`, and decides each clause's stance. */
export function listClauses(text: string, maskedText: string): Clause[] {
  const clauses = splitClauses(text, maskedText);
  clauses.forEach((clause, index) => {
    if (hasTime(clause))
      clause.cue = inheritCue(clause, clauses.slice(0, index), clauses.slice(index + 1));
  });
  // "I'm in Leeds on Friday. Could we meet?" proposes the time of the statement.
  const hasInvitation = clauses.some((clause) => clause.cue === 'proposal' && !hasTime(clause));
  const stances: Record<Cue, Stance> = {
    proposal: 'proposal',
    refusal: 'refusal',
    remark: 'remark',
    tentative: 'tentative',
    statement: hasInvitation ? 'tentative' : 'remark',
    fragment: 'tentative',
    item: 'proposal',
  };
  const hasJoinRequest = JOIN_PATTERN.test(maskedText);
  return clauses.map(({ cue, hasDay, ...clause }) => {
    const isOwnEvent = cue === 'refusal' && hasJoinRequest && OWN_EVENT_PATTERN.test(clause.text);
    const isMealPlan =
      cue === 'statement' && MEAL_PATTERN.test(text.slice(clause.start, clause.end));
    return { ...clause, stance: isMealPlan || isOwnEvent ? 'tentative' : stances[cue] };
  });
}
