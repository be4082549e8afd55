import { MASK } from '../mention.ts';
import { globalRegex, regex } from '../regex.ts';
import { consistsOf, listPhrases } from '../words.ts';

/**
 * What the words of one clause say about its times. A `statement` has a subject or a finite verb but
 * no cue, a `fragment` has neither, and an `item` has only the words of a list.
 */
export type Cue =
  'proposal' | 'refusal' | 'remark' | 'tentative' | 'statement' | 'fragment' | 'item';

// The exported constants are regular expression fragments.
export const MOVE_VERB =
  'mov(?:ed?|ing)|re-?schedul(?:ed?|ing)|push(?:ed|ing)?|chang(?:e|ing)|switch|postponed?|bump|shift';
export const MOVE_TARGET = `(?:to|until|for) (?:(?:either|sometime|early|late|later|say|around|about|after|on|the) ){0,2}${MASK}`;
export const OPENER = `(?:how|what)(?:'?s)? a?bout|how's|hbu|let'?s|(?:can|could|shall|should) we`;
export const SUBJECT = `i|i'm|im|we|he|she|they`;
export const MEETING = `meeting|call|conference|interview|appointment|session|visit|chat|coffee|brunch|party|game`;
const MEETING_VERB =
  regex`meet|talk|chat|speak|discuss|visit|call|ring|join|attend|come(?! up with)|make it(?! \w)|get(?:ting)? together|catch up|hook up|touch base|sit down|hang out|see (?:you|u|me|us)
  |(?:stop|drop|swing|pass|pop) (?:by|in)|(?:review|work|walk) (?:\w+ ){0,2}with (?:you|u)|(?:re-?)?schedule|(?:set|arrange|have|hold|give \w+) (?:\S+ ){0,4}${MEETING}|set (?:\w+ )?up|(?:shoot|aim|try|plan) (?:for|on)|grab|play|go
  |(?:do|make|have|get|try|say|start|manage) (?:(?:it|this|that|something|on|at|for|a|the|either|any|some|all|day|time|anytime|sometime|early|late|later) ){0,3}${MASK}`
    .source;
const PRODUCT =
  'report|draft|document|agreement|file|cop(?:y|ie)|result|data|ticket|version|system|site|app(?:lication)?|feature';
const APPROVAL =
  'good|fine|ok|okay|great|perfect|better|best|ideal|alright|clear|easy|easier|possible|possibility|flexible|doable';

/** Negative words that refuse nothing. */
const IDIOM_PATTERN = globalRegex`
  \b(?:why (?:not|don'?t)|(?:if|or) not(?! ${MASK})|if (?:that|this|it|those|these) (?:\w+ )?(?:doesn'?t|does not|don'?t|do not|won'?t) work|not (?:sure(?! (?:if )?i\b)|a problem|too|bad)|no (?:problem|worries)|can'?t wait
  |don'?t (?:know(?! if i\b)|mind|you)|wouldn'?t(?= ${MASK})|(?:don'?t|do not) have (?:anything|any (?:meetings|plans)|plans)|(?:aren'?t|not) (?:too )?(?:busy|doing anything)|(?:have|got) (?:nothing|no)|nothing (?:booked|scheduled))\b`;
const REFUSAL_PATTERN = regex`
  n't\b|\b(?:not|cannot|cant|wont|dont|doesnt|isnt|unable|unavailable|no (?:good|longer|way)|impossible|closed|busy|booked|full|packed
  |slammed|swamped|neither|bad|tough|difficult|hard for|tight|conflicts?|tied up|cancel\w*|except\w*|excluding|(?<=^\W*)save|other than|apart from|besides|instead of|rather than|(?<=^ )than
  |(?:am|'m|im|is|are|'re|be) (?:(?!hanging|going|working|eating|coming)\w+ )?(?:out|off|away|gone|travell?ing|on (?:vacation|holiday|leave)|in (?:an? )?(?:meetings?|class|training|court))
  |tak(?:e|ing) .*${MASK}.* vacation|out of (?:the )?(?:office|town)|(?:anything|any ?(?:time|day)|every day) but
  |(?:(?<!\b(?:can|could|shall|should|if) )(?:${SUBJECT}|'ve) (?:\w+ )?(?<!could |can |should )(?:have|got)|has) (?:an?|another|\w+ing)(?= )(?! (?:\w+ |${MASK} )?(?:slot|opening|window|gap|hour|time|few)))\b`;
/** The time that is being moved, that gives a reason, or that concerns a third party or a thing. */
const BACKGROUND_PATTERN = regex`\b${MOVE_VERB}\b(?! (?:some|a) time)[^]*${MASK}|^\W*(?:since|because|b/c)\b|\bmake sure\b.*${MASK}
  |\bi(?:'ll| will| can| could| should) (?:\w+ ){0,2}(?:call|ring|phone) (?:him|her|them)\b|(?<!\b(?:we|let'?s) (?:\w+ )?)\bgive (?!(?:you|u|ya|me|us)\b)\w+ (?:a|another) (?:call|ring)\b
  |\b(?:${PRODUCT})s? (?:\w+ ){0,2}(?:is|are|be) (?:\w+ )?(?:available|open)\b`;
