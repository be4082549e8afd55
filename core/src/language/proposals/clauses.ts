import { MASK, type Span } from '../mention.ts';
import { globalRegex, regex } from '../regex.ts';
import {
  consistsOf,
  listPhrases,
  makeOptional,
  MASKED_TIME,
  splitWords,
  startsWithSequence,
} from '../words.ts';

/** What a clause does with its times. An `unmarked` clause has words, but no cue among them. */
export type Stance = 'proposal' | 'refusal' | 'remark' | 'unmarked';

export type Clause = Span & { text: string; sentenceIndex: number; stance: Stance };

export const MOVE_VERB =
  'mov(?:ed?|ing)|reschedul(?:e|ing)|push|chang(?:e|ing)|switch|postpone|bump';
const OPENER = `(?:how|what) a?bout|how's|hbu|let'?s|(?:can|could|shall|should) (?:we|you|u)|are you|r u|would you`;
const SUBJECT = `i|i'm|im|we|he|she|they`;
/** The start of a parenthesis that is a clause of its own. */
const ASIDE = String.raw`(?:since|because|but|not|(?:al)?though|except|it|the [a-z]+ [a-z]+|${SUBJECT})\b`;

const BOUNDARY_PATTERN = globalRegex`
  (?<sentenceEnd>[.?!;]+)|,|(?<!${MASK}) - | - (?!${MASK})|--
  |(?=\(${ASIDE})|(?<=\(${ASIDE}[^()]*)\)|(?<=${MASK})(?= (?:${SUBJECT})\b(?! (?:think|guess|hope|believe)))
  |(?= (?:but|so|since|because|b/c|however|although|though|unless|otherwise|if|when|while|whereas|except
  |other than|apart from|besides|instead of|(?<=(?:better|easier) )than|rather than|${OPENER}|(?:and|as|or|then|before|after|that) ${SUBJECT}
  |and (?:will|am|can|could|would|have|back|free|available|out|busy)|(?<=${MASK} )not)\b)
  |(?<=\b${MOVE_VERB}\b[^.?!;,]{0,50})(?= (?:to|until|for) ${MASK})`;

/** Negative words that refuse nothing. */
const IDIOM_PATTERN = globalRegex`
  \b(?:why (?:not|don'?t)|(?:if|or) not(?! ${MASK})|if (?:that|this|it|those|these) (?:doesn'?t|does not|don'?t|won'?t) work|not (?:sure|a problem|too|bad)|no (?:problem|worries)|can'?t wait
  |don'?t (?:know|mind|you)|(?:have|got) (?:nothing|no)|nothing (?:booked|scheduled))\b`;
const REFUSAL_PATTERN = regex`
  n't\b|\b(?:not|cannot|cant|wont|dont|doesnt|isnt|unable|unavailable|no (?:good|longer|way)|impossible|closed|busy|booked|full|packed
  |slammed|swamped|bad|tough|tight|conflicts?|tied up|cancel\w*|except|other than|apart from|besides|instead of|rather than|(?<=^ )than
  |(?:am|'m|im|is|are|'re|be) (?:(?!hanging|going|working|eating|coming)\w+ )?(?:out|off|away|gone|travell?ing|on (?:vacation|holiday|leave)|in (?:an? )?(?:meetings?|class|training|court))
  |out of (?:the )?(?:office|town)|(?:anything|any ?time|any day) but
  |(?:(?:${SUBJECT}|'ve) (?:\w+ )?(?:have|got)|has) (?:an?|another|\w+ing)(?= )(?! (?:\w+ |${MASK}+ )?(?:slot|opening|window|gap|hour|time)))\b`;
/** The time that is being moved, one that gives a reason, or one at which a favour is offered or asked. */
const BACKGROUND_PATTERN = regex`\b${MOVE_VERB}\b[^]*${MASK}|^ ?\(?(?:since|because|b/c)\b|\b(?:anything|what) (?:else )?(?:i|we) can do|\bmake sure\b`;
const REMARK_PATTERN = regex`
  \b(?:was(?! (?:thinking|hoping|wondering))|were|got|had|sent|received|left|called|spoke|spent|looked|talked|met|missed|last(?![ -]minute)|ago|due|deadline|says
  |(?:am|'m|be) (?:back|in (?!(?:the office|town|all|on|at|by|until|from|after|before|most|and|for)\b)[a-z]+)|how (?:is|was) (?:the|your) (?!schedule|calendar|day|week|early|late)[a-z]+
  |there(?:'s| is) an?|who|where|why|${SUBJECT} (?:just |already )?(?!need|wanted|wondered|hoped)[a-z]+ed|(?:is|are) scheduled|(?:will|'ll) (?:\w+ )?(?:confirm|send|know|check|forward|e-?mail|let you|get back)|let me know by
  |(?:am|'m|are|'re|will be|'ll be) (?!(?:think|hop|wonder|look|plann|meet|hav|gett|try|do)ing|going to (?:meet|be|have))[a-z]+ing)\b`;
const STRONG_PROPOSAL_PATTERN = regex`
  \b(?:${OPENER}|availab\w+|avail|(?:have|you had) (?:(?:some|the|any|an?|half|few|\d+) ){0,3}(?:time|slot|opening|gap|window|hour|minutes)
  |(?<=${MASK}\)? )(?:is|are|looks?|sounds?) (?:good|fine|ok|okay|great|better|best)|alternat\w+|options?|slots?|free|open(?:ings?)?|(?<!\b(?:at|from|of|for|leav\w+) )works?|suits?|prefer\w*|propos\w+|suggest\w*|convenient
  |(?:can|could|able to) (?:\w+ )?(?:do|meet|make|talk|come|chat|speak))\b|^ (?:to|until|for) ${MASK}`;
const PROPOSAL_PATTERN = regex`
  \?|\b(?:good|fine|ok|okay|great|perfect|better|best|ideal|maybe|perhaps|possibl[ey]|try|wanna|want to|like to|up for|does
  |how (?:is|would)|get together|meet|shoot for|see you|${MASK} (?:too|as well)|(?:am|'m|im|be|are) (?:around|in|here)(?! [a-z]))\b`;
/** A clause of only these words is an item of a list, and takes the stance of the rest of it. */
const LIST_WORDS =
  listPhrases(`or, and, at, on, in, the, of, from, to, between, after, before, until,
  around, about, either, then, say, also, any, some, time, anytime, sometime, all, most, day, early,
  late, later, earlier, your, my, please, preferably, especially, ideally`);

/** A clause with a subject or a finite verb is a statement of its own. */
const STATEMENT_PATTERN = /\b(?:i|we|he|she|they|it|my|is|are|has|have|will|starts?|ends?)\b/i;
/** "I'll be in Leeds on Friday, so let's meet" proposes the time of the visit. */
const PRESENCE_PATTERN = /\b(?:am|'m|be) (?:back|in|[a-z]+ing)\b/i;
const INVITATION_PATTERN = /\b(?:meet|get together)\b/i;
const CONTRAST_PATTERN = /^ (?:but|not|except|other than|apart from|just not)\b/i;

function readStance(clauseText: string): Stance | undefined {
  const text = clauseText.replace(IDIOM_PATTERN, 'maybe');
  if (REFUSAL_PATTERN.test(text)) return 'refusal';
  if (BACKGROUND_PATTERN.test(text)) return 'remark';
  if (STRONG_PROPOSAL_PATTERN.test(text)) return 'proposal';
  if (REMARK_PATTERN.test(text)) return 'remark';
  if (PROPOSAL_PATTERN.test(text)) return 'proposal';
  return consistsOf(text.toLowerCase().match(/[a-z]+/g) ?? [], LIST_WORDS) ? undefined : 'unmarked';
}

/** Splits `maskedText`, in which `MASK` covers every time, and reads each clause's stance. */
export function listClauses(maskedText: string): Clause[] {
  const clauses: (Omit<Clause, 'stance'> & { stance?: Stance })[] = [];
  let [start, sentenceIndex] = [0, 0];
  const addClause = (end: number): void => {
    const text = maskedText.slice(start, end);
    if (text !== '') clauses.push({ start, end, text, sentenceIndex, stance: readStance(text) });
    start = end;
  };
  for (const match of maskedText.matchAll(BOUNDARY_PATTERN)) {
    addClause(match.index + match[0].length);
    if (match.groups?.sentenceEnd) sentenceIndex += 1;
  }
  addClause(maskedText.length);

  const results: Clause[] = [];
  clauses.forEach((clause, index) => {
    const isSource = (other: (typeof clauses)[number]): boolean =>
      other.sentenceIndex === clause.sentenceIndex &&
      other.stance !== undefined &&
      !other.text.startsWith('(') &&
      (other.stance !== 'unmarked' || other.text.includes(MASK));
    const earlier = results.filter(isSource).at(-1);
    const next = clause.text.endsWith(',') ? clauses.slice(index + 1).find(isSource) : undefined;
    const later = next && CONTRAST_PATTERN.test(next.text) ? undefined : next;
    const source = earlier?.text.includes(MASK) ? earlier : (later ?? earlier);
    const startsList =
      later?.stance === 'proposal' &&
      startsWithSequence(
        splitWords(later.text),
        ['or', 'and'],
        makeOptional('on', 'at'),
        MASKED_TIME,
      );
    const isContrast = /^ but\b/i.test(clause.text) && earlier?.stance === 'refusal';
    const hasInvitation = clauses.some(
      (other) =>
        other.sentenceIndex === clause.sentenceIndex &&
        other.stance === 'proposal' &&
        INVITATION_PATTERN.test(other.text),
    );
    const isStatement = STATEMENT_PATTERN.test(clause.text);
    const continuesProposal =
      earlier?.stance === 'proposal' && earlier.text.endsWith(',') && !isStatement;
    // "Not Thursday, she will be at a conference until Friday" explains the refusal.
    const isReason = earlier?.stance === 'refusal' && isStatement && !/^ so\b/i.test(clause.text);
    if (clause.stance === 'unmarked' && (startsList || isContrast || continuesProposal))
      results.push({ ...clause, stance: 'proposal' });
    else if (clause.stance === 'unmarked' && isReason)
      results.push({ ...clause, stance: 'remark' });
    else if (clause.stance === 'remark' && PRESENCE_PATTERN.test(clause.text) && hasInvitation)
      results.push({ ...clause, stance: 'unmarked' });
    else results.push({ ...clause, stance: clause.stance ?? source?.stance ?? 'proposal' });
  });
  return results;
}