const PROPOSAL_PATTERN = regex`
  \b(?:${OPENER}|how (?:does|do|would|is) (?:\w+ ){0,3}${MASK}|availab\w+|avail|(?<!feel )free|open(?:ings?)?(?! (?:up )?(?:your|an?|it|them)\b)|any (?:\S+ )?plans|convenient|suits?|slots?|options?|choice|pencil\w*|alternat\w+
  |(?:have|got|you had|spare|find) (?:(?:some|the|any|an?|half|few|little|\d+|${MASK}) ){0,3}(?:time|gap|window|hour|minutes?|moment)
  |(?<!\bit )works|(?<=(?:${MASK}|\b(?:would|will|'d|'ll|should|could|might|may|does|do|that|those|these|both))(?<!\b(?:i|we) \w+).*)(?<!\b(?:at|from|of|for|to|the|y?our|my|leav\w+) )work(?! (?:on|with|late|from))|it works|(?<=${MASK} )does
  |${APPROVAL} (?:for|with|by) (?:me|us|you|u|everyone|all)|(?<=${MASK}.*)(?:is|are|be|'s|looks?|sounds?|seems?) (?:\w+ ){0,2}${APPROVAL}|(?:am|'m|im|are you|r u|you (?:are|were)) (?:\w+ )?(?:${APPROVAL}|around)
  |(?:is|are|would) (?:\w+ )?${MASK}.* ${APPROVAL}|best (?:days?|dates?|times?)|prefer\w*|proposes?|propos(?:ing|ed (?=an? ))|suggest(?:s|ing)?|(?:up|down|still on|'?m in|am in) for|(?<=^\W*(?:are |r )?)(?:you|u) (?:in|coming|game|keen|interested)(?=\?)|(?:(?:call|ring) me|give (?:me|us) a (?:call|ring)) (?:\w+ ){0,3}${MASK}|interested in (?:\w+ ){0,2}${MASK}|(?:any )?chance of (?:meeting|getting)
  |(?:can|could|shall|(?<=\b(?:we|and i) )should|would|'d|wanna|(?:can|could|would|will) (?:you|u|i)|(?:like|love|wants?|wanted|hop\w+|need|ought|able|happy|glad|try\w*|possible|plan\w*)(?: you)? to) (?:\w+ ){0,2}${MEETING_VERB})(?![a-z])
  |^ ${MOVE_TARGET}`;
/** The past, a deadline, a good wish, or work that is promised or requested. */
const REMARK_PATTERN = regex`
  \b(?:was(?! (?:thinking|hoping|wondering))|were|did|got|had|sent|left|spoke|spent|met|went|took|made|told|said|saw|heard|thanks? (?:you |again )?for|have an? (?:good|great|nice|safe|lovely|wonderful|happy)|hope (?:the|all)|enjoy|good luck|congrat\w+|come up with|based on|as (?:per|of)|last(?![ -]minute)|ago|due|deadline
  |(?:${SUBJECT}|you) (?:just |already )?(?!need|suggested|proposed|wanted|wondered|hoped)[a-z]+ed|how (?:is|was) (?:the|your) (?!schedule|calendar|day|week)[a-z]+
  |(?:will|'ll|ill|should|can|could|you|to|please) (?:\w+ )?(?:confirm|send|sign|know(?= (?:more )?(?:on )?${MASK})|check|forward|e-?mail|fax|finish|complete|submit|respond|review|draft|write|update|work on|look into|let you|get (?:back to|it|this|you|your)))\b`;
const TENTATIVE_PATTERN = regex`
  \?|\b(?:${APPROVAL}|maybe|perhaps|possibly|want to|wanna|like to|${SUBJECT} (?:can|could|might)|thinking|hoping|(?:get|have) a chance(?! to)|interested|invit\w+|${MEETING}|meet|get together|see (?:you|u)|seeing you|plan on|be there|it (?:will|would) be|pick (?:you|u) up|talk to you|(?:am|'m|im|be|are) (?:around|here|in(?= (?:the office|${MASK}))))\b`;
/** Without a verb, these propose: "maybe Friday", "Thursday ok?" */
const EVALUATION_PATTERN = regex`\?|\b(?:${APPROVAL}|maybe|perhaps|possibly)\b`;
const FINITE_PATTERN = regex`\b(?:${SUBJECT}|you|it|my|is|are|has|have|will|should|starts?|ends?)\b`;
const LIST_WORDS =
  listPhrases(`or, and, for, at, on, in, the, of, from, to, between, after, before, until,
  around, about, either, then, say, also, any, some, time, anytime, sometime, all, most, day, early,
  late, later, earlier, your, my, please, preferably, especially, ideally, too, as, well`);

/** In characters from the clause's first time. The lookbehinds take quadratic time without it. */
const MAX_CUE_DISTANCE = 300;

/** In `clauseText`, `MASK` covers every time. The first cue in order of precedence decides. */
export function readCue(clauseText: string): Cue {
  const clause = clauseText.replace(/\ue000+/g, MASK);
  const offset = clause.indexOf(MASK);
  const text = clause
    .slice(Math.max(0, offset - MAX_CUE_DISTANCE), offset + MAX_CUE_DISTANCE)
    .replace(IDIOM_PATTERN, 'maybe');
  if (REFUSAL_PATTERN.test(text)) return 'refusal';
  if (BACKGROUND_PATTERN.test(text)) return 'remark';
  if (PROPOSAL_PATTERN.test(text)) return 'proposal';
  if (REMARK_PATTERN.test(text)) return 'remark';
  if (consistsOf(text.toLowerCase().match(/[a-z]+/g) ?? [], LIST_WORDS))
    return text.includes('?') ? 'proposal' : 'item';
  const isFinite = FINITE_PATTERN.test(text);
  if (TENTATIVE_PATTERN.test(text))
    return !isFinite && EVALUATION_PATTERN.test(text) ? 'proposal' : 'tentative';
  return isFinite ? 'statement' : 'fragment';
}
